import { type CostAdjuster, createPathFinder, mapPath } from '../../engine/analyzer/lattice';
import type { Lexicon } from '../../engine/analyzer/lexiconFormat';
import { createMorphemeDecoder, type Morpheme } from '../../engine/analyzer/morpheme';
import { guessReadings } from '../../engine/readings/guessReadings';
import { mergeNumbers } from '../../engine/readings/mergeNumbers';
import { isCurated } from '../lexicon/ipadic';
import { listCostFeatures, sumWeights, type Weights } from '../lexicon/modelFiles';
import type { Vocabulary } from '../lexicon/vocabulary';
import { judgeRuby } from './matchGold';
import { shuffleItems } from './shuffle';
import type { TrainingSentence } from './trainingData';

const EPOCH_COUNT = 3;
const WRONG_READING_COST = 30_000;
/** A right path that is dearer than this is more often a labelling error than a lexicon fault. */
const MAX_COST_GAP = 5000;
/** A word that gets much cheaper starts to break up words that training never saw. */
const MAX_DISCOUNT = 1500;
const MARGIN = 700;
const MAX_WORD_STEP = 1500;
/** The feature that a whole class of words shares moves far more slowly than that of one word. */
const CLASS_STEP = 20;
/** Short and frequent words move less, because changing them affects many other sentences. */
const FREQUENCY_DAMPING = 0.1;
const STEP_SCALE_BY_LENGTH: Record<number, number> = { 1: 0.05, 2: 0.55 };

interface Change {
  entry: number;
  sign: number;
  /** The share of a full step that the cost of the entry takes. */
  stepScale: number;
}

/**
 * Learns cost adjustments with a passive-aggressive perceptron. A path counts as right if each of its
 * words has a candidate that fits the labels, since choosing among candidates is the context model's job.
 */
export function trainCosts(
  sentences: TrainingSentence[],
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Weights<string> {
  const findBestPath = createPathFinder(lexicon);
  const { decodeMorpheme } = createMorphemeDecoder(lexicon);
  const featuresByEntry = new Array<string[] | undefined>(vocabulary.entryRows.length);
  const getFeatures = (entry: number): string[] =>
    (featuresByEntry[entry] ??= listCostFeatures(vocabulary.entryRows[entry]));
  const weights: Weights<string> = new Map();
  const getLearnedCost = (entry: number): number => sumWeights(weights, getFeatures(entry));
  const useCounts = new Int32Array(vocabulary.entryRows.length);
  sentences.forEach(({ text }) => mapPath(findBestPath(text), entry => useCounts[entry]++));

  function isWrong(sentence: TrainingSentence, morpheme: Morpheme): boolean {
    guessReadings(lexicon, sentence.text, [morpheme]);
    return (
      judgeRuby(sentence, morpheme.ruby, 0) === 'wrong' &&
      vocabulary.candidates[morpheme.entry].every(
        ({ ruby }) => judgeRuby(sentence, ruby, morpheme.start) === 'wrong',
      )
    );
  }

  /** Returns the kanji words of `path` that `otherPath` lacks. */
  function listChanges(path: Morpheme[], otherPath: Morpheme[], sign: number): Change[] {
    return path
      .filter(
        ({ entry, start, ruby }) =>
          ruby.length > 0 && !otherPath.some(other => other.entry === entry && other.start === start),
      )
      .map(({ entry, start, end }) => ({
        entry,
        sign,
        stepScale: (STEP_SCALE_BY_LENGTH[end - start] ?? 1) / (1 + FREQUENCY_DAMPING * useCounts[entry]),
      }));
  }

  function updateWeights(predicted: Morpheme[], expected: Morpheme[], costGap: number): void {
    const changes = [...listChanges(predicted, expected, 1), ...listChanges(expected, predicted, -1)];
    const totalStepScale = changes.reduce((sum, change) => sum + change.stepScale, 0);
    const wordStep = Math.min(MAX_WORD_STEP, (costGap + MARGIN) / totalStepScale);
    for (const { entry, sign, stepScale } of changes) {
      const [wordFeature, ...classFeatures] = getFeatures(entry);
      classFeatures.forEach(feature => weights.set(feature, (weights.get(feature) ?? 0) + sign * CLASS_STEP));
      const weight = (weights.get(wordFeature) ?? 0) + sign * Math.round(wordStep * stepScale);
      weights.set(wordFeature, Math.max(-MAX_DISCOUNT, weight));
    }
  }

  function trainOnSentence(sentence: TrainingSentence): void {
    const { text } = sentence;
    const countErrors = (path: Morpheme[]): number =>
      mergeNumbers(text, path).filter(morpheme => isWrong(sentence, { ...morpheme })).length;
    const predictedEnd = findBestPath(text, getLearnedCost);
    const predicted = mapPath(predictedEnd, decodeMorpheme);
    const contradictsListedWord = predicted.some(
      morpheme => isCurated(vocabulary.entryRows[morpheme.entry]) && isWrong(sentence, morpheme),
    );
    if (countErrors(predicted) === 0 || contradictsListedWord) {
      return;
    }
    const numbers = mergeNumbers(text, predicted).filter(
      morpheme => morpheme.reading !== null && !isWrong(sentence, morpheme),
    );
    const getPenalty: CostAdjuster = (entry, start, end) => {
      const isReadByRule = numbers.some(number => number.start <= start && end <= number.end);
      const morpheme = decodeMorpheme(entry, start, end);
      // Some candidate of a lone kanji nearly always fits, which would reward splitting every word.
      const isNewKanji =
        end - start === 1 && !predicted.some(other => other.start === start && other.end === end);
      const isRejected = isNewKanji && judgeRuby(sentence, morpheme.ruby, 0) === 'wrong';
      return !isReadByRule && (isRejected || isWrong(sentence, morpheme))
        ? WRONG_READING_COST * (end - start)
        : 0;
    };
    const expectedEnd = findBestPath(
      text,
      (entry, start, end) => getLearnedCost(entry) + getPenalty(entry, start, end),
    );
    const expected = mapPath(expectedEnd, decodeMorpheme);
    const costGap = expectedEnd.pathCost - predictedEnd.pathCost;
    if (costGap < MAX_COST_GAP && countErrors(expected) === 0) {
      updateWeights(predicted, expected, costGap);
    }
  }

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    shuffleItems(sentences, epoch).forEach(trainOnSentence);
  }
  return new Map([...weights].filter(([, weight]) => weight !== 0));
}
