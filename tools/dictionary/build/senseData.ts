import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { EntryRecord, SenseRecord } from '../../../engine/dictionary/records';
import { groupBy } from '../../../engine/groupBy';
import { DATA_DIRECTORY } from '../../paths';
import { computeGlossSimilarity, SAME_SENSE_SIMILARITY } from './glossSimilarity';

export const SENSES_DIRECTORY = join(DATA_DIRECTORY, 'senses');

const MENU_WEIGHTS = 'menu=6';
/** EDICT tags only some foods as such. */
const FOOD_GLOSS_PATTERN =
  /\b(fish|mackerel|tuna|salmon|bream|eel|squid|octopus|shrimp|crab|oyster|clam|roe|amberjack|yellowtail|urchin|meat|beef|pork|chicken|tofu|soba|udon|noodles|sushi|soup|sauce|broth|fried|grilled|cake|beer|tea|alcohol|vegetable|eggplant|mushroom)\b/;

function isFoodSense({ pos, tags, glosses }: SenseRecord): boolean {
  return (
    pos.includes('n') &&
    !tags.includes('arch') &&
    (tags.includes('food') || glosses.some(gloss => FOOD_GLOSS_PATTERN.test(gloss)))
  );
}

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
  for (const [, features, weight] of encodedWeights.matchAll(/(\S+)=(\S+)/g)) {
    const kind = features.slice(0, features.indexOf(':') + 1);
    for (const value of features.slice(kind.length).split('|')) {
      weights.set(kind + value, Number((Number(weight) + (weights.get(kind + value) ?? 0)).toFixed(1)));
    }
  }
}

/** Calls `apply` for each sense that a row of `fileName` names, and reports the rows that name none. */
function applyTable(
  records: readonly EntryRecord[],
  fileName: string,
  apply: (record: EntryRecord, sense: SenseRecord, encodedWeights: string) => void,
): void {
  const unmatchedRows = new Set(readSenseTable(fileName));
  const rowsBySpelling = groupBy(unmatchedRows, ([spelling]) => spelling);
  for (const record of records) {
    for (const form of record.forms) {
      for (const row of rowsBySpelling.get(form.spelling) ?? []) {
        const [, reading, glossKey, encodedWeights] = row;
        const sense = reading === form.reading ? findSense(record.senses, glossKey) : undefined;
        if (sense) {
          apply(record, sense, encodedWeights);
          unmatchedRows.delete(row);
        }
      }
    }
  }
  for (const [spelling, reading, glossKey] of unmatchedRows) {
    console.error(`${fileName}: EDICT has no sense "${glossKey}" for ${spelling} [${reading}]; row ignored`);
  }
}

export function applyCues(records: readonly EntryRecord[]): void {
  for (const record of records) {
    const foodSense = record.senses.find(isFoodSense);
    if (foodSense) {
      addWeights(foodSense.weights, MENU_WEIGHTS);
      addWeights(record.kanaWeights, MENU_WEIGHTS);
    }
  }
  applyTable(records, 'cues.tsv', (record, sense, encodedWeights) => {
    // A typical neighbour also tells the entry from its homophones, and `kana` does nothing else.
    addWeights(record.kanaWeights, encodedWeights.match(/(near:|object:|menu=|kana=)\S+/g)?.join(' ') ?? '');
    addWeights(sense.weights, encodedWeights.replace(/kana=\S+/, ''));
  });
}

export function applyLearnedWeights(records: readonly EntryRecord[]): void {
  applyTable(records, 'weights.tsv', (_, sense, encodedWeights) => addWeights(sense.weights, encodedWeights));
  applyTable(records, 'kana-weights.tsv', (record, _, encodedWeights) =>
    addWeights(record.kanaWeights, encodedWeights),
  );
}
