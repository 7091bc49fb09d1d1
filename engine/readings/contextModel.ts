import { CANDIDATE_HEADER_LENGTH, CANDIDATE_LENGTH, type Lexicon } from '../analyzer/lexiconFormat';
import type { Morpheme, MorphemeDecoder, MorphemeReading } from '../analyzer/morpheme';
import { getAttachment } from './attachment';
import {
  computeFeatureKey,
  extractNeighbourFeatures,
  extractSentenceFeatures,
  ModelScope,
} from './contextFeatures';
import { isInFullName } from './fullNames';

/** Scores are log-odds multiplied by this factor. */
export const WEIGHT_SCALE = 64;

const MAX_ALTERNATIVE_COUNT = 3;
/** Outweighs any prior, because the model's evidence about a kanji says nothing about its reading in a name. */
const FULL_NAME_SCORE = 100 * WEIGHT_SCALE;
const LABEL_MASK = 0xff;
const OFFERED_FLAG = 0x100;

/** Returns the offset in `contextWeights` at which probing for `key` starts. */
export function getFirstSlot(key: number, tableLength: number): number {
  return (key >> 8) & (tableLength - 2);
}

/** Returns the stage that picks a reading for each morpheme with several, by a log-linear model. */
export function createReadingSelector(
  lexicon: Lexicon,
  decoder: MorphemeDecoder,
): (text: string, morphemes: readonly Morpheme[]) => void {
  const { candidateLists, priorScores, contextWeights } = lexicon;
  const tableLength = contextWeights.length;
  const scoresByLabel = new Int32Array(LABEL_MASK + 1);
  const getScore = (offset: number): number => scoresByLabel[candidateLists[offset + 2] & LABEL_MASK];

  function addFeatureWeights(stemKey: number, features: number[]): void {
    for (let index = 0; index < features.length; index++) {
      const key = computeFeatureKey(stemKey, features[index]);
      for (
        let slot = getFirstSlot(key, tableLength);
        contextWeights[slot] !== 0;
        slot = (slot + 2) & (tableLength - 1)
      ) {
        if (contextWeights[slot] === key) {
          const weightAndLabel = contextWeights[slot + 1];
          scoresByLabel[weightAndLabel & LABEL_MASK] += weightAndLabel >> 8;
        }
      }
    }
  }

  /** Returns the offsets of the candidates of the morpheme at `index`, best first. */
  function rankCandidates(
    text: string,
    morphemes: readonly Morpheme[],
    index: number,
    listOffset: number,
  ): number[] {
    const attachment = getAttachment(text, morphemes, index);
    const firstOffset = listOffset + CANDIDATE_HEADER_LENGTH;
    const endOffset = firstOffset + candidateLists[listOffset + 2] * CANDIDATE_LENGTH;
    for (let offset = firstOffset; offset < endOffset; offset += CANDIDATE_LENGTH) {
      scoresByLabel[candidateLists[offset + 2] & LABEL_MASK] =
        priorScores[candidateLists[offset + 1] + attachment];
    }
    const isName = morphemes[index].wordClass.pos === 'properNoun' && isInFullName(morphemes, index);
    if (isName) {
      scoresByLabel[candidateLists[firstOffset + 2] & LABEL_MASK] = FULL_NAME_SCORE;
    }
    const scope = isName ? ModelScope.PriorsOnly : candidateLists[listOffset + 1];
    if (scope >= ModelScope.Neighbours) {
      addFeatureWeights(
        candidateLists[listOffset],
        extractNeighbourFeatures(text, morphemes, index, attachment),
      );
    }
    if (scope === ModelScope.Sentence) {
      addFeatureWeights(candidateLists[listOffset], extractSentenceFeatures(text, morphemes, index));
    }
    // On lists this short, an insertion sort is much faster than Array.prototype.sort.
    const ranked: number[] = [];
    for (let offset = firstOffset; offset < endOffset; offset += CANDIDATE_LENGTH) {
      let rank = ranked.length;
      for (const score = getScore(offset); rank > 0 && getScore(ranked[rank - 1]) < score; rank--) {
        ranked[rank] = ranked[rank - 1];
      }
      ranked[rank] = offset;
    }
    return ranked;
  }

  function applyRanking(morpheme: Morpheme, ranked: number[]): void {
    const bestWord = candidateLists[ranked[0]];
    if (ranked[0] !== morpheme.candidateList + CANDIDATE_HEADER_LENGTH) {
      morpheme.wordClass = decoder.getWordClass(bestWord);
      morpheme.ruby = decoder.decodeRuby(bestWord, morpheme.start);
    }
    const alternatives: MorphemeReading[] = [];
    for (let rank = 1; rank < ranked.length && alternatives.length < MAX_ALTERNATIVE_COUNT; rank++) {
      const word = candidateLists[ranked[rank]];
      if ((candidateLists[ranked[rank] + 2] & OFFERED_FLAG) !== 0) {
        const ruby = decoder.decodeRuby(word, morpheme.start);
        alternatives.push({ wordClass: decoder.getWordClass(word), ruby, reading: null });
      }
    }
    morpheme.alternatives = alternatives;
  }

  return (text, morphemes) => {
    for (let index = 0; index < morphemes.length; index++) {
      const listOffset = morphemes[index].candidateList;
      if (listOffset !== 0) {
        applyRanking(morphemes[index], rankCandidates(text, morphemes, index, listOffset));
      }
    }
  };
}
