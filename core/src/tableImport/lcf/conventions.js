import { roundToDecimals } from '../../numbers/rounding.js';
import {
  calculateMedianSlope,
  isNearHalfLength,
  isNearMidships,
  sampleValues,
} from '../columns/physics.js';
import { calculateFiniteMedian } from '../sampling.js';
import {
  findForwardSign,
  findHeaderForwardSign,
  isFromForwardPerpendicular,
} from '../signNotes.js';

/** The ways booklets print the LCF. The first is the stored one. */
export const LCF_CONVENTIONS = ['midships+fwd', 'midships+aft', 'fromAP', 'suffix'];

const LCF_DECIMALS = 8;
/** Used without an LBP: an LCF of up to 18 m then counts as measured from amidships. */
const DEFAULT_LENGTH = 120;
/** In metres of LCF per metre of draft. A smaller drift is no evidence of direction. */
const MIN_DRIFT = 0.01;

/**
 * Converts a printed LCF to metres from amidships, + forward. For 'suffix', `lcfAsPrinted` is
 * already + forward. Returns null if `lcfAsPrinted` is null, or for 'fromAP' without `lbp`.
 *
 * @example convertPrintedLcf(93.806, 'fromAP', 177.8) // 4.906
 */
export function convertPrintedLcf(lcfAsPrinted, convention, lbp) {
  if (lcfAsPrinted == null) return null;
  if (convention === 'fromAP') {
    return lbp == null ? null : roundToDecimals(lcfAsPrinted - lbp / 2, LCF_DECIMALS);
  }
  if (lcfAsPrinted === 0) return 0;
  return convention === 'midships+aft' ? -lcfAsPrinted : lcfAsPrinted;
}

/**
 * Returns the convention that the source settles by F/A letters, by values near `lbp` / 2, or by a
 * statement in the header or the notes; otherwise null. 'fromAP' needs `lbp`.
 *
 * @param {import('../columns/chooseColumns.js').SourceColumn} column The LCF column.
 * @param {{ notes?: string, lbp?: number|null, estimatedLength?: number }} [context] As for
 *   chooseColumns; `estimatedLength` stands in for a null `lbp`.
 */
export function detectLcfConvention(
  { header, values, hasDirectionLetters },
  { notes = '', lbp = null, estimatedLength = DEFAULT_LENGTH } = {},
) {
  const sample = sampleValues(values);
  const isFromMidships = /midship/i.test(header);
  if (lbp !== null && isNearHalfLength(sample, lbp)) {
    return isFromMidships || isFromForwardPerpendicular(`${header}\n${notes}`) ? null : 'fromAP';
  }
  if (!isFromMidships && !isNearMidships(sample, lbp ?? estimatedLength)) return null;
  if (hasDirectionLetters) return 'suffix';
  const forwardSign = findHeaderForwardSign(header) ?? findForwardSign(notes);
  if (forwardSign === null) return null;
  return forwardSign > 0 ? 'midships+fwd' : 'midships+aft';
}

/**
 * Suggests a convention from each row's `draft` and `lcfAsPrinted`: on cargo ships the LCF drifts
 * aft as draft grows. Returns null without evidence. `lbp` may be null.
 */
export function suggestLcfConvention(rows, lbp) {
  const sample = sampleValues(rows.map(({ lcfAsPrinted }) => lcfAsPrinted));
  if (!isNearMidships(sample, lbp ?? DEFAULT_LENGTH)) {
    const isFromAp =
      lbp == null ? calculateFiniteMedian(sample) > 0 : isNearHalfLength(sample, lbp);
    return isFromAp ? 'fromAP' : null;
  }
  const drift = calculateMedianSlope(sample, sampleValues(rows.map(({ draft }) => draft)));
  if (drift <= -MIN_DRIFT) return 'midships+fwd';
  return drift >= MIN_DRIFT ? 'midships+aft' : null;
}
