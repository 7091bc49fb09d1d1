import { getLeftBond, isCompoundBond } from '../../engine/readings/attachment';
import { getScope, getTemplate, ModelScope, Template } from '../../engine/readings/contextFeatures';
import { WEIGHT_SCALE } from '../../engine/readings/contextModel';
import { groupBy } from '../../engine/groupBy';
import { isCurated } from '../lexicon/ipadic';
import type { ContextModel, Weights } from '../lexicon/modelFiles';
import type { Example } from './collectExamples';
import type { Cue } from './cues';
import { type Choice, computeProbabilities, fitWeights, getIndex } from './logisticRegression';
import { createPriorLookup, type PriorLookup, trainPriors } from './trainPriors';

const PENALTIES = { bias: 0.1, cue: 0.15, neighbour: 0.3, topic: 1 };
const EDICT_IMPORTANCE = 0.6;
const CUE_IMPORTANCE = 3;
/** Our own sentences show rare readings more often than real text does, by about these log-odds. */
const OWN_SENTENCE_SKEW = 0.45;
/** A stem whose priors give every example at least this probability needs no weights of its own. */
const CONFIDENT_PROBABILITY = 0.8;
/** With fewer sentences against its default reading, a stem's topic weights would be noise. */
const MIN_EXCEPTION_COUNT = 4;
const MIN_WEIGHT = 5;

function isConfident({ outcomes }: Choice): boolean {
  const probabilities = computeProbabilities(outcomes.map(outcome => outcome.offset));
  return probabilities.some(
    (probability, index) => outcomes[index].isCorrect && probability >= CONFIDENT_PROBABILITY,
  );
}

/** Whether the corpora merely vary (研究所) in a word whose reading is curated. */
function isSettled(examples: Example[]): boolean {
  return examples.every(({ stem, sentence, candidates, isCorrect }) => {
    const isListed = stem.length > 1 && isCurated(candidates[0].row);
    return isListed && (isCorrect[0] || sentence.source !== 'own');
  });
}

/** A single corpus sentence with another reading of a free-standing word (消耗 しょうこう) is a speaker's quirk. */
function dropOutliers(examples: Example[]): Example[] {
  const exceptions = examples.filter(({ isCorrect }) => !isCorrect[0]);
  const isOutlier = ({ sentence, candidates, attachment }: Example): boolean =>
    sentence.source !== 'own' &&
    candidates[0].row.surface.length > 1 &&
    !isCompoundBond(getLeftBond(attachment));
  return exceptions.length === 1 && isOutlier(exceptions[0]) && exceptions[0].candidates[0].isCommon
    ? examples.filter(example => example !== exceptions[0])
    : examples;
}

function selectScope(examples: Example[], cues: Cue[]): ModelScope {
  const exceptions = examples.filter(
    ({ sentence, attachment, isCorrect }) =>
      !isCorrect[0] && sentence.source !== 'edict' && (attachment === 0 || sentence.source === 'own'),
  );
  return cues.length > 0 || exceptions.length >= MIN_EXCEPTION_COUNT
    ? ModelScope.Sentence
    : ModelScope.Neighbours;
}

function selectPenalty(feature: number, cueFeatures: Set<number>): number {
  if (getTemplate(feature) === Template.Topic) {
    return cueFeatures.has(feature) ? PENALTIES.cue : PENALTIES.topic;
  }
  return getTemplate(feature) <= Template.Attachment ? PENALTIES.bias : PENALTIES.neighbour;
}

/** Returns the weights of each label of the stem that `examples` and `cues` share. */
function trainStem(
  examples: Example[],
  cues: Cue[],
  getPrior: PriorLookup,
): [label: string, Weights<number>][] {
  const labels = [
    ...new Set([...examples.flatMap(example => example.candidates), ...cues].map(({ label }) => label)),
  ];
  const scope = selectScope(examples, cues);
  const indices = new Map<number, number>();
  const getWeightIndices = (features: number[], label: string): number[] =>
    features
      .filter(feature => getScope(feature) <= scope)
      .map(feature => getIndex(indices, feature) * labels.length + labels.indexOf(label));

  const choices = examples.map(
    ({ sentence, candidates, attachment, features, isCorrect, isBorrowed }): Choice => {
      const outcomes = candidates.map(({ label, traits }, index) => {
        const prior = isBorrowed ? 0 : getPrior(traits, attachment);
        const skew = index === 0 && sentence.source === 'own' ? OWN_SENTENCE_SKEW : 0;
        return {
          offset: prior - skew,
          weightIndices: getWeightIndices(features, label),
          isCorrect: isCorrect[index],
        };
      });
      return { outcomes, importance: sentence.source === 'edict' ? EDICT_IMPORTANCE : 1 };
    },
  );
  if (cues.length === 0 && (choices.every(isConfident) || isSettled(examples))) {
    return [];
  }
  const cueLabels = [...new Set(cues.map(cue => cue.label))];
  const cueChoices = cues.map((cue): Choice => ({
    importance: CUE_IMPORTANCE,
    outcomes: cueLabels.map(label => ({
      offset: 0,
      weightIndices: getWeightIndices(cue.features, label),
      isCorrect: label === cue.label,
    })),
  }));
  const cueFeatures = new Set(cues.flatMap(cue => cue.features));
  const penalties = [...indices.keys()].flatMap(feature =>
    labels.map(() => selectPenalty(feature, cueFeatures)),
  );
  const weights = fitWeights([...choices, ...cueChoices], penalties);
  return labels.map((label, labelIndex) => {
    const pairs = [...indices].map(([feature, index]): [number, number] => [
      feature,
      Math.round(weights[index * labels.length + labelIndex] * WEIGHT_SCALE),
    ]);
    return [label, new Map(pairs.filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT))];
  });
}

export function trainContextModel(examples: Example[], cues: Cue[]): ContextModel {
  const priorWeights = trainPriors(
    examples.filter(({ sentence, isBorrowed }) => !isBorrowed && sentence.source !== 'edict'),
  );
  const getPrior = createPriorLookup(priorWeights);
  const examplesByStem = groupBy(examples, example => example.stem);
  const cuesByStem = groupBy(cues, cue => cue.stem);
  const wordWeights: ContextModel['wordWeights'] = new Map();
  for (const stem of new Set([...examplesByStem.keys(), ...cuesByStem.keys()])) {
    for (const [label, weights] of trainStem(
      dropOutliers(examplesByStem.get(stem) ?? []),
      cuesByStem.get(stem) ?? [],
      getPrior,
    )) {
      if (weights.size > 0) {
        wordWeights.set(`${stem} ${label}`, weights);
      }
    }
  }
  return { priorWeights, wordWeights };
}
