import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { skipWithoutArchives } from '@/__tests__/support/commentary-directory';
import { readWork } from '@/content/commentary/read-work';
import { listStandardWorks } from '@/content/commentary/works';
import manifest from '@/content/commentary.json';
import { formatRef, parseRef } from '@/lib/bible/ref';

const BUILT_IN_RECORDS = manifest.filter((record) => record.format === 'jsonl');
const LEFTOVER_MARKUP =
  /\.md\b|\.htm|\]\(|<\/?[a-z]+|&[a-z]{2,};|\\|[ÃÅÂ\ufffd]|[Ee]ditor's [Nn]ote/;
const entriesById = new Map();

async function loadEntries(context, id) {
  skipWithoutArchives(context, [id]);
  if (!entriesById.has(id)) {
    const work = listStandardWorks().find((candidate) => candidate.id === id);
    entriesById.set(id, await Readable.from(await readWork(work)).toArray());
  }
  return entriesById.get(id);
}

/** Returns how many KJV verses have at least one, two and three of the works. */
async function computeCoverage(context, records) {
  const workCounts = new Map();
  for (const { id } of records) {
    const refs = new Set((await loadEntries(context, id)).flatMap((entry) => entry.refs));
    for (const ref of refs) {
      const { book, chapter, verse } = parseRef(ref);
      if (book <= 66 && chapter > 0 && verse > 0)
        workCounts.set(ref, (workCounts.get(ref) ?? 0) + 1);
    }
  }
  return [1, 2, 3].map((min) => [...workCounts.values()].filter((count) => count >= min).length);
}

describe.each(manifest)('$id', (record) => {
  test('has the listed counts and longest body', async (context) => {
    const entries = await loadEntries(context, record.id);
    const verses = entries.flatMap((entry) => entry.verses);
    expect(record).toMatchObject({
      entries: entries.length,
      books: new Set(verses.map((verse) => verse.book)).size,
      versesCovered: new Set(verses.map(formatRef)).size,
      longestBodyChars: Math.max(...entries.map((entry) => entry.body.length)),
    });
  });

  test('has each range once', async (context) => {
    const entries = await loadEntries(context, record.id);
    expect(new Set(entries.map((entry) => entry.sourceRange)).size).toBe(entries.length);
  });

  test('has no leftover markup', async (context) => {
    const entries = await loadEntries(context, record.id);
    const leftovers = entries
      .filter((entry) => LEFTOVER_MARKUP.test(entry.body))
      .map((entry) => `${entry.sourceRange} ${entry.body.match(LEFTOVER_MARKUP)}`);
    expect(leftovers).toEqual([]);
  });
});

test.each(BUILT_IN_RECORDS)('$file has the listed checksum', ({ file, sha256 }) => {
  expect(
    createHash('sha256')
      .update(readFileSync(`content/${file}`))
      .digest('hex')
  ).toBe(sha256);
});

test('the built-in works have the documented coverage', async (context) => {
  expect(await computeCoverage(context, BUILT_IN_RECORDS)).toEqual([31_093, 4003, 74]);
});

test('all seven works have the documented coverage', async (context) => {
  expect(await computeCoverage(context, manifest)).toEqual([31_100, 27_744, 23_542]);
});

test('Haydock covers the deuterocanonical books', async (context) => {
  const verses = (await loadEntries(context, 'haydock')).flatMap((entry) => entry.verses);
  const verseCounts = [67, 68, 69, 70, 71, 72, 73].map(
    (book) => new Set(verses.filter((verse) => verse.book === book).map(formatRef)).size
  );
  expect(verseCounts).toEqual([174, 215, 202, 949, 104, 386, 282]);
});

test.for([
  ['haydock', 'PSA 12:6'],
  ['jfb', 'HEB 13:2'],
  ['jfb', 'HEB 13:7'],
  ['wesley', 'JOB 39:30'],
])('%s has a note on %s once its verse numbers are corrected', async ([id, range], context) => {
  const entries = await loadEntries(context, id);
  expect(entries.map((entry) => entry.sourceRange)).toContain(range);
});

test.for(['JOS 21:36', 'ROM 4:5'])(
  'Haydock on %s continues past its misplaced end marker',
  async (range, context) => {
    const entries = await loadEntries(context, 'haydock');
    expect(entries.find((entry) => entry.sourceRange === range).body).toMatch(/\(Calmet\)$/);
  }
);
