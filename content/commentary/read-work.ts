import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import {
  type Archive,
  type ArchiveFiles,
  type ArchiveOptions,
  loadArchive,
} from '@/content/archives/load-archive';
import toKjv from '@/content/to-kjv.json';
import { correctVerseNumbers, ERRATA } from './errata';
import { readJsonlEntries } from './jsonl-entries';
import { readMarkdownPage } from './markdown-pages';
import { type CommentaryEntry, createEntry, mergeNotes } from './note';
import { readUsfmFootnotes } from './usfm-footnotes';
import type { PinnedWork, Work } from './works';

/** Increment when a reader or the errata change, so that the next import reads every work again. */
const READER_VERSION = 1;

const FILE_READERS = { 'usfm-footnotes': readUsfmFootnotes, 'markdown-pages': readMarkdownPage };

export function getArchive({ id, file, contentSha256, digitalSource }: PinnedWork): Archive {
  return { id, file, contentSha256, git: digitalSource };
}

async function* readArchiveEntries(
  work: PinnedWork,
  files: ArchiveFiles
): AsyncGenerator<CommentaryEntry> {
  const errata = ERRATA[work.id] ?? {};
  for (const contents of files.values()) {
    const notes = FILE_READERS[work.format](contents.toString(), errata);
    for (const note of mergeNotes(correctVerseNumbers(notes, errata))) {
      yield createEntry(note, work.versification);
    }
    // Parsing is synchronous, and a server may share the event loop.
    await setImmediate();
  }
}

/** Streams the entries of `work`. Returns undefined if its pinned archive is unavailable. */
export async function readWork(
  work: Work,
  archiveOptions?: Partial<ArchiveOptions>
): Promise<AsyncIterable<CommentaryEntry> | undefined> {
  if (work.format === 'jsonl') return readJsonlEntries(work.file, work.versification);
  const files = await loadArchive(getArchive(work), archiveOptions);
  return files && readArchiveEntries(work, files);
}

/** Hashes everything that determines the stored form of `work`, without parsing its text. */
export async function computeFingerprint({ file, ...metadata }: Work): Promise<string> {
  const mapping = metadata.versification === 'vul' ? toKjv.dra : null;
  const hash = createHash('sha256').update(JSON.stringify([READER_VERSION, metadata, mapping]));
  // The metadata of a pinned work already has the checksum of its contents.
  if (metadata.format === 'jsonl') {
    for await (const chunk of createReadStream(file)) hash.update(chunk);
  }
  return hash.digest('hex');
}
