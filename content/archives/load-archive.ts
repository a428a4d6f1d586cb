import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { type Archive, type ArchiveOptions, resolveArchiveOptions } from './archive';
import { downloadTarball } from './download-tarball';
import { type ArchiveFiles, readTarball } from './read-tarball';
import { wrapError } from './wrap-error';

export type { Archive, ArchiveFiles, ArchiveOptions };

/** Returns the path of the archive's tarball. The mirror takes precedence over the cache. */
export function findArchivePath(
  archive: Archive,
  overrides?: Partial<ArchiveOptions>
): string | undefined {
  const { builtInDirectory, mirrorDirectory, cacheDirectory } = resolveArchiveOptions(overrides);
  const directories = archive.git ? [mirrorDirectory, cacheDirectory] : [builtInDirectory];
  return directories
    .map((directory) => path.join(directory, path.basename(archive.file)))
    .find((tarballPath) => existsSync(tarballPath));
}

/** Whether `loadArchive` would need no download. Does not verify the checksum. */
export function isArchiveOnDisk(archive: Archive, overrides?: Partial<ArchiveOptions>): boolean {
  return findArchivePath(archive, overrides) !== undefined;
}

/**
 * Returns the verified files of `archive`, downloading it into the cache if it is not on disk.
 * Returns undefined if the download fails, unless `requireAll` is set. A damaged archive throws.
 */
export async function loadArchive(
  archive: Archive,
  overrides?: Partial<ArchiveOptions>
): Promise<ArchiveFiles | undefined> {
  const options = resolveArchiveOptions(overrides);
  const tarballPath = findArchivePath(archive, options);
  if (tarballPath) return readTarball(tarballPath, archive.contentSha256);
  if (!archive.git) throw new Error(`Built-in archive ${archive.file} is missing`);

  const cachePath = path.join(options.cacheDirectory, path.basename(archive.file));
  const temporaryPath = `${cachePath}.${randomUUID()}.tmp`;
  await mkdir(options.cacheDirectory, { recursive: true });
  try {
    await downloadTarball(archive.git, temporaryPath, options);
  } catch (error) {
    if (!options.requireAll) return undefined;
    throw wrapError(
      `Archive ${archive.id} is not in ${options.mirrorDirectory} and its download failed`,
      error
    );
  }

  try {
    const files = await readTarball(temporaryPath, archive.contentSha256);
    await rename(temporaryPath, cachePath);
    return files;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
