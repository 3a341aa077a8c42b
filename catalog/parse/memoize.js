const MAX_ENTRY_COUNT = 50_000;

/** Caches a function of one primitive. Feeds repeat a few prices, dates and units on every row. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size === MAX_ENTRY_COUNT) {
        valuesByKey.clear();
      }
      // A substring keeps its whole source document alive in V8, so the key is copied.
      const ownedKey = typeof key === 'string' ? Buffer.from(key).toString() : key;
      value = computeValue(ownedKey);
      valuesByKey.set(ownedKey, value);
    }
    return value;
  };
}
