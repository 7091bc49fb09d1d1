import { countCodePoints, truncateToLimit } from '../../passage/passageLimit';

/** No keyboard inserts this many characters into an empty field in one change. */
const MIN_SYSTEM_PASTE_LENGTH = 10;
/** In code units. Longer text cannot be shortened by hand, and it stalls the native field. */
const MAX_DRAFT_LENGTH = 50_000;

export function isSystemPaste(previousText: string, nextText: string): boolean {
  return (
    nextText.length > MAX_DRAFT_LENGTH ||
    (previousText === '' && countCodePoints(nextText) >= MIN_SYSTEM_PASTE_LENGTH)
  );
}

/** Trims `pastedText` and truncates it to the passage limit. */
export function preparePastedText(pastedText: string): { text: string; wasTruncated: boolean } {
  const trimmedText = pastedText.trim();
  const text = truncateToLimit(trimmedText);
  return { text, wasTruncated: text.length < trimmedText.length };
}
