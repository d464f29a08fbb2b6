import { groupAdjacent } from '../arrays.js';
import { renderRectangle } from '../image/greyImage.js';

/** @typedef {{ left: number, right: number }} Span a horizontal extent in page coordinates */

/** Half the strip's height in digit heights. Only a vertical rule is dark over all of it. */
const STRIP_HALF_HEIGHT = 0.85;
const STRIP_ROW_COUNT = 17;
/** Rows at the top and at the bottom of the strip that lie outside the digits. */
const OUTER_ROW_COUNT = 4;
/** Darkness runs from 0 for paper to 1 for typical ink. */
const MIN_INK_DARKNESS = 0.33;
const MIN_RULE_DARKNESS = 0.12;
/** A rule's lightest pixel has at least this share of the darkness of its darkest. */
const MIN_RULE_UNIFORMITY = 0.45;
const RULE_FRINGE_PX = 1;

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

/**
 * Scans one text line of `page` from `left` to `right`.
 *
 * @returns {{ marks: Span[], rules: Span[] }} the ink of characters, and the vertical rules
 */
export function scanInk(page, { left, right, y }) {
  const origin = Math.floor(left);
  const width = Math.ceil(right) - origin;
  const halfHeight = STRIP_HALF_HEIGHT * page.digitHeight;
  const rectangle = {
    left: origin,
    right: origin + width,
    top: y - halfHeight,
    bottom: y + halfHeight,
  };
  const { data } = renderRectangle(page, rectangle, width, STRIP_ROW_COUNT);
  const toDarkness = (brightness) =>
    (page.paperBrightness - brightness) / (page.paperBrightness - page.inkBrightness);

  const isInk = new Uint8Array(width);
  const isRule = new Uint8Array(width);
  for (let column = 1; column < width - 1; column += 1) {
    let darkest = Infinity;
    let lightest = 0;
    for (let row = 0; row < STRIP_ROW_COUNT; row += 1) {
      const index = row * width + column;
      // Three pixels side by side: their minimum follows a leaning rule, their mean damps noise.
      lightest = Math.max(lightest, Math.min(data[index - 1], data[index], data[index + 1]));
      if (row >= OUTER_ROW_COUNT && row < STRIP_ROW_COUNT - OUTER_ROW_COUNT) {
        darkest = Math.min(darkest, (data[index - 1] + data[index] + data[index + 1]) / 3);
      }
    }
    if (toDarkness(darkest) > MIN_INK_DARKNESS) isInk[column] = 1;
    if (
      toDarkness(lightest) > Math.max(MIN_RULE_DARKNESS, MIN_RULE_UNIFORMITY * toDarkness(darkest))
    ) {
      isRule.fill(1, column - RULE_FRINGE_PX, column + RULE_FRINGE_PX + 1);
    }
  }
  return {
    marks: findSpans(width, origin, (column) => isInk[column] && !isRule[column]),
    rules: findSpans(width, origin, (column) => isRule[column]),
  };
}
