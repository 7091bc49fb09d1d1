import { FULL_WIDTH } from './characterClasses';

const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufeff]/g;
const FULL_WIDTH_CHARACTER = new RegExp(`[${FULL_WIDTH}]`);
const LATIN_WORD_END = /[A-Za-z][,.!?:;]?$/;
const LATIN_WORD_START = /^[A-Za-z]/;

/** Removes the spaces that recognizers put between Japanese characters, and collapses the others. */
export function normalizeLineText(text: string): string {
  const collapsedText = text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  return collapsedText.replace(/ /g, (space: string, index: number) =>
    FULL_WIDTH_CHARACTER.test(collapsedText[index - 1]) && FULL_WIDTH_CHARACTER.test(collapsedText[index + 1])
      ? ''
      : space,
  );
}

/** Concatenates consecutive lines, with a space only between Latin words. */
export function joinTexts(texts: readonly string[]): string {
  return texts
    .map((text, index) =>
      index > 0 && LATIN_WORD_END.test(texts[index - 1]) && LATIN_WORD_START.test(text) ? ` ${text}` : text,
    )
    .join('');
}
