export const KANJI_DIGITS = '〇一二三四五六七八九';
/** Multipliers within a group of four digits, in ascending order. */
export const SMALL_UNITS = '十百千';
/** Multipliers of a group of four digits, in ascending order. */
export const LARGE_UNITS = '万億兆';

const INITIAL_CODE_UNITS = new Set(
  Array.from(`0123456789${KANJI_DIGITS}${SMALL_UNITS}零何数幾第週`, character => character.charCodeAt(0)),
);

/** Whether `readNumberExpression` can match at a character, which saves calling it for most morphemes. */
export function canStartNumeral(codeUnit: number): boolean {
  return INITIAL_CODE_UNITS.has(codeUnit);
}
