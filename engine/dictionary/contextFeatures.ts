import { containsKanji } from '../text/script';
import { isContentWord } from './neighbours';
import type { WordQuery } from './types';

const NEAR_WORD_COUNT = 6;
const OBJECT_DISTANCE = 4;
const CASE_PARTICLES = /^[をがにはもでへ]$/;
const NO_WORD = 'none';

/** Returns the names of the context features that hold for `query`. Sense weights are keyed by them. */
export function listContextFeatures({
  normalizedSurface,
  pos,
  neighbours: { before, after },
}: WordQuery): string[] {
  const predicate = after.find(word => word.pos === 'verb' || word.pos === 'iAdjective');
  // The nearest noun with a case particle, so that an adverb in between does not hide it.
  const object = before
    .slice(1, OBJECT_DISTANCE)
    .find((_, index) => CASE_PARTICLES.test(before[index].lemma));
  const nearWords = [...before.slice(0, NEAR_WORD_COUNT), ...after.slice(0, NEAR_WORD_COUNT)].filter(
    isContentWord,
  );
  return [
    ...new Set([
      'bias',
      containsKanji(normalizedSurface) ? 'kanji' : 'kana',
      `pos:${pos}`,
      `form:${normalizedSurface}`,
      `-1:${before[0]?.lemma ?? NO_WORD}`,
      `-2:${before[1]?.lemma ?? NO_WORD}`,
      `+1:${after[0]?.lemma ?? NO_WORD}`,
      `+2:${after[1]?.lemma ?? NO_WORD}`,
      `-1pos:${before[0]?.pos ?? NO_WORD}`,
      `-2pos:${before[1]?.pos ?? NO_WORD}`,
      `+1pos:${after[0]?.pos ?? NO_WORD}`,
      `-1end:${[...(before[0]?.normalizedSurface ?? '')].pop() ?? NO_WORD}`,
      `predicate:${predicate?.lemma ?? NO_WORD}`,
      `object:${object?.lemma ?? NO_WORD}`,
      ...(/な[いかくけ]|ません|ず/.test(predicate?.normalizedSurface ?? '') ? ['negated'] : []),
      ...(/[かがさたなばまらわ]れ/.test(predicate?.normalizedSurface.slice(predicate.lemma.length - 2) ?? '')
        ? ['passive']
        : []),
      ...nearWords.map(word => `near:${word.lemma}`),
    ]),
  ];
}

export function sumWeights(weights: ReadonlyMap<string, number>, features: readonly string[]): number {
  return features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
}
