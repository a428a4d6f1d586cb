import type { TranslationId } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import { selectAsJson } from '@/services/database/select-json';
import type { SqlDatabase, SqlValue } from '@/services/database/sql-database';

const VERSE_JSON = `json_object(
  'translationId', ?, 'index', verse_index, 'book', book, 'chapter', chapter, 'verse', verse,
  'ref', ref, 'refs', json(coalesce(refs, json_array(ref))), 'text', text, 'title', title,
  'redSpans', json(red_spans),
  'italicSpans', json(coalesce(italic_spans, '[]')),
  'smallCapsSpans', json(coalesce(small_caps_spans, '[]')),
  'lineStarts', json(coalesce(line_starts, '[]')))`;

export function selectVerses(
  database: SqlDatabase,
  translationId: TranslationId,
  condition: string,
  parameters: SqlValue[]
): Promise<Verse[]> {
  const rowsSql = `SELECT * FROM verse WHERE ${condition} ORDER BY verse_index`;
  return selectAsJson(database, VERSE_JSON, rowsSql, [translationId, ...parameters]);
}
