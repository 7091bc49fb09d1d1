import type { DB } from '@op-engineering/op-sqlite';
import type { SqlQuery, SqlValue } from '../../engine/dictionary/types';

type Database = Pick<DB, 'execute'>;

/** Calls `openDatabase` on the first query, and again on the next one if it rejects. */
export function createSqlQuery(openDatabase: () => Promise<Database>): SqlQuery {
  let pendingDatabase: Promise<Database> | null = null;

  return async (sql, parameters) => {
    pendingDatabase ??= openDatabase().catch(error => {
      pendingDatabase = null;
      throw error;
    });
    const { rows } = await (await pendingDatabase).execute(sql, parameters);
    // The dictionary has no BLOB columns, so every value is a SqlValue.
    return rows as Record<string, SqlValue>[];
  };
}
