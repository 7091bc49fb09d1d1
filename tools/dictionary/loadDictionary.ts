import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createDictionary } from '../../engine/dictionary/createDictionary';
import type { Dictionary, SqlQuery } from '../../engine/dictionary/types';
import { DICTIONARY_PATH } from '../paths';
import { createSqlJsQuery } from './createSqlJsQuery';

export async function openDatabase(bytes: Uint8Array = readFileSync(DICTIONARY_PATH)): Promise<SqlQuery> {
  const { Database } = await initSqlJs();
  return createSqlJsQuery(new Database(bytes));
}

/** Opens the built dictionary for Node tools and tests. */
export async function loadDictionary(): Promise<Dictionary> {
  return createDictionary(await openDatabase());
}
