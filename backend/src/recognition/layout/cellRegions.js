import { measureOverlap, uniteSpans } from './spans.js';
import { MAX_CHARACTER_GAP } from './textLines.js';

/**
 * @typedef {{ left: number, right: number, y: number, minLeft: number, maxRight: number,
 *   isBlank: boolean }} CellRegion the ink of a cell, and the free space around it
 */

// Lengths are in digit heights. A sign or a thousands digit may stand one space apart.
const MAX_LEADING_GAP = 1.5;
const NEIGHBOUR_CLEARANCE = 0.2;

/** Extends `span` over the neighbouring `marks`, for numbers longer than most in their column. */
function extendSpan(span, marks, digitHeight) {
  let { left, right } = span;
  for (const mark of marks.toReversed()) {
    if (mark.left < left && left - mark.right <= MAX_LEADING_GAP * digitHeight) left = mark.left;
  }
  for (const mark of marks) {
    if (mark.right > right && mark.left - right <= MAX_CHARACTER_GAP * digitHeight)
      right = mark.right;
  }
  return { left, right };
}

/** @returns {CellRegion[]} the cell of `line` in each of `columns` */
export function locateCells({ digitHeight }, line, columns) {
  const clearance = NEIGHBOUR_CLEARANCE * digitHeight;
  const cells = [];
  columns.forEach((column, index) => {
    const minLeft = Math.max(
      (cells.at(-1)?.right ?? -Infinity) + clearance,
      ...line.rules
        .filter((rule) => rule.right < column.left + clearance)
        .map((rule) => rule.right),
    );
    const maxRight = Math.min(
      (columns[index + 1]?.left ?? Infinity) - clearance,
      ...line.rules.filter((rule) => rule.left > column.right - clearance).map((rule) => rule.left),
    );
    const nearbyMarks = line.marks.filter((mark) => mark.right > minLeft && mark.left < maxRight);
    const ownMarks = nearbyMarks.filter((mark) => measureOverlap(mark, column) > 0);
    const isBlank = !line.boxes.some((box) => measureOverlap(box, column) > 0);
    // The whole column is included, because a faint minus sign may have left no mark.
    const { left, right } =
      ownMarks.length === 0
        ? column
        : uniteSpans([column, extendSpan(uniteSpans(ownMarks), nearbyMarks, digitHeight)]);
    cells.push({
      left: Math.max(left, minLeft),
      right: Math.min(right, maxRight),
      y: line.y,
      minLeft,
      maxRight,
      isBlank,
    });
  });
  return cells;
}
