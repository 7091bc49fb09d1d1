import { KANJI_DIGITS } from './numeralCharacters';

/** Bounds the work per morpheme, so that a long run of digits costs linear time. */
const MAX_NUMERAL_LENGTH = 32;

// ○ and ◯ are often typed for 〇, but at the start they are placeholders, as 〇〇 is.
const KANJI_DIGIT = `[${KANJI_DIGITS}○◯]`;
const ARABIC_RUN = '(?:\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+)(?:\\.\\d+)?';
// ・ also separates list items (三・四年生), so it is a decimal point only before a measure or after a leading 〇.
const KANJI_FRACTION = `[・.点]${KANJI_DIGIT}+(?=[%ァ-ヴ倍度秒万億兆])`;
const KANJI_BELOW_ONE = `〇[・.点]${KANJI_DIGIT}+`;
const KANJI_RUN = `${KANJI_DIGIT}+(?:[、,]${KANJI_DIGIT}{3}(?!${KANJI_DIGIT}))*(?:${KANJI_FRACTION})?`;
const MULTIPLIER = '(?:[1-9何数幾]|[一二三四五六七八九]{1,2})?';
const GROUP =
  `(?![万億兆○◯]|〇〇)(?:${MULTIPLIER}千)?(?:${MULTIPLIER}百)?(?:${MULTIPLIER}十)?` +
  `(?:${ARABIC_RUN}|${KANJI_BELOW_ONE}|${KANJI_RUN}|[何数幾零])?`;
// One pattern for all four groups would take several milliseconds to compile at start-up.
const LEADING_GROUP = new RegExp(`^${GROUP}`);
const GROUP_UNITS = ['兆', '億', '万'];

/** Returns the longest numeral at `start` (1,200, 三百, 八〇〇, 1万2千, 十数), or an empty string. */
export function scanNumeral(text: string, start: number): string {
  const candidate = text.slice(start, start + MAX_NUMERAL_LENGTH);
  let numeral = LEADING_GROUP.exec(candidate)?.[0];
  if (numeral === undefined) {
    return '';
  }
  for (const unit of GROUP_UNITS) {
    if (candidate[numeral.length] === unit) {
      const nextGroup: string | undefined = LEADING_GROUP.exec(candidate.slice(numeral.length + 1))?.[0];
      numeral += nextGroup === undefined ? '' : unit + nextGroup;
    }
  }
  return numeral;
}

/** Splits a numeral into digit runs and single other characters: 1万2千 gives 1, 万, 2, 千. */
export function splitNumeral(numeral: string): string[] {
  return numeral.match(/[十百千万億兆何数幾零]|[^十百千万億兆何数幾零]+/g) ?? [];
}

/** Converts a digit run to ASCII without group separators: 一、二〇〇 gives 1200, and 三・五 gives 3.5. */
export function toDecimalString(digitRun: string): string {
  return digitRun.replace(/[^\d.]/g, character => {
    if (',、'.includes(character)) {
      return '';
    }
    if ('・点'.includes(character)) {
      return '.';
    }
    return '○◯'.includes(character) ? '0' : String(KANJI_DIGITS.indexOf(character));
  });
}
