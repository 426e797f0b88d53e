/** Returns [0, 1, …, count − 1]. */
export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** Returns the first of the items with the lowest value. items must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

export function swapItems<Item>(items: Item[], indexA: number, indexB: number): void {
  const item = items[indexA];
  items[indexA] = items[indexB];
  items[indexB] = item;
}

/** Returns the number of ways to choose size of itemCount items. */
export function countCombinations(itemCount: number, size: number): number {
  return size === 0 ? 1 : (countCombinations(itemCount - 1, size - 1) * itemCount) / size;
}
