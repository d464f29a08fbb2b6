export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN for an empty array. */
export function calculateMedian(values) {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
