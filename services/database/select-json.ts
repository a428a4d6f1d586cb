import type { SqlDatabase, SqlValue } from './sql-database';

/**
 * Returns the expression `rowJson` for each row of `rowsSql`. One JSON value crosses from SQLite
 * to JavaScript much faster than separate cells do.
 */
export async function selectAsJson<Row>(
  database: SqlDatabase,
  rowJson: string,
  rowsSql: string,
  parameters: SqlValue[] = []
): Promise<Row[]> {
  const sql = `SELECT json_group_array(${rowJson}) AS json FROM (${rowsSql})`;
  const result = await database.getFirstAsync<{ json: string }>(sql, parameters);
  return JSON.parse(result?.json ?? '[]');
}
