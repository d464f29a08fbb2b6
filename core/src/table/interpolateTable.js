import { findInterval, interpolateLinearly } from '../numbers/interpolation.js';
import { isHole } from './coverage.js';

const getDraft = (row) => row.draft;

/**
 * Interpolates every column at `draft`; `sourceRows` holds the one or two rows read.
 * Returns null beyond the ends of the table and strictly inside a hole.
 */
export function interpolateTable(rows, draft) {
  const interval = findInterval(rows, draft, getDraft);
  if (!interval) return null;

  const { lowerIndex, upperIndex, fraction } = interval;
  const lower = rows[lowerIndex];
  const upper = rows[upperIndex];
  if (isHole(rows, lower, upper)) return null;

  return {
    displacement: interpolateLinearly(lower.displacement, upper.displacement, fraction),
    tpc: interpolateLinearly(lower.tpc, upper.tpc, fraction),
    lcf: interpolateLinearly(lower.lcf, upper.lcf, fraction),
    mtc: interpolateLinearly(lower.mtc, upper.mtc, fraction),
    sourceRows: lower === upper ? [lower] : [lower, upper],
  };
}
