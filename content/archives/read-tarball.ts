import { createHash } from 'node:crypto';
import { list } from 'tar';
import { wrapError } from './wrap-error';

/** File contents by path within the archive, in byte order of the paths. */
export type ArchiveFiles = Map<string, Buffer>;

async function readRegularFiles(tarballPath: string): Promise<ArchiveFiles> {
  const entries: { path: string; chunks: Buffer[] }[] = [];
  await list({
    file: tarballPath,
    strict: true,
    onReadEntry: (entry) => {
      if (entry.type !== 'File') return;
      const chunks: Buffer[] = [];
      entry.on('data', (chunk) => chunks.push(chunk));
      entries.push({ path: entry.path, chunks });
    },
  });
  entries.sort((left, right) => Buffer.compare(Buffer.from(left.path), Buffer.from(right.path)));
  return new Map(entries.map((entry) => [entry.path, Buffer.concat(entry.chunks)]));
}

/** Reads a tarball into memory. Throws, naming the file, unless it matches `expectedSha256`. */
export async function readTarball(
  tarballPath: string,
  expectedSha256: string
): Promise<ArchiveFiles> {
  try {
    const files = await readRegularFiles(tarballPath);
    const hash = createHash('sha256');
    for (const contents of files.values()) hash.update(contents);
    const actualSha256 = hash.digest('hex');
    if (actualSha256 !== expectedSha256) {
      throw new Error(`expected contentSha256 ${expectedSha256}, got ${actualSha256}`);
    }
    return files;
  } catch (error) {
    throw wrapError(`Archive ${tarballPath} is damaged`, error);
  }
}
