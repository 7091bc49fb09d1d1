import { listContextFeatures } from '../../../engine/dictionary/contextFeatures';
import { createDictionary } from '../../../engine/dictionary/createDictionary';
import { createWordQuery } from '../../../engine/dictionary/createWordQuery';
import { type RankedEntry, rankEntries } from '../../../engine/dictionary/rankEntries';
import type { EntryRecord } from '../../../engine/dictionary/records';
import type { SqlQuery, WordQuery } from '../../../engine/dictionary/types';
import { containsKanji } from '../../../engine/text/script';
import type { PartOfSpeech } from '../../../engine/token';
import { groupBy } from '../../../engine/groupBy';
import { loadAnalyzer } from '../../lexicon/loadAnalyzer';
import { findSense, readSenseTable } from '../build/senseData';
import { findQueryForRange } from '../findQueryForRange';
import type { LabelledWord } from '../labelledWord';

/** One use of an entry in the corpus. */
export interface Occurrence {
  record: EntryRecord;
  pos: PartOfSpeech;
  isWrittenInKanji: boolean;
  features: string[];
  /** By sense index, best first. */
  priorScores: Map<number, number>;
  /** Null when the corpus does not label this occurrence. */
  senseIndex: number | null;
  /** How many occurrences this one stands for after sampling. */
  count: number;
}

const MAX_LABELLED_SAMPLE_SIZE = 800;
const MAX_UNLABELLED_SAMPLE_SIZE = 150;

function sampleGroups<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  maxSize: number,
): { item: Item; count: number }[] {
  return [...groupBy(items, getKey).values()].flatMap(group => {
    const count = Math.ceil(group.length / maxSize);
    return group.filter((_, index) => index % count === 0).map(item => ({ item, count }));
  });
}

/** Looks up the labelled `words`, and the other words of their sentences, in a dictionary without learned weights. */
export async function collectOccurrences(
  words: LabelledWord[],
  records: readonly EntryRecord[],
  sql: SqlQuery,
): Promise<Occurrence[]> {
  const analyzer = loadAnalyzer();
  const dictionary = createDictionary(sql);
  const recordsById = new Map(records.map(record => [record.id, record]));
  const occurrences: Occurrence[] = [];

  function addOccurrence(
    query: WordQuery,
    entry: RankedEntry,
    senseIndex: number | null,
    count: number,
  ): void {
    occurrences.push({
      record: recordsById.get(entry.record.id)!,
      pos: query.pos,
      isWrittenInKanji: containsKanji(query.lemma),
      features: listContextFeatures(query).filter(feature => !/[\s=|]/.test(feature)),
      priorScores: new Map(entry.senses.map(({ index, score }) => [index, score])),
      senseIndex,
      count,
    });
  }

  const exclusions = readSenseTable('excluded-labels.tsv').map(row => row.join(' '));
  const formatLabel = ({ headword, reading, glosses }: LabelledWord): string =>
    `${headword} ${reading} ${glosses.join('/')}`;
  for (const { item: word, count } of sampleGroups(words, formatLabel, MAX_LABELLED_SAMPLE_SIZE)) {
    const query = await findQueryForRange(analyzer, dictionary, word.text, word);
    const entries = query ? await rankEntries(sql, query) : [];
    const glossKey = word.glosses.join('/');
    const matchingEntries = entries.filter(({ record }) => findSense(record.senses, glossKey));
    const entry =
      matchingEntries.find(({ record }) => record.forms.some(form => form.spelling === word.headword)) ??
      matchingEntries[0];
    if (query && entry) {
      const { senses } = entry.record;
      const isExcluded = exclusions.some(exclusion => formatLabel(word).startsWith(exclusion));
      addOccurrence(
        query,
        entry,
        isExcluded ? entry.senses[0].index : senses.indexOf(findSense(senses, glossKey)!),
        count,
      );
    }
  }

  const unlabelledTokens = [...groupBy(words, word => word.text)].flatMap(([text, labels]) => {
    const tokens = analyzer.analyze(text);
    return tokens
      .filter(
        token =>
          token.pos !== 'symbol' && !labels.some(({ start, end }) => start < token.end && token.start < end),
      )
      .map(token => ({ token, tokens }));
  });
  for (const { item, count } of sampleGroups(
    unlabelledTokens,
    ({ token }) => token.lemma,
    MAX_UNLABELLED_SAMPLE_SIZE,
  )) {
    const query = createWordQuery(item.tokens, item.token.index);
    const [entry] = await rankEntries(sql, query);
    if (entry) {
      addOccurrence(query, entry, null, count);
    }
  }
  return occurrences;
}
