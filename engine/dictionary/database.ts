import { toHiragana } from '../text/kana';
import { decodeForms, decodeList, decodeSenses, decodeWeights, type EntryRecord } from './records';
import type { KanjiDetails, SqlQuery } from './types';

/** Folds the differences that a search ignores: width, case, and katakana against hiragana. */
export function toSearchKey(text: string): string {
  return toHiragana(text.normalize('NFKC')).toLowerCase();
}

function formatPlaceholders(parameters: readonly string[]): string {
  return parameters.map(() => '?').join(',');
}

/** Returns the entries whose spelling or reading is one of `words`, with their weights for `features`. */
export async function findRecords(
  sql: SqlQuery,
  words: readonly string[],
  features: readonly string[] = [],
): Promise<Map<string, EntryRecord[]>> {
  const keys = words.map(toSearchKey);
  const rows = await sql(
    `SELECT search_key, id, forms, senses, kana_weights FROM entry_keys JOIN entries ON id = entry_id
     WHERE search_key IN (${formatPlaceholders(keys)})`,
    keys,
  );
  return new Map(
    words.map((word, index) => [
      word,
      rows
        .filter(row => row.search_key === keys[index])
        .map(row => ({
          id: row.id as number,
          forms: decodeForms(row.forms as string),
          senses: decodeSenses(row.senses as string, features),
          kanaWeights: decodeWeights(row.kana_weights as string, features),
        })),
    ]),
  );
}

/** Returns the distinct kanji of `text`, in text order. */
export async function findKanji(sql: SqlQuery, text: string): Promise<KanjiDetails[]> {
  const characters = [...new Set(text)];
  const rows = await sql(
    `SELECT * FROM kanji WHERE literal IN (${formatPlaceholders(characters)})`,
    characters,
  );
  return rows
    .map(row => ({
      literal: row.literal as string,
      grade: row.grade as number,
      jlptLevel: row.jlpt_level as number | null,
      readings: decodeList(row.readings as string),
      meanings: decodeList(row.meanings as string),
    }))
    .sort((left, right) => text.indexOf(left.literal) - text.indexOf(right.literal));
}
