import { cacheResult } from '@/lib/async/cache-result';
import { formatRef, parseRef, type Ref, type VerseAddress } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import { selectAsJson } from '@/services/database/select-json';
import type { SqlDatabase, SqlValue } from '@/services/database/sql-database';
import { selectVerses } from './verse-rows';

export interface Chapter {
  book: number;
  chapter: number;
  firstIndex: number;
  lastIndex: number;
}

type RenumberedVerse = VerseAddress & { ref: Ref };

export type Bible = Awaited<ReturnType<typeof openBible>>;

const CHAPTER_JSON = `json_object('book', book, 'chapter', chapter,
  'firstIndex', first_verse_index, 'lastIndex', first_verse_index + verse_count - 1)`;

/** Queries over one translation's database. Addresses are in that translation's own numbering. */
export async function openBible(translationId: TranslationId, database: SqlDatabase) {
  const chaptersSql = 'SELECT * FROM chapter ORDER BY first_verse_index';
  const chapters = await selectAsJson<Chapter>(database, CHAPTER_JSON, chaptersSql);

  function queryVerses(condition: string, parameters: SqlValue[]): Promise<Verse[]> {
    return selectVerses(database, translationId, condition, parameters);
  }

  function findChapter({ book, chapter }: Omit<VerseAddress, 'verse'>): Chapter | undefined {
    return chapters.find((candidate) => candidate.book === book && candidate.chapter === chapter);
  }

  /** Both indexes are inclusive, and may lie outside the translation. */
  function loadVerses(firstIndex: number, lastIndex: number): Promise<Verse[]> {
    return queryVerses('verse_index BETWEEN ? AND ?', [firstIndex, lastIndex]);
  }

  async function findByAddress(address: VerseAddress): Promise<Verse | undefined> {
    const chapter = findChapter(address);
    if (!chapter) return undefined;
    const parameters = [chapter.firstIndex, chapter.lastIndex, address.verse];
    const [verse] = await queryVerses('verse_index BETWEEN ? AND ? AND verse = ?', parameters);
    return verse;
  }

  /** Returns the first verse that covers `ref`. */
  async function findByRef(ref: Ref): Promise<Verse | undefined> {
    const address = parseRef(ref);
    if (!address) return undefined;
    const chapter = findChapter(address);
    const [verse] = await queryVerses(
      `verse_index IN (
        SELECT verse_index FROM mapped_ref WHERE ref = ?
        UNION SELECT verse_index FROM verse WHERE verse_index BETWEEN ? AND ? AND ref = ?)`,
      [ref, chapter?.firstIndex ?? null, chapter?.lastIndex ?? null, ref]
    );
    // Where a Psalm's title (verse 0) is not a verse of its own, it stands above verse 1.
    return (
      verse ?? (address.verse === 0 ? findByRef(formatRef({ ...address, verse: 1 })) : undefined)
    );
  }

  /** Each verse that covers a ref under a different number. Loaded once: there are few. */
  const listRenumberedVerses = cacheResult(() =>
    selectAsJson<RenumberedVerse>(
      database,
      "json_object('ref', ref, 'book', book, 'chapter', chapter, 'verse', verse)",
      'SELECT mapped_ref.ref, book, chapter, verse FROM mapped_ref JOIN verse USING (verse_index)'
    )
  );

  /** Returns the first verse after `index` whose ref has a book number up to `maxRefBook`. */
  async function findNextVerse(index: number, maxRefBook: number): Promise<Verse | undefined> {
    const [verse] = await queryVerses(
      `verse_index = (SELECT verse_index FROM verse
        WHERE verse_index > ? AND CAST(ref AS INTEGER) <= ? ORDER BY verse_index LIMIT 1)`,
      [index, maxRefBook]
    );
    return verse;
  }

  return {
    translationId,
    chapters,
    verseCount: (chapters.at(-1)?.lastIndex ?? -1) + 1,
    findChapter,
    loadVerses,
    findByAddress,
    findByRef,
    findNextVerse,
    listRenumberedVerses,
  };
}
