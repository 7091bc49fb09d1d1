import { join } from 'node:path';
import { computeGlossSimilarity, SAME_SENSE_SIMILARITY } from '../../dictionary/build/glossSimilarity';
import type { LabelledWord } from '../../dictionary/labelledWord';
import { readJsonLines } from '../../jsonLines';
import { groupBy } from '../../../engine/groupBy';
import { createPredictor } from '../../predict/tasks/senses';
import { formatPercentage, printTable } from '../../printTable';

function getEntryKey({ headword, reading }: LabelledWord): string {
  return `${headword} ${reading}`;
}

function findMostFrequentSense(words: LabelledWord[] = []): number {
  const [largestGroup] = [...groupBy(words, word => word.senseNumber).values()].sort(
    (left, right) => right.length - left.length,
  );
  return largestGroup?.[0].senseNumber ?? 1;
}

export async function printReport(dataDirectory: string): Promise<void> {
  const words = readJsonLines<LabelledWord>(join(dataDirectory, 'senses', 'dev.jsonl'));
  const trainingWords = groupBy(
    readJsonLines<LabelledWord>(join(dataDirectory, 'senses', 'train.jsonl.gz')),
    getEntryKey,
  );
  const predict = await createPredictor();
  const predictions = await Promise.all(
    words.map(({ id, text, start, end }) => predict({ id, text, start, end })),
  );
  const methods: Record<string, (word: LabelledWord, index: number) => boolean> = {
    'Dictionary order, given the right entry': word => word.senseNumber === 1,
    'Most frequent sense, given the right entry': word =>
      word.senseNumber === findMostFrequentSense(trainingWords.get(getEntryKey(word))),
    'Soegana, choosing the entry too': (word, index) =>
      computeGlossSimilarity(word.glosses, predictions[index].glosses) > SAME_SENSE_SIMILARITY,
  };
  printTable(
    `Senses: right top sense of ${words.length.toLocaleString('en')} words`,
    ['Method', 'Right'],
    Object.entries(methods).map(([name, isRight]) => [
      name,
      formatPercentage(words.filter(isRight).length / words.length, 1),
    ]),
  );
}
