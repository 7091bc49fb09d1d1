import { containsKanji } from '../text/script';
import { isCaseParticle, isContentWord } from './neighbours';
import type { Neighbour, Neighbours, WordQuery } from './types';

const OBJECT_DISTANCE = 4;
const PRICE_PATTERN = /[\d〇一二三四五六七八九十百千万]円$|^¥|^\d[\d,]+0$/;
const HONORIFIC_PREFIX_PATTERN = /^[おご](?=[一-鿿]{2})/;
const NEGATIVE_PATTERN = /な[いかくけ]|ません|ず$/;
const PASSIVE_PATTERN = /[かがさたなばまらわ]れ/;

/** A price in a line without case particles or a copula marks a menu item. */
function isMenuLine({ before, after }: Neighbours): boolean {
  const words = [...before, ...after];
  return (
    words.some(word => PRICE_PATTERN.test(word.lemma)) &&
    !words.some(word => word.pos === 'auxiliary' || isCaseParticle(word))
  );
}

function getLastCharacter(word: Neighbour | undefined): string | undefined {
  return word && [...word.normalizedSurface].pop();
}

/** Returns the nearest word that a case particle marks, so that an adverb in between does not hide it. */
function findObject(before: readonly Neighbour[]): Neighbour | undefined {
  return before.slice(1, OBJECT_DISTANCE).find((_, index) => isCaseParticle(before[index]));
}

/** Returns the names of the context features that hold for a query. Weights are keyed by them. */
export function listContextFeatures({ normalizedSurface, pos, neighbours }: WordQuery): string[] {
  const { before, after } = neighbours;
  const predicate = after.find(word => word.pos === 'verb' || word.pos === 'iAdjective');
  const flags = {
    bias: true,
    kanji: containsKanji(normalizedSurface),
    kana: !containsKanji(normalizedSurface),
    menu: isMenuLine(neighbours),
    ongoing: /[てで]い/.test(normalizedSurface),
    negated: NEGATIVE_PATTERN.test(predicate?.normalizedSurface ?? ''),
    passive:
      predicate !== undefined &&
      PASSIVE_PATTERN.test(predicate.normalizedSurface) &&
      !PASSIVE_PATTERN.test(predicate.lemma),
  };
  const values = {
    pos,
    form: normalizedSurface,
    '-1': before[0]?.lemma,
    '-2': before[1]?.lemma,
    '+1': after[0]?.lemma,
    '+2': after[1]?.lemma,
    '-1pos': before[0]?.pos,
    '-2pos': before[1]?.pos,
    '+1pos': after[0]?.pos,
    '+2pos': after[1]?.pos,
    '-1end': getLastCharacter(before[0]),
    predicateEnd: getLastCharacter(predicate),
    predicate: predicate?.lemma,
    object: findObject(before)?.lemma.replace(HONORIFIC_PREFIX_PATTERN, ''),
  };
  const nearWords = [...before, ...after].filter(isContentWord);
  return [
    ...Object.entries(flags).flatMap(([name, holds]) => (holds ? [name] : [])),
    ...Object.entries(values).map(([name, value = 'none']) => `${name}:${value}`),
    ...new Set(nearWords.map(word => `near:${word.lemma}`)),
    // Related words share kanji (電車, 列車, 車), which helps with neighbours that training never saw.
    ...new Set(
      nearWords.flatMap(word => [...word.lemma].filter(containsKanji).map(kanji => `char:${kanji}`)),
    ),
  ];
}

export function sumWeights(weights: ReadonlyMap<string, number>, features: readonly string[]): number {
  return features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
}
