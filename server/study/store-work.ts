import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { CommentaryEntry } from '@/content/commentary/note';
import type { Work } from '@/content/commentary/works';
import { formatRef } from '@/lib/bible/ref';
import type { Database } from '@/server/database/database';
import type { StudySource } from './schemas';

const MAX_BATCH_ENTRIES = 1000;
const MAX_BATCH_CHARACTERS = 500_000;
const READ_AHEAD_BATCHES = 4;

async function* groupIntoBatches(
  entries: AsyncIterable<CommentaryEntry>
): AsyncGenerator<CommentaryEntry[]> {
  let batch: CommentaryEntry[] = [];
  let characterCount = 0;
  for await (const entry of entries) {
    batch.push(entry);
    characterCount += entry.body.length;
    if (batch.length >= MAX_BATCH_ENTRIES || characterCount >= MAX_BATCH_CHARACTERS) {
      yield batch;
      batch = [];
      characterCount = 0;
    }
  }
  yield batch;
}

function describeDigitalSource({ digitalSource }: Work): StudySource['digitalSource'] {
  if (!digitalSource) return null;
  const { url } = digitalSource;
  const name = digitalSource.name ?? digitalSource.repo ?? (url && new URL(url).hostname);
  return name ? { name, url } : null;
}

async function upsertSource(database: Database, work: Work, fingerprint: string): Promise<void> {
  const values = {
    author: work.author,
    work: work.work,
    tradition: work.tradition,
    year: work.year,
    published: work.published,
    citation: work.citation,
    digital_source: describeDigitalSource(work),
    licence: work.licence,
    retrieved_at: work.retrievedAt,
    fingerprint,
  };
  await database
    .insertInto('study_source')
    .values({ id: work.id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

/** An entry whose range is already stored keeps its row, and so its id, reports and hidden flag. */
async function upsertEntries(
  database: Database,
  sourceId: string,
  entries: CommentaryEntry[]
): Promise<void> {
  const rows = entries.map(({ sourceRange, verses, refs, body }) => ({
    source_range: sourceRange,
    verse_count: verses.length,
    refs,
    body,
  }));
  await sql`
    insert into study_entry as stored (source_id, source_range, verse_count, refs, body)
    select ${sourceId}, source_range, verse_count, refs, body
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as entry (source_range text, verse_count smallint, refs text[], body text)
    on conflict (source_id, source_range) do update
    set verse_count = excluded.verse_count, refs = excluded.refs, body = excluded.body
    where (stored.refs, stored.body) <> (excluded.refs, excluded.body)
  `.execute(database);
}

async function findEntryIds(database: Database, sourceId: string): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('study_entry')
    .select(['source_range', 'id'])
    .where('source_id', '=', sourceId)
    .execute();
  return new Map(rows.map((row) => [row.source_range, row.id]));
}

/** Makes the stored work equal to `work` and `entries`. Returns the number of entries. */
export async function storeWork(
  database: Database,
  work: Work,
  fingerprint: string,
  entries: AsyncIterable<CommentaryEntry>
): Promise<number> {
  await upsertSource(database, work, fingerprint);

  const obsoleteIdsByRange = await findEntryIds(database, work.id);
  let entryCount = 0;
  const books = new Set<number>();
  const verses = new Set<string>();
  // The stream reads ahead, so that parsing continues while PostgreSQL writes.
  const batches: AsyncIterable<CommentaryEntry[]> = Readable.from(groupIntoBatches(entries), {
    highWaterMark: READ_AHEAD_BATCHES,
  });
  for await (const batch of batches) {
    await upsertEntries(database, work.id, batch);
    entryCount += batch.length;
    for (const entry of batch) obsoleteIdsByRange.delete(entry.sourceRange);
    for (const verse of batch.flatMap((entry) => entry.verses)) {
      books.add(verse.book);
      verses.add(formatRef(verse));
    }
  }

  const obsoleteIds = [...obsoleteIdsByRange.values()];
  await sql`delete from study_entry where id = any(${obsoleteIds})`.execute(database);
  await database
    .updateTable('study_source')
    .set({ book_count: books.size, entry_count: entryCount, verse_count: verses.size })
    .where('id', '=', work.id)
    .execute();
  return entryCount;
}
