import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { convertPrintedLcf, detectLcfConvention } from '../lcf/conventions.js';
import { isFromForwardPerpendicular } from '../signNotes.js';
import {
  MAX_IMMERSION_ERROR,
  calculateImmersionRatio,
  estimateLength,
  hasMtcMagnitude,
  isNearMidships,
  sampleValues,
} from './physics.js';
import {
  UNITS_PER_METRE,
  detectDraftUnit,
  detectLcfUnit,
  divideValue,
  isMomentPerMetre,
} from './units.js';

/** Matches a page title such as "Trim: -0.50 m", but not "Trim 0.00 m" or "to trim 1 m". */
const TRIMMED_CONDITION = /trim\s*[=:]?\s*[+−-]?(?!0+[.,]0+(?!\d))\d+[.,]\d/i;

/**
 * Builds one row per source row, in source order, with null for an unreadable cell. Converts drafts
 * in cm or mm, a moment to trim one metre, and the LCF if its convention is settled.
 *
 * @param {import('./chooseColumns.js').SourceColumn[]} columns Only the chosen ones are read.
 * @param {import('./chooseColumns.js').ColumnChoice} columnChoice
 * @param {{ notes?: string, lbp?: number|null }} [context] As for chooseColumns.
 * @returns {{ rows: object[], lcfPrinted: string|null, notices: string[] }} `rows` are HydroRows
 *   plus `lcfAsPrinted`. If `lcfPrinted` is null, `lcf` equals `lcfAsPrinted`.
 */
export function buildRows(columns, columnChoice, { notes = '', lbp = null } = {}) {
  const [draft, displacement, tpc, lcf, mtc] = HYDRO_COLUMN_NAMES.map(
    (name) => columns[columnChoice[name]],
  );
  const hull = {
    draft: sampleValues(draft.values),
    displacement: sampleValues(displacement.values),
    tpc: sampleValues(tpc.values),
    length: estimateLength(sampleValues(tpc.values)),
  };
  const draftUnit = detectDraftUnit(draft.header, hull);
  const lcfUnit = detectLcfUnit(lcf);
  const mtcDivisor = isMomentPerMetre(mtc, hull) ? 100 : 1;
  const lcfValues = lcf.values.map((value) => divideValue(value, UNITS_PER_METRE[lcfUnit]));
  const lcfPrinted = detectLcfConvention(
    { ...lcf, values: lcfValues },
    { notes, lbp, estimatedLength: hull.length },
  );

  const rows = lcfValues.map((lcfAsPrinted, index) => ({
    draft: divideValue(draft.values[index], UNITS_PER_METRE[draftUnit]),
    displacement: displacement.values[index],
    tpc: tpc.values[index],
    lcf: lcfPrinted ? convertPrintedLcf(lcfAsPrinted, lcfPrinted, lbp) : lcfAsPrinted,
    mtc: divideValue(mtc.values[index], mtcDivisor),
    lcfAsPrinted,
  }));

  const immersionError = Math.abs(calculateImmersionRatio(hull) * UNITS_PER_METRE[draftUnit] - 1);
  const isFromFp =
    isFromForwardPerpendicular(`${lcf.header}\n${notes}`) &&
    !isNearMidships(sampleValues(lcfValues), hull.length);
  const notices = [
    draftUnit !== 'm' && `Drafts were converted from ${draftUnit} to metres.`,
    lcfUnit !== 'm' && `The LCF was converted from ${lcfUnit} to metres.`,
    mtcDivisor > 1 && 'The moment to trim is per metre, so it was divided by 100.',
    immersionError > MAX_IMMERSION_ERROR &&
      'Displacement does not rise by 100 × TPC per metre. Check the columns and their units.',
    !hasMtcMagnitude(sampleValues(mtc.values), hull, mtcDivisor) &&
      'MTC is unusual for a ship with this TPC. Check that it is in t·m/cm.',
    isFromFp &&
      'The LCF is from the forward perpendicular. Convert it before you import the table.',
    TRIMMED_CONDITION.test(notes) &&
      'The text names a trim other than 0. Use only the rows for even keel.',
  ].filter(Boolean);
  return { rows, lcfPrinted, notices };
}
