/** Absorbs binary representation error, in units of the last digit: 1.0005 is 1.000499999…. */
const HALF_TOLERANCE = 1e-6;

/**
 * Rounds halves away from zero and never returns -0.
 *
 * @example roundToDecimals(-0.0125, 3) // -0.013
 */
export function roundToDecimals(value, decimals) {
  const scale = 10 ** decimals;
  const magnitude = Math.round(Math.abs(value) * scale + HALF_TOLERANCE) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
