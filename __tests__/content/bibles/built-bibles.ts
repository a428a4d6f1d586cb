import { copyFileSync, existsSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import { it } from 'vitest';
import { createTemporaryDirectory } from '@/__tests__/content/archives/archive-fixtures';
import { getDatabasePath } from '@/content/bibles/build-bibles';
import { formatUsfmAddress } from '@/content/versification';

const biblesById = new Map();

function parseVerseRow(row) {
  return {
    ...row,
    address: formatUsfmAddress(row),
    refs: JSON.parse(row.refs) ?? [row.ref],
    red_spans: JSON.parse(row.red_spans),
    italic_spans: JSON.parse(row.italic_spans) ?? [],
    small_caps_spans: JSON.parse(row.small_caps_spans) ?? [],
    line_starts: JSON.parse(row.line_starts),
  };
}

function readBible(translationId) {
  // node-sqlite3-wasm locks a file even to read it, and test files run in parallel.
  const copyPath = getDatabasePath(translationId, createTemporaryDirectory());
  copyFileSync(getDatabasePath(translationId), copyPath);
  const database = new Database(copyPath, { readOnly: true });
  const verses = database.all('SELECT * FROM verse ORDER BY verse_index').map(parseVerseRow);
  const chapters = database.all('SELECT * FROM chapter ORDER BY first_verse_index');
  const mappedRefs = database.all('SELECT * FROM mapped_ref');
  database.close();
  const findVerse = (address) => verses.find((verse) => verse.address === address);
  return { verses, chapters, mappedRefs, findVerse };
}

/** `it` with a `loadBible` fixture, which skips the test if the translation is not built. */
export const itWithBibles = it.extend({
  loadBible: ({ skip }, provide) =>
    provide((translationId) => {
      skip(
        !existsSync(getDatabasePath(translationId)),
        `${translationId} is not built: run npm run content -- --require-all`
      );
      if (!biblesById.has(translationId)) biblesById.set(translationId, readBible(translationId));
      return biblesById.get(translationId);
    }),
});

export function sliceSpans(text, spans) {
  return spans.map(([start, end]) => text.slice(start, end));
}
