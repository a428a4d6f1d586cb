import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createLine,
  skipWithoutArchives,
  writeWorks,
} from '@/__tests__/support/commentary-directory';
import { startTestServer } from '@/__tests__/support/test-server';
import { importCommentary } from '@/server/study/import-commentary';

let app;

beforeAll(async () => {
  app = await startTestServer();
  await importCommentary(app.context.pool, { sourceIds: ['henry-concise', 'spurgeon'] });
});
afterAll(() => app.stop());

async function getEntries(refs, sourceId) {
  const { body } = await app.anonymous.get(`/study?ref=${refs}`);
  return body.items.filter((entry) => entry.sourceId === sourceId);
}

function importSample(lines) {
  const directory = writeWorks({ sample: lines });
  return importCommentary(app.context.pool, { directory, sourceIds: ['sample'] });
}

async function hideEntry({ id }) {
  const setHidden = (hidden) =>
    app.database.updateTable('study_entry').set({ hidden }).where('id', '=', id).execute();
  await setHidden(true);
  onTestFinished(() => setHidden(false));
}

describe('GET /study', () => {
  test('finds a labelled and cited passage from a verse inside it', async () => {
    expect(await getEntries('43.3.16', 'henry-concise')).toEqual([
      {
        id: expect.any(String),
        sourceId: 'henry-concise',
        author: 'Matthew Henry',
        work: 'Concise Commentary on the Whole Bible',
        tradition: 'Nonconformist',
        year: 1721,
        citation: expect.stringContaining('Henry, Matthew.'),
        retrievedAt: '2027-01-07',
        startRef: '43.3.1',
        endRef: '43.3.21',
        body: expect.stringContaining('Nicodemus'),
      },
    ]);
  });

  test('returns a passage once for several of its verses', async () => {
    const entries = await getEntries('43.3.20,43.3.21,43.3.22', 'henry-concise');
    expect(entries.map((entry) => entry.startRef).sort()).toEqual(['43.3.1', '43.3.22']);
  });

  test('returns an empty list for a verse without commentary', async () => {
    const response = await app.anonymous.get('/study?ref=9.25.40');
    expect(response).toMatchObject({ status: 200, body: { items: [], nextCursor: null } });
  });

  test('orders the verse itself first, then passages from narrow to wide', async () => {
    await importSample([
      createLine(1, { endVerse: 36 }),
      createLine(10, { endVerse: 11 }),
      createLine(9, { endVerse: 10 }),
      createLine(10),
    ]);
    const { body } = await app.anonymous.get('/study?ref=43.3.10');
    expect(body.items.map((entry) => [entry.startRef, entry.endRef])).toEqual([
      ['43.3.10', '43.3.10'],
      ['43.3.9', '43.3.10'],
      ['43.3.10', '43.3.11'],
      ['43.3.1', '43.3.21'],
      ['43.3.1', '43.3.36'],
    ]);
  });

  test('finds a passage from the chapter after its start', async () => {
    await importSample([createLine(36, { endChapter: 4, endVerse: 2 })]);
    expect(await getEntries('43.4.1', 'sample')).toMatchObject([
      { startRef: '43.3.36', endRef: '43.4.2' },
    ]);
  });

  test('returns a long body with special characters unchanged', async () => {
    const body = '<b>"it\'s"</b> \\N $1 {λόγος} שלום 😀\n\n'.repeat(2700).trim();
    await importSample([createLine(16, { body })]);
    expect(await getEntries('43.3.16', 'sample')).toMatchObject([{ body }]);
  });

  test('omits a hidden entry', async () => {
    const [entry] = await getEntries('19.23.1', 'spurgeon');
    await hideEntry(entry);
    expect(await getEntries('19.23.1', 'spurgeon')).toEqual([]);
  });

  test('changes its ETag when an entry is hidden', async () => {
    const { body, headers } = await app.anonymous.get('/study?ref=19.23.1');
    await hideEntry(body.items[0]);
    const response = await app.anonymous.get('/study?ref=19.23.1', {
      'if-none-match': headers.get('etag'),
    });
    expect(response).toMatchObject({ status: 200, body: { items: body.items.slice(1) } });
  });

  const tooManyRefs = Array.from({ length: 21 }, (_, index) => `19.119.${index + 1}`);
  test.each([
    '',
    '?ref=',
    '?ref=John+3:16',
    '?ref=43.3.37',
    '?ref=43.3.16,',
    `?ref=${tooManyRefs}`,
  ])('rejects the query "%s"', async (query) => {
    const response = await app.anonymous.get(`/study${query}`);
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('GET /study with Haydock', () => {
  beforeEach(async (context) => {
    skipWithoutArchives(context, ['haydock']);
    await importCommentary(app.context.pool, { sourceIds: ['haydock'] });
  });

  test.each([
    ['TOB 1:1', '67.1.1'],
    ['PSA 22:1', '19.23.1'],
    ['PSA 50:3', '19.51.1'],
    ['PSA 9:22', '19.10.1'],
    ['PSA 113:9', '19.115.1'],
    ['JHN 6:54', '43.6.53'],
    ['DAN 13:1', '75.13.1'],
  ])('returns his note on %s at %s', async (sourceRange, ref) => {
    const { id } = await app.database
      .selectFrom('study_entry')
      .select('id')
      .where('source_id', '=', 'haydock')
      .where('source_range', '=', sourceRange)
      .executeTakeFirstOrThrow();
    expect(await getEntries(ref, 'haydock')).toMatchObject([{ id, startRef: ref }]);
  });
});

test('GET /sources describes each work', async () => {
  const { body } = await app.anonymous.get('/sources');
  expect(body.items.find((source) => source.id === 'spurgeon')).toEqual({
    id: 'spurgeon',
    author: 'C. H. Spurgeon',
    work: 'The Treasury of David',
    tradition: 'Baptist',
    year: 1885,
    published: '1869–1885',
    citation: expect.stringContaining('Passmore & Alabaster'),
    digitalSource: {
      name: expect.stringContaining('CrossWire'),
      url: expect.stringContaining('modName=TDavid'),
    },
    licence: expect.stringContaining('Public domain'),
    retrievedAt: '2027-01-07',
    bookCount: 1,
    entryCount: 2416,
    verseCount: 2418,
  });
});

describe.each(['/study?ref=19.23.1', '/sources'])('GET %s', (path) => {
  test.each([
    ['gzip', 'gzip'],
    ['br, GZIP;q=0.5', 'gzip'],
    ['gzip; q=0.0', null],
    ['identity', null],
  ])('honours accept-encoding: %s', async (acceptedEncoding, expectedEncoding) => {
    const { headers } = await app.anonymous.get(path, { 'accept-encoding': acceptedEncoding });
    expect(headers.get('content-encoding')).toBe(expectedEncoding);
  });

  test.each([
    ['its ETag', (etag) => etag],
    ['a list with its ETag', (etag) => `"other", ${etag}`],
    ['its ETag without the weak prefix', (etag) => etag.slice(2)],
  ])('answers 304 to %s', async (_name, formatCondition) => {
    const etag = (await app.anonymous.get(path)).headers.get('etag');
    const response = await app.anonymous.get(path, { 'if-none-match': formatCondition(etag) });
    expect(response).toMatchObject({ status: 304, body: undefined });
    expect(response.headers.get('etag')).toBe(etag);
  });
});
