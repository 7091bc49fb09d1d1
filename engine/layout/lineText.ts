import { FULL_WIDTH, HIRAGANA } from './characterClasses';

const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufeff]/g;
/** Adds half-width katakana and the surrogates of kanji such as 𠮷. */
const JAPANESE = `${FULL_WIDTH}\\uff66-\\uff9f\\ud840-\\ud8bf\\udc00-\\udfff`;
/** Spaces elsewhere stay, because they separate a dish from its price or a name from its romanization. */
const UNSPACED_PAIR = new RegExp(
  `[${JAPANESE}0-9][${JAPANESE}]|[${JAPANESE}][!?)]|[、。「」]|[のはがをにでと][0-9]`,
);
const MIXED_SCRIPT_PAIR = new RegExp(`[A-Za-z][${FULL_WIDTH}]|[${FULL_WIDTH}][A-Za-z]`);
const RUNNING_TEXT = new RegExp(`[${HIRAGANA}]`);
const LATIN_WORD_END = /[A-Za-z][,.!?:;]?$/;
const LATIN_WORD_START = /^[A-Za-z]/;

/** Removes the spaces that recognizers put between Japanese characters, but not a full-width one. */
export function normalizeLineText(text: string): string {
  const collapsedText = text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\u3000]+/g, ' ')
    .trim();
  const isRunningText = RUNNING_TEXT.test(collapsedText);
  return collapsedText.replace(/ /g, (space: string, index: number) => {
    const neighbors = collapsedText[index - 1] + collapsedText[index + 1];
    return UNSPACED_PAIR.test(neighbors) || (isRunningText && MIXED_SCRIPT_PAIR.test(neighbors)) ? '' : space;
  });
}

/** Concatenates consecutive lines, with a space only between Latin words. */
export function joinTexts(texts: readonly string[]): string {
  return texts
    .map((text, index) =>
      index > 0 && LATIN_WORD_END.test(texts[index - 1]) && LATIN_WORD_START.test(text) ? ` ${text}` : text,
    )
    .join('');
}
