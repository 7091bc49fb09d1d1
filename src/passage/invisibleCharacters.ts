/** Control and format characters, except the tab and the joiner of emoji sequences. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\n-\u001F\u007F-\u009F\u00AD\u200B\u200C\u200E\u200F\u2028-\u202E\u2060-\u2069\uFEFF]/g;

/** Line breaks are removed too. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}
