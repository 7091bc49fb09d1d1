export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function findMinimumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

/** Returns the weighted median of the values, or 0 when `items` is empty. */
export function computeMedianBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number = () => 1,
): number {
  let remainingWeight = sumBy(items, getWeight) / 2;
  for (const item of [...items].sort((first, second) => getValue(first) - getValue(second))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) {
      return getValue(item);
    }
  }
  return 0;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
