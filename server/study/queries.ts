import { sql } from 'kysely';
import type { Ref } from '@/lib/bible/ref';
import { compileQuery } from '@/server/database/compiled-query';
import type { Database } from '@/server/database/database';
import type { StudyEntry, StudySource } from './schemas';

const ATTRIBUTION_COLUMNS = [
  'author',
  'work',
  'tradition',
  'year',
  'citation',
  'retrieved_at as retrievedAt',
] as const;

/** Returns the visible entries that cover any of `refs`: narrowest first, then oldest work first. */
export const findEntries = compileQuery<{ refs: Ref[] }, StudyEntry>((database, bind) =>
  database
    .selectFrom('study_entry')
    .innerJoin('study_source', 'study_source.id', 'study_entry.source_id')
    .select(['study_entry.id', 'source_id as sourceId', ...ATTRIBUTION_COLUMNS])
    .select(['start_ref as startRef', 'end_ref as endRef', 'body'])
    // The subquery hides the value from the planner, which would otherwise replan each call.
    .where('refs', '&&', sql<Ref[]>`(select ${bind('refs')}::text[])`)
    .where('hidden', 'is', false)
    .orderBy('study_entry.verse_count')
    .orderBy('year')
    .orderBy('source_id')
    .orderBy(sql`string_to_array(start_ref, '.')::integer[]`)
    .orderBy('source_range')
);

export function listSources(database: Database): Promise<StudySource[]> {
  return database
    .selectFrom('study_source')
    .select(['id', ...ATTRIBUTION_COLUMNS])
    .select(['published', 'digital_source as digitalSource', 'licence'])
    .select(['book_count as bookCount', 'entry_count as entryCount', 'verse_count as verseCount'])
    .orderBy('year')
    .orderBy('id')
    .execute();
}
