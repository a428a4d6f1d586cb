import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { computeFingerprint, readWork } from '@/content/commentary/read-work';
import { listDirectoryWorks, listStandardWorks, type Work } from '@/content/commentary/works';
import { createDatabase, type Database } from '@/server/database/database';
import { storeWork } from './store-work';

const LOCK_POLL_INTERVAL_MS = 200;

type ProgressReporter = (line: string) => void;

interface ImportOptions {
  /** A directory with a sources.json, whose works are imported along with the standard ones. */
  directory?: string;
  /** Limits the import to these works. */
  sourceIds?: readonly string[];
  /** Receives lines for a log. An import with nothing to do reports nothing. */
  reportProgress?: ProgressReporter;
}

type ImportOutcome = 'imported' | 'unchanged' | 'unavailable';

/** The ids of the works, by outcome. */
export type ImportSummary = Record<ImportOutcome, string[]>;

async function selectWorks({ directory, sourceIds }: ImportOptions): Promise<Work[]> {
  // An operator's works come first, so that a fault in them is reported early.
  const directoryWorks = directory === undefined ? [] : await listDirectoryWorks(directory);
  const works = [...directoryWorks, ...listStandardWorks()];
  const unknownId = sourceIds?.find((id) => !works.some((work) => work.id === id));
  if (unknownId !== undefined) throw new Error(`sourceIds names an unknown work: "${unknownId}"`);
  return works.filter((work) => sourceIds?.includes(work.id) ?? true);
}

/** Serializes imports. It polls, since a blocking call could exceed the pool's query timeout. */
async function acquireImportLock(
  transaction: Database,
  reportProgress: ProgressReporter
): Promise<void> {
  const lockQuery = sql<{ acquired: boolean }>`
    select pg_try_advisory_xact_lock(hashtext('import-commentary')) as acquired`;
  for (let attempt = 0; ; attempt++) {
    const { rows } = await lockQuery.execute(transaction);
    if (rows[0]?.acquired) return;
    if (attempt === 0) reportProgress('Waiting for another commentary import to finish');
    await setTimeout(LOCK_POLL_INTERVAL_MS);
  }
}

async function importWork(
  database: Database,
  work: Work,
  reportProgress: ProgressReporter
): Promise<ImportOutcome> {
  const fingerprint = await computeFingerprint(work);
  const stored = await database
    .selectFrom('study_source')
    .select('fingerprint')
    .where('id', '=', work.id)
    .executeTakeFirst();
  if (stored?.fingerprint === fingerprint) return 'unchanged';

  const entries = await readWork(work, {
    onDownloadStart: ({ repo }) => reportProgress(`downloading ${repo}`),
  });
  if (!entries) return 'unavailable';
  const entryCount = await storeWork(database, work, fingerprint, entries);
  reportProgress(`${entryCount.toLocaleString('en')} ${entryCount === 1 ? 'entry' : 'entries'}`);
  return 'imported';
}

/**
 * Imports the new and changed works in one transaction: readers see the previous state until it
 * commits, and a failure changes nothing. A stored work that is not selected stays as it is.
 */
export async function importCommentary(
  pool: Pool,
  options: ImportOptions = {}
): Promise<ImportSummary> {
  const { reportProgress = () => {} } = options;
  const works = await selectWorks(options);
  const summary: ImportSummary = { imported: [], unchanged: [], unavailable: [] };

  await createDatabase(pool)
    .transaction()
    .execute(async (transaction) => {
      // The transaction is idle for as long as an archive downloads.
      await sql`set local idle_in_transaction_session_timeout = '10min'`.execute(transaction);
      await acquireImportLock(transaction, reportProgress);
      for (const [index, work] of works.entries()) {
        const outcome = await importWork(transaction, work, (line) =>
          reportProgress(`Commentary ${index + 1}/${works.length}, ${work.id}: ${line}`)
        );
        summary[outcome].push(work.id);
      }
      // Without statistics, the planner may prefer a sequential scan until autovacuum runs.
      if (summary.imported.length > 0) {
        await sql`analyze study_source, study_entry (source_id, refs, hidden)`.execute(transaction);
      }
    });

  if (summary.unavailable.length > 0) {
    const ids = summary.unavailable.join(', ');
    reportProgress(`Commentary left out (not in CONTENT_MIRROR, and the download failed): ${ids}`);
  }
  return summary;
}
