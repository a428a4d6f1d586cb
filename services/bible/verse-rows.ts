import type { TranslationId } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import type { SqlDatabase, SqlValue } from '@/services/database/sql-database';

const VERSE_JSON = `json_object(
  'translationId', ?, 'index', verse_index, 'book', book, 'chapter', chapter, 'verse', verse,
  'ref', ref, 'refs', json(coalesce(refs, json_array(ref))), 'text', text, 'title', title,
  'redSpans', json(red_spans),
  'italicSpans', json(coalesce(italic_spans, '[]')),
  'smallCapsSpans', json(coalesce(small_caps_spans, '[]')),
  'lineStarts', json(coalesce(line_starts, '[]')))`;

/** Returns the rows as one JSON value, which crosses from SQLite faster than separate cells do. */
export async function selectAsJson<Row>(
  database: SqlDatabase,
  rowJson: string,
  rowsSql: string,
  parameters: SqlValue[]
): Promise<Row[]> {
  const sql = `SELECT json_group_array(${rowJson}) AS json FROM (${rowsSql})`;
  const [result] = await database.getAllAsync<{ json: string }>(sql, parameters);
  return JSON.parse(result?.json ?? '[]');
}

export function selectVerses(
  database: SqlDatabase,
  translationId: TranslationId,
  condition: string,
  parameters: SqlValue[]
): Promise<Verse[]> {
  const rowsSql = `SELECT * FROM verse WHERE ${condition} ORDER BY verse_index`;
  return selectAsJson(database, VERSE_JSON, rowsSql, [translationId, ...parameters]);
}
