import { formatDraftRange } from '../numbers/formatting.js';
import { getCoveredRanges } from '../table/coverage.js';
import { calculateSurvey } from './calculateSurvey.js';
import { calculateRequiredRange } from './tableRange.js';

/** @example describeCoverage(rows) // '5.00 to 7.00 m and 13.00 to 15.00 m' */
export function describeCoverage(rows) {
  return getCoveredRanges(rows).map(formatDraftRange).join(' and ');
}

/**
 * Explains why the reading of `phase` has no net displacement, or returns null if it has one.
 * `field` is the input to correct; `requiredRange` is set when the table is the cause.
 */
export function findResultBlocker(survey, phase) {
  const vessel = survey.vesselSnapshot;
  const { outOfRange, drafts, draftsOutsideTable, missingInputs } =
    calculateSurvey(survey).workings[phase];

  if (outOfRange) {
    const requiredRange = calculateRequiredRange(vessel, survey[phase], drafts);
    return {
      message:
        `These drafts need table rows from ${formatDraftRange(requiredRange)}. ` +
        `The table covers ${describeCoverage(vessel.rows)}.`,
      field: draftsOutsideTable[0] ?? 'midP',
      requiredRange,
    };
  }
  if (missingInputs.length === 0) return null;
  return {
    message: `Missing: ${missingInputs.map(({ label }) => label).join(', ')}.`,
    field: missingInputs[0].field,
    requiredRange: null,
  };
}
