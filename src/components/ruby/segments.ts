import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { shouldShowFurigana, type FuriganaSettings } from '../../../engine/furigana/gradeFilter';
import type { Token } from '../../../engine/token';
import { removeInvisibleCharacters } from '../../passage/invisibleCharacters';
import { RUBY_SCALE } from '../../theme/tokens';
import { measureText } from './textWidth';

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const IDEOGRAPHIC_SPACE = '\u3000';

/** A run of base text with at most one ruby. Widths are in em of the base text. */
export interface Segment {
  tokenIndex: number;
  text: string;
  width: number;
  /** Empty for a segment without ruby. */
  ruby: string;
  rubyWidth: number;
  /** True if a hard line break was removed from `text`. */
  hasLineBreak: boolean;
}

function createSegment(tokenIndex: number, sourceText: string, ruby: string): Segment {
  const text = removeInvisibleCharacters(sourceText).replace(/\t/g, IDEOGRAPHIC_SPACE);
  return {
    tokenIndex,
    text,
    width: measureText(text),
    ruby,
    rubyWidth: ruby === '' ? 0 : measureText(ruby) * RUBY_SCALE,
    hasLineBreak: text.length < sourceText.length && LINE_BREAK.test(sourceText),
  };
}

export function splitIntoSegments(tokens: readonly Token[], settings: FuriganaSettings): Segment[] {
  const segments: Segment[] = [];
  for (const token of tokens) {
    const { index, surface, start } = token;
    let offset = 0;
    for (const span of shouldShowFurigana(token, settings) ? token.ruby : []) {
      if (span.start - start > offset) {
        segments.push(createSegment(index, surface.slice(offset, span.start - start), ''));
      }
      offset = span.end - start;
      segments.push(createSegment(index, surface.slice(span.start - start, offset), span.reading));
    }
    if (offset < surface.length) {
      segments.push(createSegment(index, surface.slice(offset), ''));
    }
  }
  return segments;
}

/** Splits a segment that is wider than a row. Its ruby is distributed evenly over the graphemes. */
export function splitByGrapheme(segment: Segment): Segment[] {
  const graphemes = Array.from(splitGraphemes(segment.text));
  const getRubyOffset = (index: number): number =>
    Math.round((index * segment.ruby.length) / graphemes.length);
  return graphemes.map((grapheme, index) =>
    createSegment(
      segment.tokenIndex,
      grapheme,
      segment.ruby.slice(getRubyOffset(index), getRubyOffset(index + 1)),
    ),
  );
}
