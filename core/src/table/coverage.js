import { memoizeByIdentity } from '../memoize.js';
import { LENGTH_TOLERANCE } from '../numbers/interpolation.js';
import { calculateMedian } from '../numbers/statistics.js';

/** A step between rows is a hole (missing pages) if it exceeds both of these. */
const HOLE_MIN_METRES = 1;
const HOLE_MIN_MEDIAN_STEPS = 10;

const getMedianStep = memoizeByIdentity((rows) =>
  calculateMedian(rows.slice(1).map((row, index) => row.draft - rows[index].draft)),
);

export function isHole(rows, lowerRow, upperRow) {
  const step = upperRow.draft - lowerRow.draft - LENGTH_TOLERANCE;
  return step > HOLE_MIN_METRES && step > HOLE_MIN_MEDIAN_STEPS * getMedianStep(rows);
}

/** Returns the draft ranges `{ from, to }` that `rows` covers, split at each hole. */
export const getCoveredRanges = memoizeByIdentity((rows) => {
  const ranges = [];
  rows.forEach((row, index) => {
    if (index === 0 || isHole(rows, rows[index - 1], row)) {
      ranges.push({ from: row.draft, to: row.draft });
    } else {
      ranges.at(-1).to = row.draft;
    }
  });
  return ranges;
});

export function containsDraft({ from, to }, draft) {
  return draft > from - LENGTH_TOLERANCE && draft < to + LENGTH_TOLERANCE;
}

export function isBeyondTableEnds(rows, draft) {
  return !containsDraft({ from: rows[0].draft, to: rows.at(-1).draft }, draft);
}
