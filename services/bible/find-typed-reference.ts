import { getBook } from '@/lib/bible/books';
import { parseReference } from '@/lib/bible/parse-reference';
import { formatChapterLabel, formatVerseLabel } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import type { Bible } from './bible';

type TypedReferenceResult =
  | { outcome: 'found'; verse: Verse }
  | { outcome: 'book'; book: number }
  /** The reference is readable, and `label` names what the translation does not have. */
  | { outcome: 'missing'; label: string }
  | { outcome: 'unreadable' };

/** Reads `input` in the translation's own numbering. */
export async function findTypedReference(
  bible: Bible,
  input: string
): Promise<TypedReferenceResult> {
  const { language } = TRANSLATIONS[bible.translationId];
  const reference = parseReference(input, language);
  if (!reference) return { outcome: 'unreadable' };
  const { book, chapter, verse } = reference;

  if (!bible.chapters.some((candidate) => candidate.book === book)) {
    return { outcome: 'missing', label: getBook(book)[language] };
  }
  if (chapter === undefined) return { outcome: 'book', book };

  const range = bible.findChapter({ book, chapter });
  if (!range) return { outcome: 'missing', label: formatChapterLabel({ book, chapter }, language) };

  const [match] =
    verse === undefined
      ? await bible.loadVerses(range.firstIndex, range.firstIndex)
      : [await bible.findByAddress({ book, chapter, verse })];
  if (match) return { outcome: 'found', verse: match };
  return {
    outcome: 'missing',
    label: formatVerseLabel({ book, chapter, verse: verse ?? 1 }, language),
  };
}
