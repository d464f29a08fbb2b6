import { groupAdjacent } from '../arrays.js';

/** @typedef {{ left: number, right: number }} Span a horizontal extent in page coordinates */

/** Returns the runs of indexes below `length` that satisfy `predicate`, shifted by `origin`. */
export function findSpans(length, origin, predicate) {
  const spans = [];
  for (let index = 0; index < length; index += 1) {
    if (!predicate(index)) continue;
    if (spans.at(-1)?.right === origin + index) spans.at(-1).right += 1;
    else spans.push({ left: origin + index, right: origin + index + 1 });
  }
  return spans;
}

/** Returns the length that two spans share, or minus the gap between them. */
export function measureOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function uniteSpans(spans) {
  return {
    left: Math.min(...spans.map(({ left }) => left)),
    right: Math.max(...spans.map(({ right }) => right)),
  };
}

export function hasRuleBetween(first, second, rules) {
  return rules.some((rule) => rule.right > first.right && rule.left < second.left);
}

/** Joins sorted `spans` across gaps of up to `maxGapPx` that hold none of `rules`. */
export function joinSpans(spans, maxGapPx, rules = []) {
  const canJoin = (first, second) =>
    second.left - first.right <= maxGapPx && !hasRuleBetween(first, second, rules);
  return groupAdjacent(spans, canJoin).map(uniteSpans);
}
