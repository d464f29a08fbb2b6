import { findMaxBy } from '../arrays.js';
import { measureOverlap, uniteSpans } from './spans.js';

// Lengths are in digit heights.
const MAX_HEADER_HEIGHT = 12;
const MAX_HEADER_LINE_SPACING = 4.5;
const MAX_HEADER_WORD_LENGTH = 11;
const MAX_HEADER_LENGTH = 16;
const MIN_GUTTER_WIDTH = 0.35;
const MIN_WORD_OVERLAP = 0.3;
const RULE_PATTERN = /^[-=_. ]*$/;
/** Numbers are usually right-aligned under a centred header, which then lies to their left. */
const LEFTWARD_DISTANCE_FACTOR = 3;
/** Words that occur in titles and notes, and never in a header that spans several columns. */
const PROSE_PATTERN =
  /hydrostat|booklet|stability|particulars|density|trim\W*[\do]|midship|perpendic|forward|positive|negative|measured/i;

function findCoveredColumns(span, columns) {
  return columns.filter((column) => measureOverlap(span, column) > 0);
}

function findNearestColumn(span, columns) {
  return findMaxBy(columns, (column) => {
    const overlap = measureOverlap(span, column);
    return column.right < span.left ? LEFTWARD_DISTANCE_FACTOR * overlap : overlap;
  });
}

/** Returns one part of `box` for each column under it, or null if a word spans two columns. */
function splitAtGutters(box, columns, digitHeight) {
  const gaps = box.marks
    .slice(1)
    .map((mark, index) => ({ left: box.marks[index].right, right: mark.left }));
  const parts = [{ ...box }];
  for (let index = 1; index < columns.length; index += 1) {
    const gutter = { left: columns[index - 1].right, right: columns[index].left };
    const gap = findMaxBy(
      gaps.filter((other) => measureOverlap(other, gutter) > 0),
      ({ left, right }) => right - left,
    );
    if (
      !gap ||
      gap.right - gap.left < MIN_GUTTER_WIDTH * digitHeight ||
      gap.left < parts.at(-1).left
    )
      return null;
    parts.at(-1).right = gap.left;
    parts.push({ ...box, left: gap.right });
  }
  return parts;
}

/** Fits a detected box to the words that it touches, other than a dashed rule. */
function fitToInk(box, line) {
  const words = line.words.filter(
    (word) => measureOverlap(word, box) > MIN_WORD_OVERLAP * (word.right - word.left),
  );
  const span = uniteSpans(words.length > 0 ? words : [box]);
  return { ...span, y: box.y, marks: line.marks.filter((mark) => measureOverlap(mark, span) > 0) };
}

/** Returns the regions of `line` with the columns they belong to, or null if it is prose. */
async function assignLine(page, line, columns, ocr) {
  const tableSpan = uniteSpans(columns);
  const margin = (tableSpan.right - tableSpan.left) / columns.length;
  const assignments = [];
  for (const box of line.boxes.map((other) => fitToInk(other, line))) {
    if (measureOverlap(box, tableSpan) < -margin) continue;
    const coveredColumns = findCoveredColumns(box, columns);
    const length = (box.right - box.left) / page.digitHeight;
    if (length > MAX_HEADER_WORD_LENGTH || coveredColumns.length > 1) {
      const [{ text }] = await ocr.readText(page, [box]);
      if (RULE_PATTERN.test(text)) continue;
      if (PROSE_PATTERN.test(text)) return null;
    }

    const parts =
      coveredColumns.length > 1 && splitAtGutters(box, coveredColumns, page.digitHeight);
    if (parts) {
      assignments.push(
        ...parts.map((region, index) => ({ region, columns: [coveredColumns[index]] })),
      );
    } else if (length <= MAX_HEADER_LENGTH) {
      const ownColumns =
        coveredColumns.length > 0 ? coveredColumns : [findNearestColumn(box, columns)];
      assignments.push({ region: box, columns: ownColumns });
    } else {
      return null;
    }
  }
  return assignments;
}

/**
 * Reads the header of each of `columns`, going up from `firstBodyLine` to the first wide gap or
 * line of prose.
 *
 * @returns {Promise<{ headers: string[], headerLines: object[] }>}
 */
export async function readHeaders(page, { lines, firstBodyLine, columns }, ocr) {
  const headerLines = [];
  const assignments = [];
  for (const line of lines.slice(0, lines.indexOf(firstBodyLine)).reverse()) {
    const spacing = ((headerLines.at(-1) ?? firstBodyLine).y - line.y) / page.digitHeight;
    const height = (firstBodyLine.y - line.y) / page.digitHeight;
    if (spacing > MAX_HEADER_LINE_SPACING || height > MAX_HEADER_HEIGHT) break;
    const lineAssignments = await assignLine(page, line, columns, ocr);
    if (!lineAssignments) break;
    headerLines.push(line);
    assignments.unshift(...lineAssignments);
  }

  const readings = await ocr.readText(
    page,
    assignments.map(({ region }) => region),
  );
  const headers = columns.map((column) =>
    readings
      .filter(
        ({ text }, index) =>
          assignments[index].columns.includes(column) && !RULE_PATTERN.test(text),
      )
      .map(({ text }) => text)
      .join(' '),
  );
  return { headers, headerLines };
}
