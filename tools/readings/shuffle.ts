/** Returns `items` in a fixed pseudo-random order, so that training is reproducible. */
export function shuffleItems<Item>(items: Item[], seed: number): Item[] {
  const shuffled = [...items];
  let state = seed + 1;
  for (let index = shuffled.length - 1; index > 0; index--) {
    state = (state * 48271) % 0x7fffffff;
    const otherIndex = state % (index + 1);
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
