import type { SqlQuery } from './types';

/** Opens the database on the first query, and again after a failed attempt. */
export function createLazyQuery(openDatabase: () => Promise<SqlQuery>): SqlQuery {
  let opening: Promise<SqlQuery> | null = null;
  return async (sql, parameters) => {
    opening ??= openDatabase().catch(error => {
      opening = null;
      throw error;
    });
    return (await opening)(sql, parameters);
  };
}
