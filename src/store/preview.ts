import { splitGraphemes } from 'unicode-segmenter/grapheme';

const PREVIEW_LENGTH = 60;

/** Returns the first 60 graphemes of `text`, counting a run of whitespace as one space. */
export function createPreview(text: string): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text.trim())) {
    if (graphemes.length === PREVIEW_LENGTH) {
      return `${graphemes.join('')}…`;
    }
    if (grapheme.trim() !== '') {
      graphemes.push(grapheme);
    } else if (graphemes.at(-1) !== ' ') {
      graphemes.push(' ');
    }
  }
  return graphemes.join('');
}
