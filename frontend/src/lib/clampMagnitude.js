/** Limits `value` to the range from −`limit` to `limit`. */
export function clampMagnitude(value, limit) {
  return Math.max(-limit, Math.min(limit, value));
}
