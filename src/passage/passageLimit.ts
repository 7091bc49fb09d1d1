import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In code points. */
export const MAX_PASSAGE_LENGTH = 5000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Returns the inline error for text over the limit, or null. */
export function getLengthError(text: string): string | null {
  const excessCount = countCodePoints(text) - MAX_PASSAGE_LENGTH;
  if (excessCount <= 0) {
    return null;
  }
  return `Too long: a passage holds up to ${formatCount(MAX_PASSAGE_LENGTH)} characters. Remove ${formatCount(excessCount)} to read it.`;
}

/** Returns the longest prefix within the limit that ends on a grapheme boundary. */
export function truncateToLimit(text: string): string {
  if (text.length <= MAX_PASSAGE_LENGTH) {
    return text;
  }
  // One code point past the limit, at two code units each, decides the last boundary.
  const prefix = text.slice(0, 2 * (MAX_PASSAGE_LENGTH + 1));
  let codePointCount = 0;
  let endOffset = 0;
  for (const grapheme of splitGraphemes(prefix)) {
    codePointCount += grapheme.length === 1 ? 1 : countCodePoints(grapheme);
    if (codePointCount > MAX_PASSAGE_LENGTH) {
      break;
    }
    endOffset += grapheme.length;
  }
  return text.slice(0, endOffset);
}
