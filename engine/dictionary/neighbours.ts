import type { PartOfSpeech, Token } from '../token';
import type { Neighbour, Neighbours } from './types';

const WINDOW_TOKEN_COUNT = 10;
const SENTENCE_END_PATTERN = /[。！？!?\n]/;
const CONTENT_POS: readonly PartOfSpeech[] = [
  'noun',
  'properNoun',
  'verb',
  'iAdjective',
  'naAdjective',
  'adverb',
];

export function isWord({ pos }: Neighbour): boolean {
  return pos !== 'symbol' && pos !== 'whitespace';
}

export function isCaseParticle({ lemma }: Neighbour): boolean {
  return /^[をがにはもでへ]$/.test(lemma);
}

export function isContentWord(word: Neighbour): boolean {
  return CONTENT_POS.includes(word.pos);
}

/** Keeps the closing punctuation, which tells a question from a statement. */
function truncateAtSentenceEnd(tokens: readonly Token[]): Token[] {
  const endIndex = tokens.findIndex(token => SENTENCE_END_PATTERN.test(token.surface));
  return tokens.slice(0, endIndex < 0 ? undefined : endIndex + 1).filter(token => token.pos !== 'whitespace');
}

/** Returns the words around the inclusive token range `firstIndex`–`lastIndex`. */
export function findNeighbours(tokens: readonly Token[], firstIndex: number, lastIndex: number): Neighbours {
  return {
    before: truncateAtSentenceEnd(
      tokens.slice(Math.max(0, firstIndex - WINDOW_TOKEN_COUNT), firstIndex).reverse(),
    ),
    after: truncateAtSentenceEnd(tokens.slice(lastIndex + 1, lastIndex + 1 + WINDOW_TOKEN_COUNT)),
  };
}
