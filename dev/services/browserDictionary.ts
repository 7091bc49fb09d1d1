import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createDictionary } from '../../engine/dictionary/createDictionary';
import { createLazyQuery } from '../../engine/dictionary/createLazyQuery';
import type { Dictionary, SqlQuery } from '../../engine/dictionary/types';
import dictionaryUrl from '../../generated/assets/dictionary.sqlite?url';
import { createSqlJsQuery } from '../../tools/dictionary/createSqlJsQuery';
import { fetchBuffer } from './fetchBuffer';

async function openDatabase(): Promise<SqlQuery> {
  // sql.js caches a failed initialization, so it starts only once its binary has arrived.
  const [{ default: initSqlJs }, wasmBinary, bytes] = await Promise.all([
    import('sql.js'),
    fetchBuffer(wasmUrl),
    fetchBuffer(dictionaryUrl),
  ]);
  const { Database } = await initSqlJs({ wasmBinary });
  return createSqlJsQuery(new Database(new Uint8Array(bytes)));
}

export function createBrowserDictionary(): Dictionary {
  return createDictionary(createLazyQuery(openDatabase));
}
