import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { create } from 'tar';
import { onTestFinished } from 'vitest';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'wicklight-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Options with an empty mirror, an empty cache and a local git host with no repositories. */
export function createIsolatedOptions() {
  return {
    mirrorDirectory: createTemporaryDirectory(),
    cacheDirectory: createTemporaryDirectory(),
    gitBaseUrl: pathToFileURL(createTemporaryDirectory()).href,
    requireAll: false,
  };
}

export function writeFiles(directory, files) {
  for (const [filePath, contents] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), contents);
  }
}

export function writeTarball(tarballPath, files) {
  const cwd = createTemporaryDirectory();
  writeFiles(cwd, files);
  create({ file: tarballPath, cwd, gzip: true, sync: true }, Object.keys(files));
}

export function computeContentSha256(files) {
  const contents = Object.keys(files)
    .sort()
    .map((filePath) => files[filePath]);
  return createHash('sha256').update(contents.join('')).digest('hex');
}

export function decodeFiles(files) {
  return Object.fromEntries([...files].map(([filePath, contents]) => [filePath, `${contents}`]));
}
