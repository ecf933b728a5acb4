/** Keeps every result for the life of the returned function. */
export function memoize(calculate) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, calculate(key));
    return results.get(key);
  };
}
