export interface Link<Item> {
  source: Item;
  target: Item;
  cost: number;
}

/**
 * Partitions `items` into chains by accepting the cheapest `links` first, at most one into and one
 * out of each item. The links must not form a cycle.
 */
export function buildChains<Item>(items: readonly Item[], links: readonly Link<Item>[]): Item[][] {
  const successors = new Map<Item, Item>();
  const linkedTargets = new Set<Item>();
  for (const { source, target } of [...links].sort((first, second) => first.cost - second.cost)) {
    if (!successors.has(source) && !linkedTargets.has(target)) {
      successors.set(source, target);
      linkedTargets.add(target);
    }
  }
  return items
    .filter(item => !linkedTargets.has(item))
    .map(head => {
      const chain: Item[] = [];
      for (let item: Item | undefined = head; item !== undefined; item = successors.get(item)) {
        chain.push(item);
      }
      return chain;
    });
}

/** Splits `items` between every two neighbours for which `areJoined` is false. */
export function splitSequence<Item>(
  items: readonly Item[],
  areJoined: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && areJoined(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
