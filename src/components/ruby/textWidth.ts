import { splitGraphemes } from 'unicode-segmenter/grapheme';
import glyphWidths from '../../../generated/glyphWidths.json';
import { findLastIndexAtMost } from '../../lib/binarySearch';

// The system draws glyphs that the bundled font lacks, so their widths are upper bounds.
const FALLBACK_WIDTH = 1.05;
const HALF_WIDTH_KANA_WIDTH = 0.52;
const EMOJI_WIDTH = 1.35;

const HALF_WIDTH_KANA = /^[\uFF61-\uFF9F]/;
const EMOJI = /[\u231A-\u23FF\u2600-\u27BF\u2B00-\u2BFF\uD83C-\uD83E]|\uFE0F/;

const { runStarts, runWidths } = glyphWidths;
const glyphWidthCache = new Map<number, number>();

/** Returns a negative width for a code unit that the font has no glyph for. */
function getGlyphWidth(codeUnit: number): number {
  let width = glyphWidthCache.get(codeUnit);
  if (width === undefined) {
    width = runWidths[findLastIndexAtMost(runStarts, codeUnit, start => start)];
    glyphWidthCache.set(codeUnit, width);
  }
  return width;
}

function measureGrapheme(grapheme: string): number {
  if (EMOJI.test(grapheme)) {
    return EMOJI_WIDTH;
  }
  if (HALF_WIDTH_KANA.test(grapheme)) {
    return HALF_WIDTH_KANA_WIDTH * grapheme.length;
  }
  const width = getGlyphWidth(grapheme.charCodeAt(0));
  return width < 0 ? FALLBACK_WIDTH : width;
}

function measureByGrapheme(text: string): number {
  return Array.from(splitGraphemes(text)).reduce((total, grapheme) => total + measureGrapheme(grapheme), 0);
}

/** Returns the width of `text` in em, set in the bundled font. */
export function measureText(text: string): number {
  if (EMOJI.test(text)) {
    return measureByGrapheme(text);
  }
  let totalWidth = 0;
  for (let offset = 0; offset < text.length; offset++) {
    const width = getGlyphWidth(text.charCodeAt(offset));
    if (width < 0) {
      return measureByGrapheme(text);
    }
    totalWidth += width;
  }
  return totalWidth;
}
