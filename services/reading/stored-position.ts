import type { VerseLocation } from '@/lib/bible/verse';
import type { JumpOrigin } from '@/lib/bible/verse-link';
import type { ReaderDatabase } from '@/services/database/reader-database';

/** What the reader knows as their place. */
export interface ReadingPosition extends VerseLocation {
  /** This device's clock when it was read here. Null for the initial position and a synced one. */
  readAt: number | null;
}

export interface StoredPosition {
  position: ReadingPosition;
  /** The verse on screen, while that is away from `position`. */
  jump: (VerseLocation & { origin: JumpOrigin }) | null;
}

export async function loadPosition(database: ReaderDatabase): Promise<StoredPosition | undefined> {
  const [storedPosition] = await database.readTable<StoredPosition>(
    'reading_position',
    `json_object('jump', json(jump), 'position', json_object('translationId', translation_id,
      'book', book, 'chapter', chapter, 'verse', verse, 'readAt', read_at))`
  );
  return storedPosition;
}

export function savePosition(database: ReaderDatabase, { position, jump }: StoredPosition): void {
  const { translationId, book, chapter, verse, readAt } = position;
  database.queueWrite(
    'reading_position',
    `REPLACE INTO reading_position (id, translation_id, book, chapter, verse, read_at, jump)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [translationId, book, chapter, verse, readAt, jump && JSON.stringify(jump)]
  );
}
