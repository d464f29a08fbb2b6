import { calculateMedian } from '@quartermean/core';
import { scanInk } from './inkProfile.js';
import { joinSpans, measureOverlap, uniteSpans } from './spans.js';

/**
 * @typedef {import('./spans.js').Span} Span
 * @typedef {{ y: number, boxes: Span[], words: Span[], marks: Span[], rules: Span[] }} TextLine
 */

// Lengths are in digit heights.
const MAX_LINE_DEVIATION = 0.6;
const SCAN_MARGIN = 3;
/** The widest gap inside a number: beside a 1, or beside the point in a typewriter font. */
export const MAX_CHARACTER_GAP = 0.62;

/** Takes the fullest lines first, so that a stray box between two lines cannot join them. */
function groupBoxes(boxes, tolerancePx) {
  const findNeighbours = (box, candidates, distance) =>
    candidates.filter(({ y }) => Math.abs(y - box.y) < distance);
  const seeds = boxes
    .map((box) => ({ box, neighbourCount: findNeighbours(box, boxes, tolerancePx / 3).length }))
    .sort((first, second) => second.neighbourCount - first.neighbourCount);

  const ungrouped = new Set(boxes);
  const groups = [];
  for (const { box } of seeds) {
    if (!ungrouped.has(box)) continue;
    const group = findNeighbours(box, [...ungrouped], tolerancePx);
    group.forEach((member) => ungrouped.delete(member));
    groups.push(group.sort((first, second) => first.left - second.left));
  }
  return groups;
}

/** @returns {TextLine[]} from top to bottom. Words end at gaps wider than `characterGap`. */
export function findTextLines(page, characterGap) {
  const { digitHeight } = page;
  const extent = uniteSpans(page.boxes);
  const left = extent.left - SCAN_MARGIN * digitHeight;
  const right = extent.right + SCAN_MARGIN * digitHeight;

  return groupBoxes(page.boxes, MAX_LINE_DEVIATION * digitHeight)
    .map((boxes) => {
      const y = calculateMedian(boxes.map((box) => box.y));
      const { marks, rules } = scanInk(page, { left, right, y });
      const words = joinSpans(marks, characterGap * digitHeight, rules).filter((word) =>
        boxes.some((box) => measureOverlap(box, word) > 0),
      );
      return { y, boxes, words, marks, rules };
    })
    .filter(({ words }) => words.length > 0)
    .sort((first, second) => first.y - second.y);
}
