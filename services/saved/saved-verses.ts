import { createStore } from 'zustand/vanilla';
import type { Ref } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import type { ReaderDatabase } from '@/services/database/reader-database';

export interface SavedVerse {
  ref: Ref;
  /** The translation it was saved in, which shows it when the current one lacks the verse. */
  translationId: TranslationId;
  createdAt: number;
}

export type SavedVerses = Awaited<ReturnType<typeof loadSavedVerses>>;

export async function loadSavedVerses(database: ReaderDatabase) {
  const rows = await database.readTable<SavedVerse>(
    'saved_verse',
    "json_object('ref', ref, 'translationId', translation_id, 'createdAt', created_at)"
  );
  const store = createStore<{ byRef: ReadonlyMap<Ref, SavedVerse> }>(() => ({
    byRef: new Map(rows.map((row) => [row.ref, row])),
  }));

  return {
    store,

    addVerse(saved: SavedVerse): void {
      store.setState(({ byRef }) => ({ byRef: new Map(byRef).set(saved.ref, saved) }));
      database.queueWrite(
        `saved_verse/${saved.ref}`,
        'REPLACE INTO saved_verse (ref, translation_id, created_at) VALUES (?, ?, ?)',
        [saved.ref, saved.translationId, saved.createdAt]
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
