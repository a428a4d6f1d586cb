import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  computeContentSha256,
  createIsolatedOptions,
  createTemporaryDirectory,
  writeTarball,
} from '@/__tests__/content/archives/archive-fixtures';
import { buildBibles } from '@/content/bibles/build-bibles';

const FILES = { 'GEN.usfm': '\\id GEN\n\\c 1\n\\p\n\\v 1 One.\n\\v 2 Two.\n' };
const SOURCE = {
  id: 'darby',
  file: 'upstream/darby.tar.gz',
  format: 'usfm',
  source: { repo: 'owner/missing', commit: '0'.repeat(40), path: '.' },
  contentSha256: computeContentSha256(FILES),
  books: 1,
  verses: 2,
  redLetterVerses: 0,
};

let options;
let tarballPath;

function readOutput(file) {
  return readFileSync(path.join(options.outputDirectory, file));
}

beforeEach(() => {
  options = {
    ...createIsolatedOptions(),
    sources: [SOURCE],
    outputDirectory: createTemporaryDirectory(),
    onProgress: vi.fn(),
  };
  tarballPath = path.join(options.mirrorDirectory, 'darby.tar.gz');
  writeTarball(tarballPath, FILES);
});

describe('buildBibles', () => {
  it('lists each database in index.ts with its MD5', async () => {
    await buildBibles(options);
    const md5 = createHash('md5').update(readOutput('darby.db')).digest('hex');
    expect(`${readOutput('index.ts')}`).toContain(
      `darby: { moduleId: require('./darby.db'), md5: '${md5}' }`
    );
  });

  it('builds only once while nothing changes', async () => {
    await buildBibles(options);
    await buildBibles(options);
    expect(options.onProgress.mock.calls).toEqual([['[1/1] Building darby.db']]);
  });

  it.each(['darby.db', 'index.ts', 'manifest.json'])(
    'restores a damaged %s byte for byte',
    async (file) => {
      await buildBibles(options);
      const expectedContents = readOutput(file);
      writeFileSync(path.join(options.outputDirectory, file), 'damaged');
      await buildBibles(options);
      expect(readOutput(file).equals(expectedContents)).toBe(true);
    }
  );

  it('leaves out a translation whose source has become unavailable', async () => {
    await buildBibles(options);
    rmSync(tarballPath);
    expect(await buildBibles(options)).toEqual({ builtIds: [], unavailableIds: ['darby'] });
    expect(readdirSync(options.outputDirectory)).toEqual(['index.ts', 'manifest.json']);
    expect(`${readOutput('index.ts')}`).not.toContain('darby');
  });

  it('leaves out a translation whose patch is unavailable', async () => {
    const patch = { ...SOURCE, id: 'patch', file: 'upstream/patch.tar.gz', verses: ['GEN 1:1'] };
    const result = await buildBibles({ ...options, sources: [{ ...SOURCE, patch }] });
    expect(result.unavailableIds).toEqual(['darby']);
  });

  it('builds a translation once its source appears', async () => {
    rmSync(tarballPath);
    await buildBibles(options);
    writeTarball(tarballPath, FILES);
    expect((await buildBibles(options)).builtIds).toEqual(['darby']);
  });

  it('retries a failed download and throws under requireAll', async () => {
    rmSync(tarballPath);
    await buildBibles(options);
    await expect(buildBibles({ ...options, requireAll: true })).rejects.toThrow('download failed');
  });

  it('writes nothing when a count differs from the list', async () => {
    await expect(buildBibles({ ...options, sources: [{ ...SOURCE, verses: 3 }] })).rejects.toThrow(
      'Expected 3 verses in upstream/darby.tar.gz, got 2'
    );
    expect(readdirSync(options.outputDirectory)).toEqual([]);
  });
});

describe('npm run content', () => {
  function runContentScript(...args) {
    const env = {
      ...process.env,
      CONTENT_MIRROR: options.mirrorDirectory,
      CONTENT_GIT_URL: options.gitBaseUrl,
      CONTENT_REQUIRE_ALL: '',
    };
    return spawnSync('npm', ['run', '-s', 'content', '--', ...args], { env, encoding: 'utf8' });
  }

  it('fails and names a damaged source', () => {
    writeFileSync(tarballPath, 'damaged');
    const { status, stderr } = runContentScript('--output-directory', options.outputDirectory);
    expect(stderr).toContain(`${tarballPath} is damaged`);
    expect(status).toBe(1);
  });
});
