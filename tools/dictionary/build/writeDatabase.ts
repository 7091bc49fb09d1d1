import initSqlJs from 'sql.js';
import { toSearchKey } from '../../../engine/dictionary/database';
import {
  encodeForms,
  encodeSenses,
  encodeWeights,
  type EntryRecord,
  LIST_SEPARATOR,
} from '../../../engine/dictionary/records';
import type { KanjiEntry } from '../../edrdg/kanjidic';

const SCHEMA = `
  CREATE TABLE entries (id INTEGER PRIMARY KEY, forms TEXT NOT NULL, senses TEXT NOT NULL, kana_weights TEXT NOT NULL);
  CREATE TABLE entry_keys (search_key TEXT, entry_id INTEGER, PRIMARY KEY (search_key, entry_id)) WITHOUT ROWID;
  CREATE TABLE kanji (
    literal TEXT PRIMARY KEY, grade INTEGER NOT NULL, jlpt_level INTEGER, readings TEXT NOT NULL, meanings TEXT NOT NULL
  ) WITHOUT ROWID;`;

const MAX_RARE_NOUN_READING_LENGTH = 5;

/** Long, rare nouns are not written in kana, so leaving their readings out shrinks the index. */
function listSearchKeys({ forms, senses }: EntryRecord): Set<string> {
  const isRareNoun =
    forms[0].usage !== 'common' && senses.every(sense => sense.pos[0] === 'n' && !sense.tags.includes('uk'));
  const readings = forms
    .map(form => form.reading)
    .filter(reading => !isRareNoun || reading.length <= MAX_RARE_NOUN_READING_LENGTH);
  return new Set([...forms.map(form => form.spelling), ...readings].map(toSearchKey));
}

/** Returns the bytes of the SQLite file. */
export async function writeDatabase(
  records: readonly EntryRecord[],
  kanji: readonly KanjiEntry[],
): Promise<Uint8Array> {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(`${SCHEMA} BEGIN;`);
  const insertEntry = database.prepare('INSERT INTO entries VALUES (?, ?, ?, ?)');
  const insertKey = database.prepare('INSERT INTO entry_keys VALUES (?, ?)');
  const insertKanji = database.prepare('INSERT INTO kanji VALUES (?, ?, ?, ?, ?)');
  for (const record of records) {
    insertEntry.run([
      record.id,
      encodeForms(record.forms),
      encodeSenses(record.senses),
      encodeWeights(record.kanaWeights),
    ]);
    listSearchKeys(record).forEach(key => insertKey.run([key, record.id]));
  }
  for (const { literal, grade, jlptLevel, onReadings, kunReadings, meanings } of kanji) {
    const readings = new Set([...onReadings, ...kunReadings].map(reading => reading.replaceAll('-', '')));
    insertKanji.run([
      literal,
      grade,
      jlptLevel,
      [...readings].join(LIST_SEPARATOR),
      meanings.join(LIST_SEPARATOR),
    ]);
  }
  database.run('COMMIT; VACUUM;');
  const bytes = database.export();
  database.close();
  return bytes;
}
