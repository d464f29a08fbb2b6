import { formatNumber } from '../numbers/formatting.js';
import { roundToDecimals } from '../numbers/rounding.js';

function describeSigned(value, { decimals, unit, positive, negative, zero }) {
  const rounded = roundToDecimals(value, decimals);
  if (rounded === 0) return zero;
  return `${formatNumber(Math.abs(rounded), decimals)}${unit} ${rounded > 0 ? positive : negative}`;
}

/** @example describeTrim(1.5) // '1.500 m by the stern' */
export function describeTrim(trim) {
  const words = { positive: 'by the stern', negative: 'by the head', zero: 'even keel' };
  return describeSigned(trim, { decimals: 3, unit: ' m', ...words });
}

/** @example describeSag(-0.127) // '12.7 cm hog' */
export function describeSag(sag) {
  const words = { positive: 'sag', negative: 'hog', zero: 'none' };
  return describeSigned(sag * 100, { decimals: 1, unit: ' cm', ...words });
}

/** @example describeList(-0.25) // '0.25° port' */
export function describeList(listAngle) {
  const words = { positive: 'stbd', negative: 'port', zero: 'upright' };
  return describeSigned(listAngle, { decimals: 2, unit: '°', ...words });
}
