import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { resolveArchiveOptions } from '@/content/archives/archive';
import { isArchiveOnDisk } from '@/content/archives/load-archive';
import { getArchive } from '@/content/commentary/read-work';
import { listStandardWorks } from '@/content/commentary/works';

export function createWorkRecord(id, overrides = {}) {
  return {
    id,
    author: 'Sample Author',
    work: 'Sample Notes',
    tradition: 'Anglican',
    year: 1850,
    citation: 'Sample Notes. London, 1850.',
    retrievedAt: '2027-01-05',
    file: `${id}.jsonl`,
    ...overrides,
  };
}

/** A line of an entries file, on a verse of John 3 unless overridden. */
export function createLine(verse, overrides = {}) {
  const range = { book: 'JHN', chapter: 3, verse, endChapter: 3, endVerse: verse };
  return JSON.stringify({ ...range, body: `On verse ${verse}.`, ...overrides });
}

/** Writes `files`, by name, into a directory that lasts until the end of the test. */
export function writeDirectory(files) {
  const directory = mkdtempSync(path.join(tmpdir(), 'wicklight-commentary-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, contents] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), contents);
  }
  return directory;
}

/** Writes an operator's directory. `linesById` has each work's lines. */
export function writeWorks(linesById, overrides = {}) {
  const works = Object.entries(linesById);
  return writeDirectory({
    'sources.json': JSON.stringify(works.map(([id]) => createWorkRecord(id, overrides))),
    ...Object.fromEntries(works.map(([id, lines]) => [`${id}.jsonl`, lines.join('\n')])),
  });
}

/** Skips the test if a pinned work among `ids` is not on disk, unless all content is required. */
export function skipWithoutArchives(context, ids) {
  const missingIds = listStandardWorks()
    .filter((work) => ids.includes(work.id) && work.format !== 'jsonl')
    .filter((work) => !isArchiveOnDisk(getArchive(work)))
    .map((work) => work.id);
  context.skip(
    missingIds.length > 0 && !resolveArchiveOptions().requireAll,
    `pinned archives are not on disk: ${missingIds.join(', ')}`
  );
}
