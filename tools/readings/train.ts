import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createAnalyzer } from '../../engine/analyzer/createAnalyzer';
import { readLexicon } from '../../engine/analyzer/lexiconFormat';
import { exitWithUsageError } from '../commandLine';
import { createLexiconCompiler } from '../lexicon/compileLexicon';
import { groupBy } from '../../engine/groupBy';
import { type ContextModel, type Weights, writeContextModel, writeCostWeights } from '../lexicon/modelFiles';
import { buildVocabulary } from '../lexicon/vocabulary';
import { printTable } from '../printTable';
import { collectExamples } from './collectExamples';
import { readCues } from './cues';
import { findMisreadSpans, formatErrorRate } from './scoreReadings';
import { trainContextModel } from './trainContextModel';
import { trainCosts } from './trainCosts';
import { listEdictPhrases, readCorpus, readOwnSentences, type TrainingSentence } from './trainingData';

const CORPUS_NAMES = ['jsut', 'rohan', 'wiki'];
const EMPTY_MODEL: ContextModel = { priorWeights: new Map(), wordWeights: new Map() };
const FOLD_COUNT = 3;
/** Consecutive sentences stay in one fold, because those of one article share its rare words. */
const FOLD_BLOCK_LENGTH = 10;

const { values: options, positionals } = parseArgs({
  options: { 'cross-validate': { type: 'boolean' } },
  allowPositionals: true,
});
const dataDirectory = resolve(
  positionals[0] ?? exitWithUsageError('Usage: npm run train:readings -- DIRECTORY [--cross-validate]'),
);
const allSentences = [
  ...CORPUS_NAMES.flatMap(name => readCorpus(dataDirectory, name)),
  ...readOwnSentences(),
];
const vocabulary = buildVocabulary();
const compile = createLexiconCompiler(vocabulary);
const untrainedLexicon = readLexicon(compile(new Map(), EMPTY_MODEL).buffer);
const phraseExamples = collectExamples(listEdictPhrases(vocabulary.edict), vocabulary, untrainedLexicon);

function trainModels(sentences: TrainingSentence[]): [costWeights: Weights<string>, ContextModel] {
  const costWeights = trainCosts(sentences, vocabulary, untrainedLexicon);
  const examples = collectExamples(
    sentences,
    vocabulary,
    readLexicon(compile(costWeights, EMPTY_MODEL).buffer),
  );
  return [costWeights, trainContextModel([...examples, ...phraseExamples], readCues())];
}

/** Prints each held-out error, then the error rate of each source. */
function crossValidate(): void {
  const errorCounts = new Map<string, number>();
  for (let fold = 0; fold < FOLD_COUNT; fold++) {
    const isHeldOut = (index: number): boolean => Math.floor(index / FOLD_BLOCK_LENGTH) % FOLD_COUNT === fold;
    const analyzer = createAnalyzer(
      compile(...trainModels(allSentences.filter((_, index) => !isHeldOut(index)))).buffer,
    );
    for (const { text, gold, source } of allSentences.filter((_, index) => isHeldOut(index))) {
      const ruby = analyzer.analyze(text).flatMap(token => token.ruby);
      for (const { start, end, readings } of findMisreadSpans(text, gold, ruby)) {
        const predicted = ruby.filter(span => span.start < end && start < span.end).map(span => span.reading);
        console.log([source, text.slice(start, end), readings[0], predicted.join('+'), text].join('\t'));
        errorCounts.set(source, (errorCounts.get(source) ?? 0) + 1);
      }
    }
  }
  const rows = [...groupBy(allSentences, sentence => sentence.source)].map(([source, sentences]) => [
    source,
    formatErrorRate(errorCounts.get(source) ?? 0, sentences.flatMap(sentence => sentence.gold).length),
  ]);
  printTable(`Readings: ${FOLD_COUNT}-fold cross-validation`, ['Source', 'Misread spans'], rows);
}

if (options['cross-validate']) {
  crossValidate();
} else {
  const [costWeights, model] = trainModels(allSentences);
  writeCostWeights(costWeights);
  writeContextModel(model);
}
