import { setTimeout } from 'node:timers/promises';
import { Pool } from 'pg';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createLine, writeWorks } from '@/__tests__/support/commentary-directory';
import { startTestServer } from '@/__tests__/support/test-server';
import * as archives from '@/content/archives/load-archive';
import { importCommentary } from '@/server/study/import-commentary';

let app;

beforeAll(async () => {
  app = await startTestServer();
});
beforeEach(() => app.database.deleteFrom('study_source').execute());
afterEach(() => vi.restoreAllMocks());
afterAll(() => app.stop());

function importWorks(linesById, { overrides, ...options } = {}) {
  return importCommentary(app.context.pool, {
    directory: writeWorks(linesById, overrides),
    sourceIds: Object.keys(linesById),
    ...options,
  });
}

function listEntries() {
  return app.database.selectFrom('study_entry').selectAll().orderBy('source_range').execute();
}

async function listSources() {
  return (await app.anonymous.get('/sources')).body.items;
}

test('reports progress for each work', async () => {
  const reportProgress = vi.fn();
  await importWorks(
    { first: [createLine(1), createLine(2)], second: [createLine(1)] },
    { reportProgress }
  );
  expect(reportProgress.mock.calls).toEqual([
    ['Commentary 1/2, first: 2 entries'],
    ['Commentary 2/2, second: 1 entry'],
  ]);
});

test('counts a verse once when ranges overlap', async () => {
  await importWorks({
    sample: [createLine(1, { endVerse: 3 }), createLine(2), createLine(2, { book: 'GEN' })],
  });
  expect(await listSources()).toMatchObject([{ bookCount: 2, entryCount: 3, verseCount: 4 }]);
});

test.each([
  [{ repo: 'owner/texts' }, { name: 'owner/texts', url: null }],
  [{ url: 'https://example.org/a' }, { name: 'example.org', url: 'https://example.org/a' }],
  [{}, null],
])('names the digital source %j', async (digitalSource, expected) => {
  await importWorks({ sample: [createLine(1)] }, { overrides: { digitalSource } });
  expect(await listSources()).toMatchObject([{ digitalSource: expected }]);
});

test('skips an unchanged work, even from another directory', async () => {
  await importWorks({ sample: [createLine(1)] });
  expect(await importWorks({ sample: [createLine(1)] })).toEqual({
    imported: [],
    unchanged: ['sample'],
    unavailable: [],
  });
});

test('keeps the id and hidden flag of an entry whose body changes', async () => {
  await importWorks({ sample: [createLine(1)] });
  await app.database.updateTable('study_entry').set({ hidden: true }).execute();
  const [{ id }] = await listEntries();
  await importWorks({ sample: [createLine(1, { body: 'Corrected.' })] });
  expect(await listEntries()).toMatchObject([{ id, hidden: true, body: 'Corrected.' }]);
});

test('keeps the reports on an entry whose body changes', async () => {
  await importWorks({ sample: [createLine(1)] });
  const [{ id }] = await listEntries();
  const member = await app.signInMember();
  await member.post('/reports', { targetType: 'study', targetId: id, reason: 'other' });
  await importWorks({ sample: [createLine(1, { body: 'Corrected.' })] });
  const reportedEntries = await app.database
    .selectFrom('report')
    .innerJoin('study_entry', 'study_entry.id', 'report.target_id')
    .select('body')
    .execute();
  expect(reportedEntries).toEqual([{ body: 'Corrected.' }]);
});

test('adds and deletes entries to match a changed file', async () => {
  await importWorks({ sample: [createLine(1), createLine(2)] });
  await importWorks({ sample: [createLine(2), createLine(3)] });
  expect((await listEntries()).map((entry) => entry.start_ref)).toEqual(['43.3.2', '43.3.3']);
});

test('updates a work whose metadata changes', async () => {
  await importWorks({ sample: [createLine(1)] });
  await importWorks({ sample: [createLine(1)] }, { overrides: { tradition: 'Lutheran' } });
  expect(await listSources()).toMatchObject([{ tradition: 'Lutheran' }]);
});

test('keeps the works of an earlier directory', async () => {
  await importWorks({ first: [createLine(1)] });
  await importWorks({ second: [createLine(1)] });
  expect((await listSources()).map((source) => source.id)).toEqual(['first', 'second']);
});

test('changes nothing when a later work has a bad line', async () => {
  await importWorks({ first: [createLine(1)] });
  const expectedState = [await listSources(), await listEntries()];
  await expect(
    importWorks({ first: [createLine(2)], second: [createLine(1), 'invalid'] })
  ).rejects.toThrow('second.jsonl:2:');
  expect([await listSources(), await listEntries()]).toEqual(expectedState);
});

test('imports a work once when two imports run together', async () => {
  const runImport = () => importCommentary(app.context.pool, { sourceIds: ['scofield'] });
  const summaries = await Promise.all([runImport(), runImport()]);
  expect(summaries.flatMap((summary) => summary.imported)).toEqual(['scofield']);
  expect(await listEntries()).toHaveLength(1663);
});

test('serves the previous text while an import is in progress', async () => {
  await importWorks({ sample: [createLine(1, { body: 'Old.' })] });
  let response;
  // Wesley's archive is requested after the sample is written, and before the commit.
  vi.spyOn(archives, 'loadArchive').mockImplementation(async () => {
    response = await app.anonymous.get('/study?ref=43.3.1');
  });
  await importWorks(
    { sample: [createLine(1, { body: 'New.' })] },
    { sourceIds: ['sample', 'wesley'] }
  );
  expect(response.body.items).toMatchObject([{ body: 'Old.' }]);
});

test('imports the rest and names the unavailable works in one line', async () => {
  vi.spyOn(archives, 'loadArchive').mockResolvedValue(undefined);
  const reportProgress = vi.fn();
  const sourceIds = ['sample', 'jfb', 'wesley'];
  await importWorks({ sample: [createLine(1)] }, { sourceIds, reportProgress });
  expect(await listSources()).toMatchObject([{ id: 'sample' }]);
  expect(reportProgress).toHaveBeenLastCalledWith(expect.stringMatching(/left out.*jfb, wesley$/));
});

test("survives a download that outlasts the pool's idle timeout", async () => {
  const pool = new Pool({
    connectionString: app.databaseUrl,
    idle_in_transaction_session_timeout: 1000,
  });
  onTestFinished(() => pool.end());
  vi.spyOn(archives, 'loadArchive').mockImplementation(() => setTimeout(1200));
  const summary = await importCommentary(pool, { sourceIds: ['wesley'] });
  expect(summary.unavailable).toEqual(['wesley']);
});

test('rejects an unknown source id', async () => {
  await expect(importCommentary(app.context.pool, { sourceIds: ['henry'] })).rejects.toThrow(
    'unknown work: "henry"'
  );
});
