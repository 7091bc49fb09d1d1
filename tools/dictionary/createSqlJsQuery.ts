import type { Database } from 'sql.js';
import type { SqlQuery, SqlValue } from '../../engine/dictionary/types';

/** Adapts a sql.js database for the preview, the tools and the tests. */
export function createSqlJsQuery(database: Database): SqlQuery {
  return async (sql, parameters) =>
    database
      .exec(sql, parameters)
      .flatMap(({ columns, values }) =>
        values.map(row =>
          Object.fromEntries(columns.map((column, index) => [column, row[index] as SqlValue])),
        ),
      );
}
