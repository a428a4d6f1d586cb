import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { create } from 'tar';
import type { ArchiveOptions, GitSource } from './archive';

const execFileAsync = promisify(execFile);

const EMPTY_TREE_ID = '4b825dc642cb6eb9a060e54bf8d69288fbee4904';
/** The checksum is of the committed bytes, whatever the user's line-ending configuration. */
const LINE_ENDING_ARGUMENTS = ['-c', 'core.autocrlf=false', '-c', 'core.eol=lf'];
const GIT_ENVIRONMENT = {
  GIT_TERMINAL_PROMPT: '0',
  GIT_ASKPASS: '',
  GCM_INTERACTIVE: 'never',
  // A git hook exports these, which would point the commands below at the user's repository.
  GIT_DIR: undefined,
  GIT_INDEX_FILE: undefined,
  GIT_WORK_TREE: undefined,
};

interface GitOptions {
  cwd: string;
  signal: AbortSignal;
  input?: string;
}

async function runGit(args: string[], { cwd, signal, input }: GitOptions): Promise<string> {
  const env = { ...process.env, ...GIT_ENVIRONMENT };
  const execution = execFileAsync('git', [...LINE_ENDING_ARGUMENTS, ...args], { cwd, signal, env });
  execution.child.stdin?.end(input);
  try {
    return (await execution).stdout;
  } catch (error) {
    throw signal.aborted ? new Error(`git ${args[0]} timed out`) : error;
  }
}

/** Diffing against the empty tree expands pathspec magic, unlike ls-tree, and reads no blob. */
async function listPinnedPaths(source: GitSource, gitOptions: GitOptions): Promise<string[]> {
  const output = await runGit(
    [
      'diff-tree',
      '-r',
      '--name-only',
      '-z',
      EMPTY_TREE_ID,
      source.commit,
      '--',
      ...source.pathspec,
    ],
    gitOptions
  );
  return output.split('\0').filter(Boolean);
}

function formatSparsePattern(filePath: string): string {
  return `/${filePath.replace(/[\\*?[\] ]/g, '\\$&')}`;
}

/**
 * Packs the files that `source` pins into a gzipped tarball at `tarballPath`. The fetch is shallow
 * and has no blobs, and the sparse checkout then requests only the pinned ones, in one batch.
 */
export async function downloadTarball(
  source: GitSource,
  tarballPath: string,
  options: ArchiveOptions
): Promise<void> {
  const url = `${options.gitBaseUrl.replace(/\/$/, '')}/${source.repo}`;
  const cwd = await mkdtemp(path.join(tmpdir(), 'wicklight-download-'));
  try {
    const connectSignal = AbortSignal.timeout(options.connectTimeoutMs);
    await runGit(['ls-remote', url, 'HEAD'], { cwd, signal: connectSignal });
    options.onDownloadStart?.(source);

    const gitOptions = { cwd, signal: AbortSignal.timeout(options.downloadTimeoutMs) };
    await runGit(['init'], gitOptions);
    await runGit(['remote', 'add', 'origin', url], gitOptions);
    await runGit(['fetch', '--depth=1', '--filter=blob:none', 'origin', source.commit], gitOptions);
    const filePaths = await listPinnedPaths(source, gitOptions);
    const input = filePaths.map(formatSparsePattern).join('\n');
    await runGit(['sparse-checkout', 'set', '--no-cone', '--stdin'], { ...gitOptions, input });
    await runGit(['checkout', '--detach', source.commit], gitOptions);
    await create({ file: tarballPath, cwd, gzip: true, portable: true }, filePaths);
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}
