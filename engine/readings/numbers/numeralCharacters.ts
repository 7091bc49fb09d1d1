export const KANJI_DIGITS = '〇一二三四五六七八九';
/** Multipliers within a group of four digits, in ascending order. */
export const SMALL_UNITS = '十百千';
/** Multipliers of a group of four digits, in ascending order. */
export const LARGE_UNITS = '万億兆';

/** The fractions that are one character, with their spelling in digits. */
export const VULGAR_FRACTIONS: Readonly<Record<string, string>> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
};

const INITIAL_CODE_UNITS = new Set(
  [...`0123456789${KANJI_DIGITS}${SMALL_UNITS}零何数幾第週`, ...Object.keys(VULGAR_FRACTIONS)].map(
    character => character.charCodeAt(0),
  ),
);

/** Whether `readNumberExpression` can match at a character, which saves calling it for most morphemes. */
export function canStartNumeral(codeUnit: number): boolean {
  return INITIAL_CODE_UNITS.has(codeUnit);
}
