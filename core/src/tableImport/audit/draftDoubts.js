import { roundToDecimals } from '../../numbers/rounding.js';
import { calculateSum } from '../../numbers/statistics.js';
import { CURVE_COLUMNS, CURVE_TOLERANCES } from './curveDoubts.js';
import {
  calculateExpectedRise,
  calculateRiseTolerance,
  measureDisplacementSteps,
} from './displacementDoubts.js';

const DRAFT_EPSILON = 1e-6;

/** Returns the two adjacent rows whose `column` encloses `value`, or the two at the nearer end. */
function findEnclosingRows(rows, column, value) {
  let low = 0;
  let high = rows.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (rows[middle][column] <= value) low = middle;
    else high = middle;
  }
  return [rows[low], rows[high]];
}

/** How far the row's TPC, LCF and MTC are from the curves at `draft`, in tolerances. */
function measureMisfit(row, draft, soundRows) {
  const [lower, upper] = findEnclosingRows(soundRows, 'draft', draft);
  const fraction = (draft - lower.draft) / (upper.draft - lower.draft);
  return calculateSum(
    CURVE_COLUMNS.map((column) => {
      const expected = lower[column] + fraction * (upper[column] - lower[column]);
      return Math.abs(row[column] - expected) / CURVE_TOLERANCES[column](row[column]);
    }),
  );
}

/** Returns the step if `draft` and the drafts of the two rows are evenly spaced, otherwise 0. */
function measureEvenStep(draft, [lower, upper]) {
  const [first, second, third] = Float64Array.of(draft, lower.draft, upper.draft).sort();
  return Math.abs(first + third - 2 * second) < DRAFT_EPSILON ? second - first : 0;
}

/** Returns the other draft at which the rest of `row` belongs, or null. */
function findImpliedDraft(row, soundRows, { precisions, tpcBias }) {
  const [lower, upper] = findEnclosingRows(soundRows, 'displacement', row.displacement);
  const nearest = 2 * row.displacement < lower.displacement + upper.displacement ? lower : upper;
  const rise = (row.displacement - nearest.displacement) / tpcBias;
  const exactDraft = nearest.draft + rise / (50 * (nearest.tpc + row.tpc));
  const draft = roundToDecimals(exactDraft, precisions.draft.decimals);
  if (draft < 0 || Math.abs(draft - row.draft) < DRAFT_EPSILON) return null;

  const movedRow = { ...row, draft };
  const residual = rise - calculateExpectedRise(nearest, movedRow);
  if (Math.abs(residual) > calculateRiseTolerance(nearest, movedRow, precisions)) return null;

  const statedMisfit = measureMisfit(row, row.draft, soundRows);
  const impliedMisfit = measureMisfit(row, draft, soundRows);
  const statedStep = measureEvenStep(row.draft, findEnclosingRows(soundRows, 'draft', row.draft));
  // A draft that restores an even series needs only no evidence against it.
  const isSupported =
    measureEvenStep(draft, [lower, upper]) > statedStep + DRAFT_EPSILON
      ? impliedMisfit < statedMisfit + 1
      : statedMisfit > 1 && impliedMisfit < statedMisfit / 4;
  return isSupported ? draft : null;
}

/**
 * Finds rows that agree with neither neighbour, and whose other four values belong to another draft.
 *
 * @returns {{ index: number, column: string, expected: number, reason: string }[]}
 */
export function findDraftDoubts(rows, profile) {
  const { residuals, tolerances } = measureDisplacementSteps(rows, profile);
  const isSound = new Uint8Array(rows.length);
  for (let step = 0; step < residuals.length; step += 1) {
    if (Math.abs(residuals[step]) <= tolerances[step]) isSound[step] = isSound[step + 1] = 1;
  }
  const soundRows = rows.filter((_, index) => isSound[index]);
  if (soundRows.length < 2) return [];

  const doubts = [];
  rows.forEach((row, index) => {
    const expected = isSound[index] ? null : findImpliedDraft(row, soundRows, profile);
    if (expected === null) return;
    doubts.push({ index, column: 'draft', expected, reason: 'This row fits another draft' });
  });
  return doubts;
}
