import { computeProbabilities } from '../../readings/logisticRegression';

interface TrainingExample<Choice> {
  features: readonly string[];
  /** The score of each choice before any learned weight. */
  priorScores: ReadonlyMap<Choice, number>;
  label: Choice;
  importance: number;
}

interface Parameter {
  weight: number;
  squaredGradientSum: number;
  gradient: number;
}

const ITERATION_COUNT = 60;
const LEARNING_RATE = 0.6;
const L1_PENALTY = 0.25;
const L2_PENALTY = 0.04;
const MIN_WEIGHT = 0.05;

/**
 * Fits a multinomial logistic regression with AdaGrad. Weights are non-negative and L1-penalized,
 * so most are zero and each of the others reads as "this context suggests this choice".
 */
export function fitWeights<Choice>(
  examples: readonly TrainingExample<Choice>[],
): Map<Choice, Map<string, number>> {
  const parameters = new Map<Choice, Map<string, Parameter>>();
  for (const { label, features } of examples) {
    const byFeature = parameters.get(label) ?? new Map<string, Parameter>();
    features.forEach(feature => byFeature.set(feature, { weight: 0, squaredGradientSum: 1, gradient: 0 }));
    parameters.set(label, byFeature);
  }
  const allParameters = [...parameters.values()].flatMap(byFeature => [...byFeature.values()]);
  const optionsByExample = examples.map(({ features, priorScores, label, importance }) =>
    [...priorScores].map(([choice, priorScore]) => ({
      priorScore,
      importance,
      target: choice === label ? 1 : 0,
      active: features.flatMap(feature => parameters.get(choice)?.get(feature) ?? []),
    })),
  );

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const options of optionsByExample) {
      const probabilities = computeProbabilities(
        options.map(({ priorScore, active }) => active.reduce((sum, { weight }) => sum + weight, priorScore)),
      );
      options.forEach(({ active, target, importance }, index) => {
        const gradient = importance * (probabilities[index] - target);
        active.forEach(parameter => (parameter.gradient += gradient));
      });
    }
    for (const parameter of allParameters) {
      const gradient = parameter.gradient + L1_PENALTY + L2_PENALTY * parameter.weight;
      parameter.squaredGradientSum += gradient ** 2;
      parameter.weight = Math.max(
        0,
        parameter.weight - (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum),
      );
      parameter.gradient = 0;
    }
  }

  return new Map(
    [...parameters].map(([choice, byFeature]) => [
      choice,
      new Map(
        [...byFeature]
          .filter(([, { weight }]) => weight >= MIN_WEIGHT)
          .map(([feature, { weight }]) => [feature, weight]),
      ),
    ]),
  );
}
