export interface Random {
  drawNumber(minimum: number, maximum: number): number;
  /** `maximum` is inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, so that a seed always yields the same page. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  const drawNumber = (minimum: number, maximum: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
  const drawInteger = (minimum: number, maximum: number): number =>
    Math.floor(drawNumber(minimum, maximum + 1));
  return {
    drawNumber,
    drawInteger,
    drawBoolean: probability => drawNumber(0, 1) < probability,
    pickItem: items => items[drawInteger(0, items.length - 1)],
  };
}
