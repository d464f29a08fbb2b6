import { formatExactNumber } from '../numbers/formatting.js';

/** `lcf` is in metres from amidships, + forward. */
export function getLcfDirection(lcf) {
  if (lcf === 0) return 'amidships';
  return lcf > 0 ? 'forward' : 'aft';
}

/** @example describeLcf(7.72) // '7.72 m forward of amidships' */
export function describeLcf(lcf) {
  if (lcf === 0) return 'at amidships';
  return `${formatExactNumber(Math.abs(lcf), 2)} m ${getLcfDirection(lcf)} of amidships`;
}
