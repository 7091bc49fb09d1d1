import { encodeWeights, type EntryRecord } from '../../../engine/dictionary/records';
import { groupBy } from '../../../engine/groupBy';
import type { Occurrence } from './collectOccurrences';
import { fitWeights } from './fitWeights';

/** An entry whose labelled share is below this was labelled selectively, mostly for its rarer senses. */
const SELECTIVE_LABEL_SHARE = 0.06;
/** Bounds on the importance of one unlabelled occurrence, and of all of them relative to the labelled ones. */
const MAX_UNLABELLED_IMPORTANCE = 0.1;
const MAX_UNLABELLED_RATIO = 1;
const LABELLED_KANA_FACTOR = 5;
const FREQUENCY_WEIGHT = 0.5;
const HOMOPHONE_FEATURE_PATTERN = /^(-1|object):/;

function countOccurrences(occurrences: readonly Occurrence[]): number {
  return occurrences.reduce((sum, { count }) => sum + count, 0);
}

function formatRows(record: EntryRecord, senseIndex: number, weights: Map<string, number>): string[] {
  const [{ spelling, reading }] = record.forms;
  const rounded = [...weights]
    .sort(([, left], [, right]) => right - left)
    .map(([feature, weight]) => [feature, Number(weight.toFixed(1))] as const);
  const fields = [
    spelling,
    reading,
    record.senses[senseIndex].glosses.join('/'),
    encodeWeights(new Map(rounded)),
  ];
  return weights.size > 0 ? [fields.join('\t')] : [];
}

/** Unlabelled occurrences count weakly for the default sense, which offsets selective labelling. */
function trainSenses(record: EntryRecord, occurrences: Occurrence[]): string[] {
  const labelledCount = countOccurrences(occurrences.filter(({ senseIndex }) => senseIndex !== null));
  const totalCount = countOccurrences(occurrences);
  const unlabelledImportance =
    labelledCount < SELECTIVE_LABEL_SHARE * totalCount
      ? Math.min(
          MAX_UNLABELLED_IMPORTANCE,
          (MAX_UNLABELLED_RATIO * labelledCount) / (totalCount - labelledCount),
        )
      : 0;
  const examples = occurrences
    .map(({ features, priorScores, senseIndex, count }) => {
      const [defaultIndex] = priorScores.keys();
      const importance = senseIndex === null ? count * unlabelledImportance : count;
      return { features, priorScores, defaultIndex, label: senseIndex ?? defaultIndex, importance };
    })
    .filter(({ importance }) => importance > 0);
  // Senses that the corpus never uses are left out, so that their prior scores can still win.
  const usedIndexes = new Set(examples.flatMap(({ label, defaultIndex }) => [label, defaultIndex]));
  const weightsByIndex = fitWeights(
    examples.map(example => ({
      ...example,
      priorScores: new Map([...example.priorScores].filter(([index]) => usedIndexes.has(index))),
    })),
  );
  return [...weightsByIndex].flatMap(([senseIndex, weights]) => formatRows(record, senseIndex, weights));
}

/** Learns each homophone's frequency and, for verbs, its typical objects: 駅に着く teaches 駅につく. */
function trainHomophones(occurrences: Occurrence[]): string[] {
  const counts = new Map(
    [...groupBy(occurrences, ({ record }) => record)].map(([record, group]) => [
      record,
      countOccurrences(group),
    ]),
  );
  const priorScores = new Map(
    [...counts].map(([record, count]) => [record, FREQUENCY_WEIGHT * Math.log(count + 1)]),
  );
  const weightsByRecord = fitWeights(
    occurrences
      .filter(({ pos }) => pos === 'verb' || pos === 'iAdjective')
      .map(({ record, features, count }) => ({
        features: features.filter(feature => HOMOPHONE_FEATURE_PATTERN.test(feature)),
        priorScores,
        label: record,
        importance: count,
      })),
  );
  return [...priorScores].flatMap(([record, bias]) =>
    formatRows(record, 0, new Map([['bias', bias], ...(weightsByRecord.get(record) ?? [])])),
  );
}

export function trainSenseRows(occurrences: Occurrence[]): string[] {
  return [...groupBy(occurrences, ({ record }) => record)].flatMap(([record, group]) =>
    trainSenses(record, group),
  );
}

export function trainKanaRows(occurrences: Occurrence[], records: readonly EntryRecord[]): string[] {
  const formsByReading = groupBy(
    records.flatMap(record =>
      record.forms
        .filter(form => form.usage === 'common' || record.senses[0].tags.includes('uk'))
        .map(form => ({ form, record })),
    ),
    ({ form }) => form.reading,
  );
  const hasHomophone = (record: EntryRecord): boolean =>
    formsByReading.get(record.forms[0].reading)?.some(other => other.record !== record) ?? false;
  // The entry of an unlabelled kana word is only the dictionary's own guess, so it teaches nothing.
  const certainOccurrences = occurrences
    .filter(
      ({ record, isWrittenInKanji, senseIndex }) =>
        hasHomophone(record) && (isWrittenInKanji || senseIndex !== null),
    )
    .map(occurrence =>
      occurrence.isWrittenInKanji
        ? occurrence
        : { ...occurrence, count: occurrence.count * LABELLED_KANA_FACTOR },
    );
  return [...groupBy(certainOccurrences, ({ record }) => record.forms[0].reading).values()].flatMap(
    trainHomophones,
  );
}
