/** Returns the element of `values` at rank `fraction` (0 to 1), or NaN if there is none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return NaN;
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))];
}

/** Returns the upper median of `values`, or NaN if there is none. */
export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

/** Returns the item with the lowest cost, or null if there is none. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | null {
  let best: Item | null = null;
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) [best, lowestCost] = [item, cost];
  }
  return best;
}
