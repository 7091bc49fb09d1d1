import type { Token } from '../token';
import { findNeighbours } from './neighbours';
import type { Neighbour, WordQuery } from './types';

/** Grammar words that the analyzer classes as nouns, with the entry under which EDICT explains them. */
const FORMAL_NOUNS = new Map<string, Pick<Token, 'lemma' | 'pos'>>([
  ['の', { lemma: 'の', pos: 'particle' }],
  ['ん', { lemma: 'の', pos: 'particle' }],
  ['はず', { lemma: 'はず', pos: 'auxiliary' }],
  ['筈', { lemma: '筈', pos: 'auxiliary' }],
  ['そう', { lemma: 'そう', pos: 'auxiliary' }],
  ['みたい', { lemma: 'みたい', pos: 'suffix' }],
]);

function isPlainForm(word: Neighbour | undefined): boolean {
  return (
    word !== undefined &&
    /^(verb|iAdjective|auxiliary)$/.test(word.pos) &&
    (word.normalizedSurface === word.lemma || /(た|だ|ない|いる)$/.test(word.normalizedSurface))
  );
}

export function createWordQuery(tokens: readonly Token[], index: number): WordQuery {
  const { lemma, lemmaReading, normalizedSurface, pos } = tokens[index];
  const neighbours = findNeighbours(tokens, index, index);
  const formalNoun =
    pos === 'noun' || pos === 'suffix' || pos === 'naAdjective' ? FORMAL_NOUNS.get(lemma) : undefined;
  if (formalNoun === undefined) {
    // Without a word to attach to, なんて is the exclamation "how …!" and not the particle.
    const isExclamation =
      lemma === 'なんて' && /^(particle|symbol)$/.test(neighbours.before[0]?.pos ?? 'symbol');
    return { lemma, lemmaReading, normalizedSurface, pos: isExclamation ? 'adverb' : pos, neighbours };
  }
  // 降るそう reports hearsay, whereas 降りそう describes an appearance.
  const headword = lemma === 'そう' && isPlainForm(neighbours.before[0]) ? 'そうだ' : formalNoun.lemma;
  return { lemma: headword, lemmaReading, normalizedSurface: headword, pos: formalNoun.pos, neighbours };
}
