import { roundToDecimals } from './rounding.js';

export const NO_VALUE = '—';

/** Displayed precision. The quarter mean has 4 decimals because 0.5 mm is 4 t on a Panamax. */
export const DECIMALS = { metres: 3, quarterMean: 4, density: 4, tonnes: 3 };

const MAX_EXACT_DECIMALS = 6;

/**
 * Formats with a decimal point and no digit grouping, so the text has one meaning in every locale.
 *
 * @example formatNumber(-268.2927, 3) // '−268.293'
 */
export function formatNumber(value, decimals) {
  if (value == null) return NO_VALUE;
  return roundToDecimals(value, decimals).toFixed(decimals).replace('-', '−');
}

/** Like formatNumber, with a plus sign on positive values. */
export function formatSignedNumber(value, decimals) {
  const isPositive = value != null && roundToDecimals(value, decimals) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, decimals)}`;
}

/** @example countDecimals(2.25) // 2 */
export function countDecimals(value) {
  const [, fraction = ''] = String(roundToDecimals(value, MAX_EXACT_DECIMALS)).split('.');
  return fraction.length;
}

/**
 * Formats an entered value with all of its digits, padded to `minDecimals`.
 *
 * @example formatExactNumber(2.255, 2) // '2.255'
 * @example formatExactNumber(2, 2) // '2.00'
 */
export function formatExactNumber(value, minDecimals = 0) {
  if (value == null) return NO_VALUE;
  return formatNumber(value, Math.max(minDecimals, countDecimals(value)));
}

export function formatTonnes(value, decimals = DECIMALS.tonnes) {
  return value == null ? NO_VALUE : `${formatNumber(value, decimals)} t`;
}

/** @example formatDraftRange({ from: 5, to: 6.25 }) // '5.00 to 6.25 m' */
export function formatDraftRange({ from, to }) {
  return `${formatExactNumber(from, 2)} to ${formatExactNumber(to, 2)} m`;
}

/** @example formatCount(2, 'row') // '2 rows' */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** @example describeRange(RANGES.density) // '0.990 to 1.040 t/m³' */
export function describeRange({ min, max, unit, decimals = 0, isMinExclusive = false }) {
  const [from, to] = [formatNumber(min, decimals), formatExactNumber(max, decimals)];
  return isMinExclusive ? `above ${from}, up to ${to} ${unit}` : `${from} to ${to} ${unit}`;
}
