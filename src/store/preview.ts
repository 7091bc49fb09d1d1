import { splitGraphemes } from 'unicode-segmenter/grapheme';

const PREVIEW_LENGTH = 60;

/** Replaces line breaks and runs of whitespace with one space. A single full-width space stays. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s{2,}|[^\S\u3000]/g, ' ');
}

/** Returns the first 60 graphemes of `text` on one line, with an ellipsis if more follow. */
export function createPreview(text: string): string {
  const line = collapseWhitespace(text);
  let graphemeCount = 0;
  let endOffset = 0;
  for (const grapheme of splitGraphemes(line)) {
    if (graphemeCount === PREVIEW_LENGTH) {
      return `${line.slice(0, endOffset)}…`;
    }
    graphemeCount++;
    endOffset += grapheme.length;
  }
  return line;
}
