import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { wrapError } from '@/content/archives/wrap-error';
import { findBookNumber } from '@/lib/bible/books';
import {
  createIntegerSchema,
  createTextSchema,
  decodeUtf8,
  parseJson,
  parseRecord,
} from './json-input';
import { type CommentaryEntry, createEntry } from './note';
import type { Versification } from './verse-range';

const MAX_BODY_LENGTH = 200_000;
const MAX_LINE_BYTES = 4_000_000;
const LINE_FEED = 0x0a;
const LINE_FORM = 'one JSON object on each line';

const bookSchema = z.string('must be a USFM code such as "JHN"').transform((code, context) => {
  const book = findBookNumber(code.trim().toUpperCase());
  if (book === undefined) context.addIssue(`must be a USFM code such as "JHN", got "${code}"`);
  return book ?? z.NEVER;
});
const numberSchema = createIntegerSchema(0, 999);
const noteSchema = z.object(
  {
    book: bookSchema,
    chapter: numberSchema,
    verse: numberSchema,
    endChapter: numberSchema,
    endVerse: numberSchema,
    body: createTextSchema(MAX_BODY_LENGTH),
  },
  `expected ${LINE_FORM}`
);

function openFile(filePath: string): AsyncIterable<Buffer> {
  const file = createReadStream(filePath);
  // pipeline destroys the returned stream with any error, so the callback has nothing to do.
  return /\.gz$/i.test(filePath) ? pipeline(file, createGunzip(), () => {}) : file;
}

/** Splits bytes rather than text, so that a decoding error can be traced to its line. */
async function* splitLines(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let pending = Buffer.alloc(0);
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    for (let end = pending.indexOf(LINE_FEED); end !== -1; end = pending.indexOf(LINE_FEED)) {
      yield pending.subarray(0, end);
      pending = pending.subarray(end + 1);
    }
    if (pending.length > MAX_LINE_BYTES) throw new Error(`line exceeds ${MAX_LINE_BYTES} bytes`);
  }
  yield pending;
}

/** Streams a `.jsonl` or `.jsonl.gz` file. An error starts with `filePath:lineNumber`. */
export async function* readJsonlEntries(
  filePath: string,
  versification: Versification
): AsyncGenerator<CommentaryEntry> {
  const lineNumbersByRange = new Map<string, number>();
  let lineNumber = 1;

  function parseEntry(line: string): CommentaryEntry {
    const entry = createEntry(parseRecord(noteSchema, parseJson(line, LINE_FORM)), versification);
    const earlierLineNumber = lineNumbersByRange.get(entry.sourceRange);
    if (earlierLineNumber) {
      throw new Error(`${entry.sourceRange} already has an entry on line ${earlierLineNumber}`);
    }
    lineNumbersByRange.set(entry.sourceRange, lineNumber);
    return entry;
  }

  try {
    for await (const bytes of splitLines(openFile(filePath))) {
      const line = decodeUtf8(bytes).trim();
      if (line !== '') yield parseEntry(line);
      lineNumber++;
    }
  } catch (error) {
    throw wrapError(`${filePath}:${lineNumber}`, error);
  }
  if (lineNumbersByRange.size === 0) throw new Error(`${filePath}: the file has no entries`);
}
