import { interpolateTable } from '../table/interpolateTable.js';
import { getKeelThickness } from './drafts.js';
import { STANDARD_MTC_OFFSET, findReducedMtcOffset } from './tableRange.js';

/** Reads MTC at `quarterMean` ± `offset`. `difference` is scaled to a span of one metre. */
function readMtcPair(rows, quarterMean, offset) {
  const above = interpolateTable(rows, quarterMean + offset);
  const below = interpolateTable(rows, quarterMean - offset);
  if (!above || !below) return null;
  return { offset, above, below, difference: (above.mtc - below.mtc) / (2 * offset) };
}

function selectMtcPair(rows, quarterMean, allowReducedMtcSpan) {
  const standardPair = readMtcPair(rows, quarterMean, STANDARD_MTC_OFFSET);
  if (standardPair || !allowReducedMtcSpan) return standardPair;
  const offset = findReducedMtcOffset(rows, quarterMean);
  return offset === null ? null : readMtcPair(rows, quarterMean, offset);
}

/** List correction (t) = 6 × |midP − midS| × |TPC at midP − TPC at midS|. */
export function calculateListCorrection(vessel, { midP, midS }) {
  const port = interpolateTable(vessel.rows, midP - getKeelThickness(vessel));
  const starboard = interpolateTable(vessel.rows, midS - getKeelThickness(vessel));
  if (!port || !starboard) return null;
  const tonnes = 6 * Math.abs(midP - midS) * Math.abs(port.tpc - starboard.tpc);
  return { port, starboard, tonnes };
}

/**
 * Reads the table at the quarter mean and applies the trim corrections, in tonnes:
 *
 *   corr1 = −T × LCF × TPC × 100 / LBP
 *   corr2 = 50 × T² × (MTC at QM + 0.5 − MTC at QM − 0.5) / LBP
 *
 * T is + by the stern and LCF is + forward, so corr1 is positive when the LCF lies toward the
 * deeper end. Returns null if any interpolation point is outside the table.
 */
export function calculateHydrostatics(vessel, reading, { trim, quarterMean }, options) {
  const atQuarterMean = interpolateTable(vessel.rows, quarterMean);
  const mtcPair = selectMtcPair(vessel.rows, quarterMean, reading.allowReducedMtcSpan);
  if (!atQuarterMean || !mtcPair) return null;

  const listCorrection = options.applyListCorrection
    ? calculateListCorrection(vessel, reading)
    : null;
  if (options.applyListCorrection && !listCorrection) return null;

  const { displacement, tpc, lcf } = atQuarterMean;
  // Subtracting from 0 instead of negating keeps an even keel at 0 rather than -0.
  const corr1 = 0 - (trim * lcf * tpc * 100) / vessel.lbp;
  const corr2 = (50 * trim ** 2 * mtcPair.difference) / vessel.lbp;
  const correctedDisplacement = displacement + corr1 + corr2 + (listCorrection?.tonnes ?? 0);

  return { atQuarterMean, mtcPair, corr1, corr2, listCorrection, correctedDisplacement };
}

/** Returns the distinct table rows that calculateHydrostatics read, in ascending draft order. */
export function listSourceRows({ atQuarterMean, mtcPair, listCorrection }) {
  const points = [mtcPair.below, atQuarterMean, mtcPair.above];
  if (listCorrection) points.push(listCorrection.port, listCorrection.starboard);
  const rows = new Set(points.flatMap(({ sourceRows }) => sourceRows));
  return [...rows].sort((first, second) => first.draft - second.draft);
}
