import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadArchive } from '@/content/archives/load-archive';
import {
  computeContentSha256,
  createIsolatedOptions,
  decodeFiles,
  writeFiles,
} from './archive-fixtures';

const FILES = {
  '01-GEN[B] é.sfm': 'In the beginning\n',
  'notes/john/000.md': 'introduction\n',
  'notes/john/001.md': 'chapter one\n',
  'texts/EXO.usfm': 'line one\r\nline two\n',
  'unrelated/texts/large.bin': 'unrelated\n',
};

let options;
let repositoryDirectory;
let commit;

function runGit(...args) {
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  const env = { PATH: process.env.PATH };
  return execFileSync('git', [...identity, ...args], { cwd: repositoryDirectory, env })
    .toString()
    .trim();
}

function commitFiles(files) {
  writeFiles(repositoryDirectory, files);
  runGit('add', '.');
  runGit('commit', '--message', 'Add files');
  return runGit('rev-parse', 'HEAD');
}

/** Makes any fetch that requests the object fail. */
function deleteObject(revision) {
  const objectId = runGit('rev-parse', revision);
  rmSync(path.join(repositoryDirectory, '.git/objects', objectId.slice(0, 2), objectId.slice(2)));
}

function selectFiles(filePaths) {
  return Object.fromEntries(filePaths.map((filePath) => [filePath, FILES[filePath]]));
}

function createArchive(pathspec = ['texts'], filePaths = ['texts/EXO.usfm']) {
  return {
    id: 'sample',
    file: 'upstream/sample.tar.gz',
    contentSha256: computeContentSha256(selectFiles(filePaths)),
    git: { repo: 'owner/name', commit, pathspec },
  };
}

async function startGitHost(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  vi.stubEnv('no_proxy', '127.0.0.1');
  return `http://127.0.0.1:${server.address().port}`;
}

beforeEach(() => {
  options = { ...createIsolatedOptions(), requireAll: true };
  repositoryDirectory = path.join(fileURLToPath(options.gitBaseUrl), 'owner/name');
  writeFiles(repositoryDirectory, { 'texts/EXO.usfm': 'first draft\n' });
  runGit('init', '--initial-branch=main');
  runGit('config', 'uploadpack.allowFilter', 'true');
  commitFiles({});
  commit = commitFiles(FILES);
});

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('downloading a pinned archive', () => {
  it.each([
    [['texts'], ['texts/EXO.usfm']],
    [['texts/EXO.usfm'], ['texts/EXO.usfm']],
    [['*.sfm'], ['01-GEN[B] é.sfm']],
    [['notes/*[0-9][0-9][0-9].md', ':!*000.md'], ['notes/john/001.md']],
    [['.'], Object.keys(FILES)],
  ])('takes the files that match %j', async (pathspec, expectedPaths) => {
    const files = await loadArchive(createArchive(pathspec, expectedPaths), options);
    expect(decodeFiles(files)).toEqual(selectFiles(expectedPaths));
  });

  it('takes the pinned commit, not the latest', async () => {
    commitFiles({ 'texts/EXO.usfm': 'revised\n' });
    const files = await loadArchive(createArchive(), options);
    expect(decodeFiles(files)).toEqual(selectFiles(['texts/EXO.usfm']));
  });

  it('fetches no blob outside the pathspec', async () => {
    deleteObject('HEAD:unrelated/texts/large.bin');
    const wholeRepository = createArchive(['.'], Object.keys(FILES));
    await expect(loadArchive(wholeRepository, options)).rejects.toThrow('download failed');
    expect((await loadArchive(createArchive(), options)).size).toBe(1);
  });

  it('fetches no history', async () => {
    deleteObject('HEAD~1:texts');
    expect((await loadArchive(createArchive(), options)).size).toBe(1);
  });

  it('serves the second load from the cache', async () => {
    const downloadedFiles = await loadArchive(createArchive(), options);
    rmSync(repositoryDirectory, { recursive: true });
    expect(await loadArchive(createArchive(), options)).toEqual(downloadedFiles);
  });

  it('does not cache a download whose checksum differs', async () => {
    const archive = { ...createArchive(), contentSha256: '0'.repeat(64) };
    await expect(loadArchive(archive, options)).rejects.toThrow(/sample.tar.gz.* is damaged/);
    expect(readdirSync(options.cacheDirectory)).toEqual([]);
  });

  it('takes the base URL from CONTENT_GIT_URL', async () => {
    vi.stubEnv('CONTENT_GIT_URL', `${options.gitBaseUrl}/`);
    delete options.gitBaseUrl;
    vi.stubEnv('GIT_ALLOW_PROTOCOL', 'file');
    expect((await loadArchive(createArchive(), options)).size).toBe(1);
  });

  it('times out on a host that never answers', async () => {
    const gitBaseUrl = await startGitHost(() => {});
    const loading = loadArchive(createArchive(), { ...options, gitBaseUrl, connectTimeoutMs: 200 });
    await expect(loading).rejects.toThrow('git ls-remote timed out');
  });

  it('does not prompt for credentials', async () => {
    const gitBaseUrl = await startGitHost((_request, response) => {
      response.writeHead(401, { 'WWW-Authenticate': 'Basic' }).end();
    });
    vi.stubEnv('LC_ALL', 'C');
    const loading = loadArchive(createArchive(), { ...options, gitBaseUrl });
    await expect(loading).rejects.toThrow('terminal prompts disabled');
  });
});
