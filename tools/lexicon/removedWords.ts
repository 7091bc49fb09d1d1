import { readDataLines } from './dataFiles';
import { groupBy } from '../../engine/groupBy';

const REMOVALS_BY_LEMMA = groupBy(
  readDataLines('lexicon/removed-words.txt').map(line => line.split(' ')),
  ([lemma]) => lemma,
);

/** Whether removed-words.txt lists `lemma` alone, or together with one of `properties`. */
export function isRemovedWord(lemma: string, ...properties: string[]): boolean {
  return (
    REMOVALS_BY_LEMMA.get(lemma)?.some(
      ([, property]) => property === undefined || properties.includes(property),
    ) ?? false
  );
}
