import { calculateMedian } from '../numbers/statistics.js';

/** Returns at most `count` evenly spaced items, including the first and the last. */
export function sampleEvenly(items, count) {
  if (items.length <= count) return items;
  const stride = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * stride)]);
}

/** The median of the finite values; NaN if there are none. */
export function calculateFiniteMedian(values) {
  return calculateMedian(values.filter(Number.isFinite));
}

/**
 * The median of `measure(firstIndex, secondIndex)` over pairs of rows that are `lagShare` of the
 * table apart. The distance suppresses rounding error, and the median suppresses misread cells.
 */
export function calculatePairMedian(rowCount, measure, lagShare = 0.25) {
  const lag = Math.max(1, Math.floor(rowCount * lagShare));
  return calculateFiniteMedian(
    Array.from({ length: rowCount - lag }, (_, index) => measure(index, index + lag)),
  );
}
