/** Caches the result of `compute` for each object identity. Arguments must not be mutated. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, compute(argument));
    return results.get(argument);
  };
}
