import { createPreview, splitIntoParagraphs } from '@/lib/study/entry-text';
import type { LabelledEntry } from './entry-ranges';

/** One slice of an entry's card. A long entry has many, so the list mounts only those on screen. */
export interface EntryRow {
  key: string;
  entry: LabelledEntry;
  text: string;
  isFirst: boolean;
  isLast: boolean;
  fold: 'none' | 'folded' | 'expanded';
}

export function createEntryRows(entry: LabelledEntry, isExpanded: boolean): EntryRow[] {
  const preview = createPreview(entry.body);
  const wholeCard = { key: `${entry.id}/0`, entry, isFirst: true, isLast: true };
  if (preview === undefined) return [{ ...wholeCard, text: entry.body, fold: 'none' }];
  if (!isExpanded) return [{ ...wholeCard, text: preview, fold: 'folded' }];

  return splitIntoParagraphs(entry.body).map((text, index, paragraphs) => ({
    key: `${entry.id}/${index}`,
    entry,
    text,
    isFirst: index === 0,
    isLast: index === paragraphs.length - 1,
    fold: 'expanded',
  }));
}
