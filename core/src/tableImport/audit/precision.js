import { roundToDecimals } from '../../numbers/rounding.js';
import { sampleEvenly } from '../sampling.js';

const SAMPLE_SIZE = 97;
const MAX_DECIMALS = 4;
/** Leaves out the few cells that a typing error gave an extra digit. */
const QUANTILE = 0.8;

function countDecimals(value) {
  if (value % 10 === 0) return -1;
  let decimals = 0;
  while (decimals < MAX_DECIMALS && Math.abs(roundToDecimals(value, decimals) - value) > 1e-9) {
    decimals += 1;
  }
  return decimals;
}

/**
 * Measures how finely a column is printed. `resolution` is the unit of its last significant digit.
 *
 * @example measurePrecision([71.5, 71.6, 72]) // { decimals: 1, resolution: 0.1 }
 */
export function measurePrecision(values) {
  // An even sample alone can fall on round drafts only, so the leading values are added.
  const sample = [...values.slice(0, SAMPLE_SIZE), ...sampleEvenly(values, SAMPLE_SIZE)];
  const counts = Int8Array.from(sample, countDecimals).sort();
  const decimals = counts[Math.round((counts.length - 1) * QUANTILE)];
  return { decimals: Math.max(decimals, 0), resolution: 10 ** -decimals };
}
