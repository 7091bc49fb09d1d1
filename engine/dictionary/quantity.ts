import { parseNumber } from '../readings/numbers/parseNumber';
import { scanNumeral } from '../readings/numbers/scanNumeral';

/** Splits 800円 into 800 and 円. The quantity is null when `word` does not start with a number. */
export function splitQuantity(word: string): { quantity: number | null; unit: string } {
  const numeral = scanNumeral(word, 0);
  const quantity = parseNumber(numeral);
  return { quantity, unit: quantity === null ? word : word.slice(numeral.length) };
}

export function formatQuantity(quantity: number): string {
  return quantity.toLocaleString('en-US', { maximumFractionDigits: 10 });
}
