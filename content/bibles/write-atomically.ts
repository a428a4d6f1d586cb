import { renameSync, rmSync } from 'node:fs';

/** Has `writeFile` write a temporary file, then renames it, so `filePath` is never partial. */
export function writeFileAtomically(
  filePath: string,
  writeFile: (temporaryPath: string) => void
): void {
  const temporaryPath = `${filePath}.${crypto.randomUUID()}.tmp`;
  try {
    writeFile(temporaryPath);
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
