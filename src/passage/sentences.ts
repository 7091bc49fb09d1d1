import { normalizeText } from '../../engine/text/normalize';
import { splitSentences } from '../../engine/text/sentences';
import type { Token } from '../../engine/token';
import { findLastIndexAtMost } from '../lib/binarySearch';
import { isBlank, removeInvisibleCharacters } from './invisibleCharacters';

const LINE_BREAK_BETWEEN_LATIN_WORDS = /([A-Za-z,.])[\r\n]+(?=[A-Za-z])/g;

/** An inclusive range of token indexes. */
export interface TokenRange {
  first: number;
  last: number;
}

export interface Sentence extends TokenRange {
  text: string;
}

export function joinSurfaces(tokens: readonly Token[]): string {
  return tokens.map(token => token.surface).join('');
}

/** A sentence boundary inside a token, such as a word wrapped across lines, is ignored. */
export function groupIntoSentences(tokens: readonly Token[]): Sentence[] {
  const text = joinSurfaces(tokens);
  const findTokenIndex = (offset: number): number =>
    findLastIndexAtMost(tokens, offset, token => token.start);
  const ranges: TokenRange[] = [];
  for (const { start, end } of splitSentences(text)) {
    const range = { first: findTokenIndex(start), last: findTokenIndex(end - 1) };
    const previousRange = ranges[ranges.length - 1];
    if (previousRange?.last === range.first) {
      previousRange.last = range.last;
    } else {
      ranges.push(range);
    }
  }
  return ranges
    .map(range => ({
      ...range,
      text: text.slice(tokens[range.first].start, tokens[range.last].end),
    }))
    .filter(sentence => !isBlank(sentence.text));
}

/**
 * System translators and voices misread half-width kana, decomposed dakuten and wrapped lines.
 * NFKC is unsuitable: it turns ①500円 into 1500円.
 */
export function normalizeSentence(text: string): string {
  const unwrappedText = text.replace(LINE_BREAK_BETWEEN_LATIN_WORDS, '$1 ');
  return normalizeText(removeInvisibleCharacters(unwrappedText)).text;
}
