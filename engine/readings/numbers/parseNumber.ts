import { LARGE_UNITS, SMALL_UNITS } from './numeralCharacters';
import { scanNumeral, splitNumeral, toDecimalString } from './scanNumeral';

/**
 * Returns the value of a numeral (三百, 八〇〇, 1,200, 1万2千), or null if `text` is anything else or has no
 * single value (数十, 二三十).
 */
export function parseNumber(text: string): number | null {
  const numeral = text.normalize('NFKC').replace('零', '〇');
  const isIndefinite = /[何数幾]|[一二三四五六七八九]{2}[十百千]|十[一二三四五六七八九\d]{2}/.test(numeral);
  if (numeral === '' || isIndefinite || scanNumeral(numeral, 0) !== numeral) {
    return null;
  }

  let total = 0;
  let group = 0;
  let digits = 0;
  for (const term of splitNumeral(numeral)) {
    if (SMALL_UNITS.includes(term)) {
      group += (digits || 1) * 10 ** (SMALL_UNITS.indexOf(term) + 1);
      digits = 0;
    } else if (LARGE_UNITS.includes(term)) {
      // Exponent notation keeps 1.1万 exact, which multiplication does not.
      total += Number(`${group + digits}e${4 * (LARGE_UNITS.indexOf(term) + 1)}`);
      group = 0;
      digits = 0;
    } else {
      digits = Number(toDecimalString(term));
    }
  }
  const value = total + group + digits;
  return value <= Number.MAX_SAFE_INTEGER ? value : null;
}
