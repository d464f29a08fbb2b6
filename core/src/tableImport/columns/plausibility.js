import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import {
  MAX_IMMERSION_ERROR,
  calculateImmersionRatio,
  estimateLength,
  hasHullFullness,
  hasMtcMagnitude,
  isNearHalfLength,
  isNearMidships,
  sampleValues,
} from './physics.js';

/**
 * Returns the names of the columns whose size fits no ship, as when a whole column has lost its
 * decimal mark. The audit cannot see that, because such a column is still smooth.
 *
 * @param {object[]} rows Complete HydroRows. The LCF may be in any convention.
 * @param {number|null} lbp
 */
export function findImplausibleColumns(rows, lbp) {
  const [draft, displacement, tpc, lcf, mtc] = HYDRO_COLUMN_NAMES.map((name) =>
    sampleValues(rows.map((row) => row[name])),
  );
  const hull = { draft, displacement, tpc, length: lbp ?? estimateLength(tpc) };
  const names = [];
  if (Math.abs(calculateImmersionRatio(hull) - 1) > MAX_IMMERSION_ERROR) {
    names.push('draft', 'displacement', 'tpc');
  } else if (!hasHullFullness(hull)) {
    names.push('draft', 'displacement');
  }
  const isLcfInRange = isNearMidships(lcf, hull.length) || isNearHalfLength(lcf, hull.length);
  if (!isLcfInRange || lcf.every(Number.isInteger)) names.push('lcf');
  if (!hasMtcMagnitude(mtc, hull)) names.push('mtc');
  return names;
}
