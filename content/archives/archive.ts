import path from 'node:path';

export interface GitSource {
  /** `owner/name`, relative to `gitBaseUrl`. */
  repo: string;
  commit: string;
  /** Git pathspecs, which may use `*` and `:!`. */
  pathspec: string[];
}

/** A gzipped tarball of source files: pinned if it has `git`, otherwise built in. */
export interface Archive {
  id: string;
  /** As in the content lists: `built-in/<name>` or `upstream/<name>`. */
  file: string;
  /** SHA-256 of the regular files, concatenated in byte order of their paths. */
  contentSha256: string;
  git?: GitSource;
}

export interface ArchiveOptions {
  builtInDirectory: string;
  mirrorDirectory: string;
  cacheDirectory: string;
  gitBaseUrl: string;
  /** Bounds the first request, so that a machine with no network gives up quickly. */
  connectTimeoutMs: number;
  downloadTimeoutMs: number;
  /** Throw, instead of returning undefined, when a pinned archive is unavailable. */
  requireAll: boolean;
  /** Called once the repository has answered, before the slow part of a download. */
  onDownloadStart?: (source: GitSource) => void;
}

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Fills in whatever `overrides` omits from the CONTENT_* settings and their defaults. */
export function resolveArchiveOptions(overrides: Partial<ArchiveOptions> = {}): ArchiveOptions {
  return {
    builtInDirectory: path.join(REPOSITORY_ROOT, 'content/built-in'),
    mirrorDirectory: path.resolve(
      REPOSITORY_ROOT,
      process.env.CONTENT_MIRROR || '../shared/data/upstream'
    ),
    cacheDirectory: path.join(REPOSITORY_ROOT, '.cache/content'),
    gitBaseUrl: process.env.CONTENT_GIT_URL || 'https://github.com',
    connectTimeoutMs: 5_000,
    downloadTimeoutMs: 300_000,
    requireAll: process.env.CONTENT_REQUIRE_ALL === '1',
    ...overrides,
  };
}
