import { containsKanji } from '../../text/script';
import { KANJI_DIGITS, LARGE_UNITS, SMALL_UNITS } from './numeralCharacters';
import { splitNumeral, toDecimalString } from './scanNumeral';

const GROUP_LENGTH = 4;
const SMALL_UNITS_BY_EXPONENT = ['', ...SMALL_UNITS];
const LARGE_UNITS_BY_GROUP = ['', ...LARGE_UNITS];
const MAX_INTEGER_LENGTH = GROUP_LENGTH * LARGE_UNITS_BY_GROUP.length;

/** Spells ASCII digits one by one: 090 gives 〇九〇. */
export function spellDigits(digits: string): string {
  return digits.replace(/\d/g, digit => KANJI_DIGITS[Number(digit)]);
}

function spellInteger(digits: string): string {
  if (digits[0] === '0' || digits.length > MAX_INTEGER_LENGTH) {
    return spellDigits(digits);
  }
  let spelling = '';
  let group = '';
  for (let index = 0; index < digits.length; index++) {
    const digit = Number(digits[index]);
    const exponent = digits.length - 1 - index;
    const smallUnit = SMALL_UNITS_BY_EXPONENT[exponent % GROUP_LENGTH];
    if (digit > 0) {
      group += digit === 1 && smallUnit ? smallUnit : KANJI_DIGITS[digit] + smallUnit;
    }
    if (!smallUnit && group) {
      spelling += group + LARGE_UNITS_BY_GROUP[exponent / GROUP_LENGTH];
      group = '';
    }
  }
  return spelling;
}

function spellTerm(term: string, isExact: boolean): string {
  // Two consecutive kanji digits mean "two or three" (二三日) rather than 23.
  const isApproximation = !isExact && term.length === 2 && KANJI_DIGITS.includes(term);
  if (isApproximation || (term.length === 1 && containsKanji(term))) {
    return term;
  }
  const [integer, fraction] = toDecimalString(term).split('.');
  return spellInteger(integer) + (fraction ? `点${spellDigits(fraction)}` : '');
}

/**
 * Spells a numeral with one kanji per spoken element: 1,200 gives 千二百, and 1.5 gives 一点五. `isExact`
 * makes a numeral of two consecutive digits positional, as in a date.
 */
export function spellNumeral(numeral: string, isExact: boolean): string {
  // Most numerals are one kanji or plain digits, which need no splitting.
  if (/^\d+$/.test(numeral)) {
    return spellInteger(numeral);
  }
  if (numeral.length === 1) {
    return numeral;
  }
  const spelling = splitNumeral(numeral)
    .map(term => spellTerm(term, isExact && term === numeral))
    .join('');
  // 1000 is せん, but 1000万 is いっせんまん.
  return numeral.includes('千') ? spelling : spelling.replace(/(^|[億兆])千(?=[万億兆])/g, '$1一千');
}
