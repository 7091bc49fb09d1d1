import { WEIGHT_SCALE } from '../../engine/readings/contextModel';
import { listPriorFeatures } from '../lexicon/candidateTraits';
import { groupBy } from '../../engine/groupBy';
import { sumWeights, type Weights } from '../lexicon/modelFiles';
import type { Example } from './collectExamples';
import { type Choice, fitWeights, getIndex } from './logisticRegression';

const PENALTY = 2.5;
const FREQUENCY_EXPONENT = 0.45;

/** Preferences that the corpora test too rarely for a weight to be learned. */
const RULE_WEIGHTS: Weights<string> = new Map([
  ['rule:curated', 1.5],
  ['rule:defaultWord', 1.5],
  ['rule:defaultName', 2],
  ['rule:commonWord', 1],
  ['rule:unboundOnReading', -2],
  ['rule:nativeCompoundOnReading', -2],
  ['rule:unboundRendaku', -5],
  ['rule:wrongWordClass', -5],
]);

/** Priors decide the words that have few examples, so frequent stems are weighted down. */
export function trainPriors(examples: Example[]): Weights<string> {
  const indices = new Map<string, number>();
  const choices = [...groupBy(examples, example => example.stem).values()].flatMap(stemExamples =>
    stemExamples.map(({ candidates, attachment, isCorrect }): Choice => ({
      importance: stemExamples.length ** -FREQUENCY_EXPONENT,
      outcomes: candidates.map(({ traits }, index) => {
        const features = listPriorFeatures(traits, attachment);
        const learnedFeatures = features.filter(feature => !RULE_WEIGHTS.has(feature));
        return {
          offset: sumWeights(RULE_WEIGHTS, features),
          weightIndices: learnedFeatures.map(feature => getIndex(indices, feature)),
          isCorrect: isCorrect[index],
        };
      }),
    })),
  );
  const weights = fitWeights(choices, new Array(indices.size).fill(PENALTY));
  const learnedWeights = [...indices].map(([feature, index]) => [feature, weights[index]] as const);
  return new Map(
    [...RULE_WEIGHTS, ...learnedWeights].map(([feature, weight]) => [
      feature,
      Math.round(weight * WEIGHT_SCALE),
    ]),
  );
}

export type PriorLookup = (traits: string, attachment: number) => number;

export function createPriorLookup(priorWeights: Weights<string>): PriorLookup {
  const priorsByTraits: Record<string, number[]> = {};
  return (traits, attachment) =>
    ((priorsByTraits[traits] ??= [])[attachment] ??=
      sumWeights(priorWeights, listPriorFeatures(traits, attachment)) / WEIGHT_SCALE);
}
