import { roundToDecimals } from '../../numbers/rounding.js';
import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { convertPrintedLcf, detectLcfConvention } from '../lcf/conventions.js';
import { estimateLength, hasMtcMagnitude, sampleValues } from './physics.js';
import { UNITS_PER_METRE, detectDraftUnit } from './units.js';

const QUOTIENT_DECIMALS = 8;

function divideValue(value, divisor) {
  if (value == null) return null;
  return divisor === 1 ? value : roundToDecimals(value / divisor, QUOTIENT_DECIMALS);
}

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
  const isMtcPerMetre = hasMtcMagnitude(sampleValues(mtc.values), hull, 100);
  const lcfPrinted = detectLcfConvention(lcf, { notes, lbp });

  const rows = draft.values.map((printedDraft, index) => ({
    draft: divideValue(printedDraft, UNITS_PER_METRE[draftUnit]),
    displacement: displacement.values[index],
    tpc: tpc.values[index],
    lcf: lcfPrinted ? convertPrintedLcf(lcf.values[index], lcfPrinted, lbp) : lcf.values[index],
    mtc: divideValue(mtc.values[index], isMtcPerMetre ? 100 : 1),
    lcfAsPrinted: lcf.values[index],
  }));

  const notices = [];
  if (draftUnit !== 'm') notices.push(`Drafts were converted from ${draftUnit} to metres.`);
  if (isMtcPerMetre) notices.push('The moment to trim is per metre, so it was divided by 100.');
  return { rows, lcfPrinted, notices };
}
