import { containsKanji } from '../text/script';
import { findRecords, toSearchKey } from './database';
import { lookUpWord } from './lookUpWord';
import { splitQuantity } from './quantity';
import type { EntryRecord } from './records';
import type { Neighbour, SqlQuery, WordMatch, WordQuery } from './types';

interface Segment {
  offset: number;
  text: string;
  reading: string;
}

/** The number of substrings to look up is quadratic in the length of the word. */
const MAX_WORD_LENGTH = 20;
const MIN_KANA_PART_LENGTH = 3;
const UNCOMMON_COST = 0.4;
const OTHER_READING_COST = 0.6;

/** Compounding voices a part's first sound (ほん → ぼん, ぽん), so readings are compared unvoiced. */
function removeVoicing(reading: string): string {
  return toSearchKey(reading)
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '');
}

/** Returns the reading of `text` that best fits `wordReading`, or undefined if it is not a word. */
function selectReading(
  text: string,
  records: readonly EntryRecord[],
  wordReading: string,
): { reading: string; cost: number } | undefined {
  return records
    .flatMap(record => record.forms)
    .filter(form => form.spelling.normalize('NFKC') === text || form.reading === text)
    .map(form => ({
      reading: toSearchKey(form.reading),
      cost:
        1 +
        (form.usage === 'common' ? 0 : UNCOMMON_COST) +
        (removeVoicing(wordReading).includes(removeVoicing(form.reading)) ? 0 : OTHER_READING_COST),
    }))
    .sort((left, right) => left.cost - right.cost || right.reading.length - left.reading.length)[0];
}

/** Returns the cheapest split of `word` into dictionary words, or no segments if there is none. */
async function segmentWord(sql: SqlQuery, word: string, wordReading: string): Promise<Segment[]> {
  const substrings: Omit<Segment, 'reading'>[] = [];
  for (let offset = 0; offset < word.length; offset++) {
    for (let end = offset + 1; end <= word.length; end++) {
      const text = word.slice(offset, end);
      if (text === word || text.length >= MIN_KANA_PART_LENGTH || containsKanji(text)) {
        substrings.push({ offset, text });
      }
    }
  }
  const records = await findRecords(
    sql,
    substrings.map(({ text }) => text),
  );
  const bestByEnd = new Map([[0, { cost: 0, segments: [] as Segment[] }]]);
  for (const { offset, text } of substrings) {
    const prefix = bestByEnd.get(offset);
    const choice = selectReading(text, records.get(text) ?? [], wordReading);
    const end = offset + text.length;
    if (prefix && choice && prefix.cost + choice.cost <= (bestByEnd.get(end)?.cost ?? Infinity)) {
      const segments = [...prefix.segments, { offset, text, reading: choice.reading }];
      bestByEnd.set(end, { cost: prefix.cost + choice.cost, segments });
    }
  }
  return bestByEnd.get(word.length)?.segments ?? [];
}

/** Looks up the components of a word that starts at offset `start`, without its leading number. */
export async function findParts(sql: SqlQuery, word: WordQuery, start: number): Promise<WordMatch[]> {
  const compound = word.pos === 'verb' ? word.lemma.replace(/する$/, '') : word.lemma;
  const { unit } = splitQuantity(compound);
  const digits = compound.slice(0, compound.length - unit.length);
  const segments = unit.length <= MAX_WORD_LENGTH ? await segmentWord(sql, unit, word.lemmaReading) : [];
  const words = segments.map(({ text }, index): Neighbour => {
    const isSuffix = index === 0 ? digits !== '' : text.length === 1 && index === segments.length - 1;
    return { lemma: text, normalizedSurface: text, pos: isSuffix ? 'suffix' : 'noun' };
  });
  const number: Neighbour[] =
    digits === '' ? [] : [{ lemma: digits, normalizedSurface: digits, pos: 'number' }];
  return Promise.all(
    segments.map(async ({ offset, text, reading }, index) => {
      const neighbours = {
        before: [...words.slice(0, index).reverse(), ...number, ...word.neighbours.before],
        after: [...words.slice(index + 1), ...word.neighbours.after],
      };
      const query = { ...words[index], lemmaReading: reading, neighbours };
      const { entries } = await lookUpWord(sql, query);
      const partStart = start + digits.length + offset;
      return { start: partStart, end: partStart + text.length, query, entry: entries[0] };
    }),
  );
}
