/** Returns a Map from each `getKey(value)` to its values, in their original order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return groups;
}

/** Returns a function that gives a value's index in `values`, appending the value if it is new. */
export function createInterner(values, indexesByValue = new Map()) {
  return (value) => {
    let index = indexesByValue.get(value);
    if (index === undefined) {
      index = values.push(value) - 1;
      indexesByValue.set(value, index);
    }
    return index;
  };
}

/** Returns a Map from each of `values` to its index. */
export function indexValues(values) {
  return new Map(values.map((value, index) => [value, index]));
}

/** Returns `compute` with its result for each key kept in `results`. */
export function memoize(compute, results = new Map()) {
  return (key) => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}
