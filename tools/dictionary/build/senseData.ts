import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeWeights, type EntryRecord, type SenseRecord } from '../../../engine/dictionary/records';
import { groupBy } from '../../lexicon/groupBy';
import { DATA_DIRECTORY } from '../../paths';
import { computeGlossSimilarity, SAME_SENSE_SIMILARITY } from './glossSimilarity';

export const SENSES_DIRECTORY = join(DATA_DIRECTORY, 'senses');

export function readSenseTable(fileName: string): string[][] {
  return readFileSync(join(SENSES_DIRECTORY, fileName), 'utf8')
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split('\t'));
}

/**
 * Finds the sense whose glosses, joined by `/`, start with `glossKey`, or else the most similar one.
 * Sense numbers are never keys, because they shift between EDICT releases.
 */
export function findSense(senses: readonly SenseRecord[], glossKey: string): SenseRecord | undefined {
  const similarities = senses.map(sense => computeGlossSimilarity(sense.glosses, glossKey.split('/')));
  const bestSimilarity = Math.max(...similarities);
  return (
    senses.find(sense => sense.glosses.join('/') === glossKey) ??
    senses.find(sense => sense.glosses.join('/').startsWith(glossKey)) ??
    (bestSimilarity > SAME_SENSE_SIMILARITY ? senses[similarities.indexOf(bestSimilarity)] : undefined)
  );
}

/** In `encodedWeights`, `-2:壁|絵=3` stands for `-2:壁=3 -2:絵=3`. */
function addWeights(weights: Map<string, number>, encodedWeights: string): void {
  for (const [features, weight] of decodeWeights(encodedWeights)) {
    const kind = features.slice(0, features.indexOf(':') + 1);
    for (const value of features.slice(kind.length).split('|')) {
      weights.set(kind + value, Number((weight + (weights.get(kind + value) ?? 0)).toFixed(1)));
    }
  }
}

/** Adds the tables in data/senses to `records`, and returns the rows that match no entry. */
export function applySenseData(records: readonly EntryRecord[]): string[][] {
  const formsByWord = groupBy(
    records.flatMap(record => record.forms.map(form => ({ record, form }))),
    ({ form }) => `${form.spelling} ${form.reading}`,
  );
  const unmatchedRows: string[][] = [];

  function applyTable(
    fileName: string,
    apply: (record: EntryRecord, sense: SenseRecord, encodedWeights: string) => void,
  ): void {
    for (const row of readSenseTable(fileName)) {
      const [spelling, reading, glossKey, encodedWeights] = row;
      const matches = (formsByWord.get(`${spelling} ${reading}`) ?? []).flatMap(({ record }) => {
        const sense = findSense(record.senses, glossKey);
        return sense ? [{ record, sense }] : [];
      });
      matches.forEach(({ record, sense }) => apply(record, sense, encodedWeights));
      if (matches.length === 0) {
        unmatchedRows.push(row);
      }
    }
  }

  applyTable('weights.tsv', (_, sense, weights) => addWeights(sense.weights, weights));
  applyTable('kana-weights.tsv', (record, _, weights) => addWeights(record.kanaWeights, weights));
  applyTable('cues.tsv', (record, sense, weights) => {
    addWeights(sense.weights, weights);
    // A typical neighbour also tells the entry from its homophones; a grammatical cue does not.
    addWeights(record.kanaWeights, weights.match(/(near|object):\S+/g)?.join(' ') ?? '');
  });
  return unmatchedRows;
}
