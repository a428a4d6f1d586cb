import { createStore } from 'zustand/vanilla';
import type { Ref } from '@/lib/bible/ref';
import type { VerseLocation } from '@/lib/bible/verse';
import type { ReaderDatabase } from '@/services/database/reader-database';

/** Found by `ref` in any translation. The location is where it was saved: verses can share a ref. */
export interface SavedVerse extends VerseLocation {
  ref: Ref;
  createdAt: number;
}

interface SavedState {
  byRef: ReadonlyMap<Ref, SavedVerse>;
  isLoaded: boolean;
}

export function createSavedVerses(database: ReaderDatabase) {
  const store = createStore<SavedState>(() => ({ byRef: new Map(), isLoaded: false }));

  return {
    store,

    /** Keeps any verse that was saved while the query ran. */
    async loadVerses(): Promise<void> {
      const rows = await database.readTable<SavedVerse>(
        'saved_verse',
        `json_object('ref', ref, 'translationId', translation_id,
          'book', book, 'chapter', chapter, 'verse', verse, 'createdAt', created_at)`
      );
      const entries = rows.map((row) => [row.ref, row] as const);
      store.setState(({ byRef }) => ({ byRef: new Map([...entries, ...byRef]), isLoaded: true }));
    },

    addVerse(saved: SavedVerse): void {
      store.setState(({ byRef }) => ({ byRef: new Map(byRef).set(saved.ref, saved) }));
      database.queueWrite(
        `saved_verse/${saved.ref}`,
        `REPLACE INTO saved_verse (ref, translation_id, book, chapter, verse, created_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [saved.ref, saved.translationId, saved.book, saved.chapter, saved.verse, saved.createdAt]
      );
    },

    removeVerse(ref: Ref): void {
      const byRef = new Map(store.getState().byRef);
      byRef.delete(ref);
      store.setState({ byRef });
      database.queueWrite(`saved_verse/${ref}`, 'DELETE FROM saved_verse WHERE ref = ?', [ref]);
    },
  };
}
