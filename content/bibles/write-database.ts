import { writeFileSync } from 'node:fs';
import { Database, type SQLiteValue } from 'node-sqlite3-wasm';
import { convertToRefs } from '@/content/versification';
import { formatRef, parseRef } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import type { ImportedVerse } from './import-translation';

// journal_mode is DELETE because the file is shipped alone, without a WAL beside it.
const SCHEMA = `
  PRAGMA journal_mode = DELETE;
  CREATE TABLE verse (
    verse_index INTEGER PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    ref TEXT NOT NULL,
    refs TEXT,
    text TEXT NOT NULL,
    title TEXT,
    red_spans TEXT NOT NULL,
    italic_spans TEXT,
    small_caps_spans TEXT,
    line_starts TEXT
  );
  CREATE TABLE chapter (
    first_verse_index INTEGER PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse_count INTEGER NOT NULL
  );
  CREATE TABLE mapped_ref (
    ref TEXT NOT NULL,
    verse_index INTEGER NOT NULL,
    PRIMARY KEY (ref, verse_index)
  ) WITHOUT ROWID;
`;
const INSERT_VERSE = 'INSERT INTO verse VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';
const INSERT_MAPPED_REF = 'INSERT INTO mapped_ref VALUES (?, ?)';
const INSERT_CHAPTERS = `
  INSERT INTO chapter
  SELECT MIN(verse_index), book, chapter, COUNT(*) FROM verse GROUP BY book, chapter
`;

function serializeUnlessEmpty(items: readonly unknown[]): string | null {
  return items.length > 0 ? JSON.stringify(items) : null;
}

function createRows(translationId: TranslationId, verses: ImportedVerse[]) {
  const verseRows: SQLiteValue[][] = [];
  const mappedRefRows: SQLiteValue[][] = [];
  for (const [verseIndex, verse] of verses.entries()) {
    const refs = convertToRefs(translationId, verse);
    const primaryRef = refs.find((ref) => parseRef(ref)?.verse !== 0) ?? refs[0];
    verseRows.push([
      verseIndex,
      verse.book,
      verse.chapter,
      verse.verse,
      primaryRef ?? null,
      refs.length > 1 ? JSON.stringify(refs) : null,
      verse.text,
      verse.title,
      JSON.stringify(verse.redSpans),
      serializeUnlessEmpty(verse.italicSpans),
      serializeUnlessEmpty(verse.smallCapsSpans),
      serializeUnlessEmpty(verse.lineStarts),
    ]);
    if (refs.some((ref) => ref !== formatRef(verse))) {
      mappedRefRows.push(...refs.map((ref) => [ref, verseIndex]));
    }
  }
  return { verseRows, mappedRefRows };
}

function insertRows(database: Database, sql: string, rows: SQLiteValue[][]): void {
  const statement = database.prepare(sql);
  try {
    for (const row of rows) statement.run(row);
  } finally {
    statement.finalize();
  }
}

/** Creates a database at `databasePath`. The same `verses` always give the same bytes. */
export function writeDatabase(
  databasePath: string,
  translationId: TranslationId,
  verses: ImportedVerse[]
): void {
  const { verseRows, mappedRefRows } = createRows(translationId, verses);
  // node-sqlite3-wasm would create the file readable by its owner only.
  writeFileSync(databasePath, '');
  const database = new Database(databasePath);
  try {
    database.exec(SCHEMA);
    database.exec('BEGIN');
    insertRows(database, INSERT_VERSE, verseRows);
    insertRows(database, INSERT_MAPPED_REF, mappedRefRows);
    database.exec(INSERT_CHAPTERS);
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}
