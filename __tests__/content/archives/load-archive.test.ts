import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { isArchiveOnDisk, loadArchive } from '@/content/archives/load-archive';
import {
  computeContentSha256,
  createIsolatedOptions,
  createTemporaryDirectory,
  decodeFiles,
  writeTarball,
} from './archive-fixtures';

const FILES = { 'texts/b.usfm': 'lower case', 'texts/Z.usfm': 'upper case sorts first' };
const BUILT_IN = {
  id: 'sample',
  file: 'built-in/sample.tar.gz',
  contentSha256: computeContentSha256(FILES),
};
const PINNED = {
  ...BUILT_IN,
  file: 'upstream/sample.tar.gz',
  git: { repo: 'owner/missing', commit: '0'.repeat(40), pathspec: ['texts'] },
};

let options;
let mirrorPath;
let cachePath;

beforeEach(() => {
  options = { ...createIsolatedOptions(), builtInDirectory: createTemporaryDirectory() };
  mirrorPath = path.join(options.mirrorDirectory, 'sample.tar.gz');
  cachePath = path.join(options.cacheDirectory, 'sample.tar.gz');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('loadArchive', () => {
  it('reads a built-in archive', async () => {
    writeTarball(path.join(options.builtInDirectory, 'sample.tar.gz'), FILES);
    expect(decodeFiles(await loadArchive(BUILT_IN, options))).toEqual(FILES);
  });

  it('names a missing built-in archive', async () => {
    await expect(loadArchive(BUILT_IN, options)).rejects.toThrow(/sample.tar.gz is missing/);
  });

  it('prefers the mirror to the cache', async () => {
    writeTarball(mirrorPath, FILES);
    writeFileSync(cachePath, 'not a tarball');
    expect(decodeFiles(await loadArchive(PINNED, options))).toEqual(FILES);
  });

  it('falls back to the cache', async () => {
    writeTarball(cachePath, FILES);
    expect(decodeFiles(await loadArchive(PINNED, options))).toEqual(FILES);
  });

  it('returns undefined for an unavailable archive', async () => {
    expect(await loadArchive(PINNED, options)).toBeUndefined();
  });

  it('throws for an unavailable archive under CONTENT_REQUIRE_ALL=1', async () => {
    vi.stubEnv('CONTENT_REQUIRE_ALL', '1');
    delete options.requireAll;
    await expect(loadArchive(PINNED, options)).rejects.toThrow(/sample .* download failed/);
  });

  it('names an archive whose checksum differs', async () => {
    writeTarball(mirrorPath, { ...FILES, 'texts/b.usfm': 'altered' });
    await expect(loadArchive(PINNED, options)).rejects.toThrow(
      `${mirrorPath} is damaged: expected contentSha256`
    );
  });

  it.each([0, 1, 60])('names an archive truncated to %i bytes', async (byteCount) => {
    writeTarball(mirrorPath, FILES);
    truncateSync(mirrorPath, byteCount);
    await expect(loadArchive(PINNED, options)).rejects.toThrow(`${mirrorPath} is damaged`);
  });
});

describe('isArchiveOnDisk', () => {
  it('is false for an archive that needs a download', () => {
    expect(isArchiveOnDisk(PINNED, options)).toBe(false);
  });

  it('looks in CONTENT_MIRROR', () => {
    writeTarball(mirrorPath, FILES);
    vi.stubEnv('CONTENT_MIRROR', options.mirrorDirectory);
    expect(isArchiveOnDisk(PINNED)).toBe(true);
  });
});
