import { LENGTH_TOLERANCE } from '../numbers/interpolation.js';
import { containsDraft, getCoveredRanges, isBeyondTableEnds } from '../table/coverage.js';
import { DRAFT_INPUTS, getKeelThickness } from './drafts.js';

/** MTC is read this far above and below the quarter mean, in metres. */
export const STANDARD_MTC_OFFSET = 0.5;

/** Below this, the rounding of the printed MTC dominates the scaled difference. */
const MIN_MTC_OFFSET = 0.1;

/** Returns the names of the entered drafts that lie beyond the ends of the table. */
export function findDraftsOutsideTable(vessel, reading) {
  const keelThickness = getKeelThickness(vessel);
  return DRAFT_INPUTS.map(({ field }) => field).filter(
    (field) =>
      Number.isFinite(reading[field]) &&
      isBeyondTableEnds(vessel.rows, reading[field] - keelThickness),
  );
}

/** Returns the largest usable offset with `quarterMean` ± offset inside the table, or null. */
export function findReducedMtcOffset(rows, quarterMean) {
  const range = getCoveredRanges(rows).find((covered) => containsDraft(covered, quarterMean));
  if (!range) return null;
  const offset = Math.min(quarterMean - range.from, range.to - quarterMean);
  return offset > MIN_MTC_OFFSET - LENGTH_TOLERANCE ? offset : null;
}

/**
 * Returns the range of drafts that the table must cover for `reading`, widened to centimetres.
 * `drafts` is the result of correctDrafts, or null while a draft is missing.
 */
export function calculateRequiredRange(vessel, reading, drafts) {
  const requiredDrafts = DRAFT_INPUTS.map(({ field }) => reading[field])
    .filter(Number.isFinite)
    .map((draft) => draft - getKeelThickness(vessel));
  if (drafts) {
    requiredDrafts.push(
      drafts.quarterMean - STANDARD_MTC_OFFSET,
      drafts.quarterMean + STANDARD_MTC_OFFSET,
    );
  }
  return {
    from: Math.max(0, Math.floor((Math.min(...requiredDrafts) + LENGTH_TOLERANCE) * 100) / 100),
    to: Math.ceil((Math.max(...requiredDrafts) - LENGTH_TOLERANCE) * 100) / 100,
  };
}
