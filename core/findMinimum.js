/** Returns the first item with the lowest `getCost(item)`, or undefined when `items` is empty. */
export function findMinimum(items, getCost) {
  let bestItem;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
