import { memoizeAsync } from '../memoizeAsync';
import type { SqlQuery } from './types';

/** Opens the database on the first query, and again after a failed attempt. */
export function createLazyQuery(openDatabase: () => Promise<SqlQuery>): SqlQuery {
  const loadQuery = memoizeAsync(openDatabase);
  return async (sql, parameters) => (await loadQuery())(sql, parameters);
}
