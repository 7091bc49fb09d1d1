import { countCodePoints, truncateToLimit } from '../../passage/passageLimit';

/** No keyboard inserts this many characters into an empty field in one change. */
const MIN_SYSTEM_PASTE_LENGTH = 10;

export function isSystemPaste(previousText: string, nextText: string): boolean {
  const prefix = nextText.slice(0, 2 * MIN_SYSTEM_PASTE_LENGTH);
  return previousText === '' && countCodePoints(prefix) >= MIN_SYSTEM_PASTE_LENGTH;
}

/** Trims `pastedText` and truncates it to the passage limit. */
export function preparePastedText(pastedText: string): { text: string; wasTruncated: boolean } {
  const trimmedText = pastedText.trim();
  const text = truncateToLimit(trimmedText);
  return { text, wasTruncated: text.length < trimmedText.length };
}
