/** Bodies of regular-expression character classes. */
export const HIRAGANA = 'ぁ-ゖゝゞ';
export const KATAKANA = 'ァ-ヺヽヾ';
export const KANA = `${HIRAGANA}${KATAKANA}ー`;
export const KANJI = '\\u3400-\\u9fff\\uf900-\\ufaff々〆〇';
/** Japanese letters and punctuation. */
export const FULL_WIDTH = `\\u3001-\\u30ff${KANJI}\\uff01-\\uff60…‥`;
