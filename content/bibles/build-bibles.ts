import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  type ArchiveOptions,
  REPOSITORY_ROOT,
  resolveArchiveOptions,
} from '@/content/archives/archive';
import { type ArchiveFiles, loadArchive } from '@/content/archives/load-archive';
import { wrapError } from '@/content/archives/wrap-error';
import type { TranslationId } from '@/lib/bible/translations';
import {
  computeInputHash,
  computeMd5,
  type Manifest,
  readManifest,
  writeManifest,
} from './manifest';
import { BIBLE_SOURCES, type BibleSource, listArchives } from './sources';
import { writeFileAtomically } from './write-atomically';

interface BuildOptions extends Partial<ArchiveOptions> {
  sources?: BibleSource[];
  outputDirectory?: string;
  onProgress?: (message: string) => void;
}

interface BuildResult {
  /** The translations that have a database, whether or not this run wrote it. */
  builtIds: TranslationId[];
  unavailableIds: TranslationId[];
}

interface LoadedSource {
  source: BibleSource;
  files: ArchiveFiles;
  patchFiles?: ArchiveFiles;
}

const ASSET_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/bibles');

export function getDatabasePath(id: TranslationId, outputDirectory = ASSET_DIRECTORY): string {
  return path.join(outputDirectory, `${id}.db`);
}

function computeManifestEntry(
  source: BibleSource,
  outputDirectory: string,
  options: ArchiveOptions
) {
  const databasePath = getDatabasePath(source.id, outputDirectory);
  return {
    inputHash: computeInputHash(source, options),
    md5: existsSync(databasePath) ? computeMd5([databasePath]) : undefined,
  };
}

async function loadSource(
  source: BibleSource,
  options: ArchiveOptions
): Promise<LoadedSource | undefined> {
  const [files, patchFiles] = await Promise.all(
    listArchives(source).map((archive) => loadArchive(archive, options))
  );
  if (!files || (source.patch && !patchFiles)) return undefined;
  return { source, files, patchFiles };
}

async function buildDatabase(
  { source, files, patchFiles }: LoadedSource,
  outputDirectory: string
): Promise<void> {
  // Imported here so that a run with nothing to build loads neither usfm-js nor SQLite.
  const { importTranslation } = await import('./import-translation');
  const { writeDatabase } = await import('./write-database');
  try {
    const verses = importTranslation(source, files, patchFiles);
    writeFileAtomically(getDatabasePath(source.id, outputDirectory), (temporaryPath) =>
      writeDatabase(temporaryPath, source.id, verses)
    );
  } catch (error) {
    throw wrapError(`Cannot build ${source.id}.db`, error);
  }
}

/**
 * Rebuilds each database whose inputs or contents have changed. A failed download is retried only
 * after such a change or with `requireAll`, so an offline machine does not wait for it every time.
 */
export async function buildBibles({
  sources = BIBLE_SOURCES,
  outputDirectory = ASSET_DIRECTORY,
  onProgress,
  ...archiveOverrides
}: BuildOptions = {}): Promise<BuildResult> {
  const options = resolveArchiveOptions(archiveOverrides);
  const previousManifest = readManifest(outputDirectory);
  const manifest: Manifest = {};
  for (const source of sources) {
    manifest[source.id] = computeManifestEntry(source, outputDirectory, options);
  }
  const isBuilt = (id: TranslationId) => manifest[id]?.md5 !== undefined;
  const staleSources = sources.filter(
    ({ id }) =>
      manifest[id]?.inputHash !== previousManifest[id]?.inputHash ||
      manifest[id]?.md5 !== previousManifest[id]?.md5 ||
      (options.requireAll && !isBuilt(id))
  );

  // Everything loads first, because importing blocks the event loop and would time downloads out.
  const loadResults = await Promise.all(staleSources.map((source) => loadSource(source, options)));
  const loadedSources = loadResults.filter((loaded) => loaded !== undefined);

  mkdirSync(outputDirectory, { recursive: true });
  for (const [index, loadedSource] of loadedSources.entries()) {
    onProgress?.(`[${index + 1}/${loadedSources.length}] Building ${loadedSource.source.id}.db`);
    await buildDatabase(loadedSource, outputDirectory);
  }

  for (const [index, source] of staleSources.entries()) {
    if (!loadResults[index]) rmSync(getDatabasePath(source.id, outputDirectory), { force: true });
    manifest[source.id] = computeManifestEntry(source, outputDirectory, options);
  }
  writeManifest(outputDirectory, manifest);

  const ids = sources.map(({ id }) => id);
  return { builtIds: ids.filter(isBuilt), unavailableIds: ids.filter((id) => !isBuilt(id)) };
}
