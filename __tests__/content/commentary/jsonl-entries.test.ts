import path from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createLine, writeDirectory } from '@/__tests__/support/commentary-directory';
import { readJsonlEntries } from '@/content/commentary/jsonl-entries';

const BODY = 'Café.\n\nSecond paragraph.';
const CLEAN_LINE = createLine(16, { body: BODY });

function readEntries(contents, fileName = 'notes.jsonl') {
  const filePath = path.join(writeDirectory({ [fileName]: contents }), fileName);
  return Readable.from(readJsonlEntries(filePath, 'eng')).toArray();
}

test.each(
  [
    ['a clean file', CLEAN_LINE],
    ['gzip', gzipSync(CLEAN_LINE), 'notes.jsonl.gz'],
    ['a byte-order mark', `\ufeff${CLEAN_LINE}`],
    ['CRLF and blank lines', `\r\n${CLEAN_LINE}\r\n  \r\n`],
    ['quoted numbers', createLine('16', { body: BODY })],
    ['a lower-case book code', createLine(16, { body: BODY, book: 'jhn' })],
    ['no-break spaces', createLine(16, { body: BODY.replaceAll(' ', '\u00a0') })],
    ['an unknown field', createLine(16, { body: BODY, page: 4 })],
    [
      'a padded NFD body with CRLF',
      createLine(16, { body: ' Cafe\u0301.\r\n\r\nSecond paragraph. ' }),
    ],
  ].map(([name, contents, fileName]) => ({ name, contents, fileName }))
)('reads $name', async ({ contents, fileName }) => {
  expect(await readEntries(contents, fileName)).toMatchObject([
    { sourceRange: 'JHN 3:16', refs: ['43.3.16'], body: BODY },
  ]);
});

test('keeps multibyte characters whole across chunks', async () => {
  const body = 'λόγος—'.repeat(30_000);
  expect(await readEntries(createLine(1, { body }))).toMatchObject([{ body }]);
});

test.each([
  ['invalid JSON', '{"book":', 'expected one JSON object on each line'],
  ['an array', '[]', 'expected one JSON object on each line'],
  ['a missing field', createLine(2, { endVerse: undefined }), '"endVerse" is missing'],
  ['a fractional verse', createLine(2.5), '"verse" must be an integer'],
  ['a book name', createLine(2, { book: 'John' }), '"book" must be a USFM code'],
  ['a verse that does not exist', createLine(37), 'JHN 3:37 does not exist'],
  ['a blank body', createLine(2, { body: ' \n' }), '"body" is empty'],
  ['NUL', createLine(2, { body: 'a\0' }), '"body" has a control character'],
  ['a lone surrogate', createLine(2, { body: 'a\ud800' }), 'lone surrogate'],
  ['a body over the limit', createLine(2, { body: 'a'.repeat(200_001) }), 'more than 200000'],
  ['a line over the limit', 'a'.repeat(4_100_000), 'line exceeds 4000000 bytes'],
  ['a repeated range', createLine(1), 'JHN 3:1 already has an entry on line 1'],
  ['Latin-1', Buffer.from(CLEAN_LINE, 'latin1'), 'utf-8'],
])('names the file and line of %s', async (_name, line, expectedMessage) => {
  const contents = Buffer.concat([Buffer.from(`${createLine(1)}\n\n`), Buffer.from(line)]);
  await expect(readEntries(contents)).rejects.toThrow(
    new RegExp(`notes\\.jsonl:3: .*${expectedMessage}`)
  );
});

test('rejects a truncated gzip file', async () => {
  const contents = gzipSync(`${CLEAN_LINE}\n`).subarray(0, -4);
  await expect(readEntries(contents, 'notes.jsonl.gz')).rejects.toThrow('unexpected end of file');
});

test('rejects a file without entries', async () => {
  await expect(readEntries('\n')).rejects.toThrow('notes.jsonl: the file has no entries');
});
