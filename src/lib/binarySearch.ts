/** Returns the last index whose key is at most `target`, or 0. `items` must be sorted by key. */
export function findLastIndexAtMost<Item>(
  items: readonly Item[],
  target: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getKey(items[middle]) <= target) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
