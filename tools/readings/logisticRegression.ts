import { shuffleItems } from './shuffle';

interface Outcome {
  /** The part of the score that is not learned. */
  offset: number;
  weightIndices: number[];
  isCorrect: boolean;
}

export interface Choice {
  outcomes: Outcome[];
  importance: number;
}

const EPOCH_COUNT = 10;
/** The result is the mean over this many last epochs, which depends less on the order of the examples. */
const AVERAGED_EPOCH_COUNT = 5;
const LEARNING_RATE = 0.3;
const INITIAL_SQUARED_GRADIENT = 0.1;

export function computeProbabilities(scores: number[]): number[] {
  const exponentials = scores.map(Math.exp);
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

/** Returns the gradient by outcome of the negative log of the total probability of the right outcomes. */
function computeGradients({ outcomes }: Choice, weights: Float64Array): number[] {
  const scores = outcomes.map(({ offset, weightIndices }) =>
    weightIndices.reduce((sum, index) => sum + weights[index], offset),
  );
  const targets = computeProbabilities(
    scores.map((score, index) => (outcomes[index].isCorrect ? score : -Infinity)),
  );
  return computeProbabilities(scores).map((probability, index) => probability - targets[index]);
}

/** Fits a multinomial logistic regression with AdaGrad. `penalties` holds the L2 strength of each weight. */
export function fitWeights(choices: Choice[], penalties: number[]): Float64Array {
  const weights = new Float64Array(penalties.length);
  const meanWeights = new Float64Array(penalties.length);
  const squaredGradients = new Float64Array(penalties.length).fill(INITIAL_SQUARED_GRADIENT);
  const useCounts = new Int32Array(penalties.length);
  choices.forEach(({ outcomes }) =>
    outcomes.forEach(({ weightIndices }) => weightIndices.forEach(index => useCounts[index]++)),
  );

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const choice of shuffleItems(choices, epoch)) {
      computeGradients(choice, weights).forEach((lossGradient, outcomeIndex) => {
        for (const index of choice.outcomes[outcomeIndex].weightIndices) {
          const gradient =
            choice.importance * lossGradient + (penalties[index] * weights[index]) / useCounts[index];
          squaredGradients[index] += gradient * gradient;
          weights[index] -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[index]);
        }
      });
    }
    if (epoch >= EPOCH_COUNT - AVERAGED_EPOCH_COUNT) {
      weights.forEach((weight, index) => (meanWeights[index] += weight / AVERAGED_EPOCH_COUNT));
    }
  }
  return meanWeights;
}

/** Numbers distinct keys from 0 in order of first use. */
export function getIndex<Key>(indices: Map<Key, number>, key: Key): number {
  return indices.get(key) ?? indices.set(key, indices.size).size - 1;
}
