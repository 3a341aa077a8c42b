/** Returns the element of `values` at `quantile` (from 0 to below 1) in ascending order. */
export function getQuantile(values, quantile) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length * quantile)];
}

/** Returns the percentage of `items` for which `isCounted` holds, to one decimal place. */
export function getPercent(items, isCounted) {
  return Number(((100 * items.filter(isCounted).length) / items.length).toFixed(1));
}
