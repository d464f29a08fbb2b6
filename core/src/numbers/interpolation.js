/** Lengths that differ by less than this, in metres, differ by floating-point error only. */
export const LENGTH_TOLERANCE = 1e-9;

/**
 * Finds by binary search the two items of an ascending array that enclose `target`. Both indexes
 * are equal when `target` is on an item. Returns null beyond the ends: there is no extrapolation.
 *
 * @example findInterval([1, 2, 4], 3) // { lowerIndex: 1, upperIndex: 2, fraction: 0.5 }
 */
export function findInterval(items, target, getValue = (item) => item) {
  let lowerIndex = 0;
  let upperIndex = items.length - 1;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (getValue(items[middleIndex]) <= target) lowerIndex = middleIndex;
    else upperIndex = middleIndex;
  }

  const lower = getValue(items[lowerIndex]);
  const upper = getValue(items[upperIndex]);
  if (Math.abs(target - lower) < LENGTH_TOLERANCE) {
    return { lowerIndex, upperIndex: lowerIndex, fraction: 0 };
  }
  if (Math.abs(target - upper) < LENGTH_TOLERANCE) {
    return { lowerIndex: upperIndex, upperIndex, fraction: 0 };
  }
  if (target < lower || target > upper) return null;
  return { lowerIndex, upperIndex, fraction: (target - lower) / (upper - lower) };
}

export function interpolateLinearly(lower, upper, fraction) {
  return lower + (upper - lower) * fraction;
}
