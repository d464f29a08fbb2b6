/** Returns the first of the `items` with the highest score, or undefined if there are none. */
export function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function findMostCommon(values) {
  return findMaxBy(values, (value) => values.filter((other) => other === value).length);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function calculateShare(items, predicate) {
  return items.filter(predicate).length / Math.max(items.length, 1);
}

export function calculateQuantile(values, fraction) {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))];
}

/** Returns at most `count` evenly spaced `items`, including the first and the last. */
export function sampleEvenly(items, count) {
  if (items.length <= count) return items;
  const step = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * step)]);
}

/** Splits `items` into runs; a run continues while `isSameGroup(previous, item)` holds. */
export function groupAdjacent(items, isSameGroup) {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && isSameGroup(items[index - 1], item)) groups.at(-1).push(item);
    else groups.push([item]);
  });
  return groups;
}
