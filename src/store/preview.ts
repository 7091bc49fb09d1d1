const PREVIEW_LENGTH = 60;

/** Returns the first 60 characters of `text` on one line, with an ellipsis if more follow. */
export function createPreview(text: string): string {
  const singleLine = text.trim().replace(/\s{2,}|[^\S\u3000]/g, ' ');
  // A code point is at most two UTF-16 units.
  const characters = Array.from(singleLine.slice(0, 2 * PREVIEW_LENGTH + 1));
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : singleLine;
}
