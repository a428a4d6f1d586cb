import { hash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { openTestDatabase } from '@/__tests__/support/sqlite';
import { createTestDevice, launchRuntime } from '@/__tests__/support/test-device';
import { createResponseCache } from '@/services/study/response-cache';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'wicklight-phone-'));
const cacheDirectory = path.join(rootDirectory, 'cache');
const biblePath = path.join(cacheDirectory, 'databases', 'web.db');
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

/** expo-file-system's `File` and `Directory`, over real files. */
class NodeEntry {
  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = path.basename(this.uri);
  }
  get md5() {
    return fs.existsSync(this.uri) ? hash('md5', fs.readFileSync(this.uri)) : null;
  }
  create = () => fs.mkdirSync(this.uri, { recursive: true });
  delete = () => fs.rmSync(this.uri);
  copy = (destination) => fs.promises.copyFile(this.uri, destination.uri);
}

const assetPath = path.resolve('assets/bibles/web.db');
const downloadAsync = vi.fn(async () => ({ localUri: assetPath }));
vi.doMock('expo-file-system', () => ({
  File: NodeEntry,
  Directory: NodeEntry,
  Paths: { cache: cacheDirectory },
}));
vi.doMock('expo-sqlite', () => ({
  openDatabaseAsync: async (name, _options, directory = rootDirectory) =>
    openTestDatabase(path.join(directory, name)),
}));
vi.doMock('@/services/database/bible-assets', () => ({
  BUNDLED_TRANSLATION_IDS: ['web'],
  getBibleAsset: () => ({ asset: { downloadAsync }, md5: new NodeEntry(assetPath).md5 }),
}));
const { phoneDatabaseOpener } = await import('@/services/database/phone-database-opener');
const device = createTestDevice({ databases: phoneDatabaseOpener });

it.each([
  ['half-copied', () => fs.truncateSync(biblePath, 2_000_000)],
  ['empty', () => fs.truncateSync(biblePath, 0)],
  [
    'damaged in the middle',
    () => fs.writeFileSync(biblePath, fs.readFileSync(biblePath).fill(0, 1e6, 5e6)),
  ],
  ['purged', () => fs.rmSync(cacheDirectory, { recursive: true })],
])(
  "recopies a scripture file that is %s, and keeps the reader's data",
  async (_description, damageFile) => {
    const runtime = await launchRuntime(device);
    await runtime.goToVerse('John 11:35', 'web');
    damageFile();
    expect((await runtime.relaunch()).reading.store.getState().verse.text).toBe('Jesus wept.');
  }
);

it('does not recopy an intact file', async () => {
  const runtime = await launchRuntime(device);
  downloadAsync.mockClear();
  await runtime.relaunch();
  expect(downloadAsync).not.toHaveBeenCalled();
});

it('replaces a damaged commentary cache', async () => {
  await launchRuntime(device);
  const responseCache = createResponseCache(phoneDatabaseOpener.openCacheDatabase);
  fs.writeFileSync(
    path.join(cacheDirectory, 'databases', 'cache.db'),
    'not a database'.repeat(100)
  );
  await responseCache.writeResponse('key', { etag: null, json: '1' });
  expect(await responseCache.readResponse('key')).toEqual({ etag: null, json: '1' });
});
