import { formatRangeLabel, parseRef, type Ref, type VerseAddress } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { StudyEntry } from '@/services/api/generated';
import type { Bible } from '@/services/bible/bible';

export interface LabelledEntry extends StudyEntry {
  /** The verses that the entry covers, in the numbering and language of the reader's translation. */
  rangeLabel: string;
}

export async function labelEntryRanges(
  bible: Bible,
  entries: readonly StudyEntry[]
): Promise<LabelledEntry[]> {
  const renumberedVerses = await bible.listRenumberedVerses();

  function findAddresses(ref: Ref): VerseAddress[] {
    const renumbered = renumberedVerses.filter((verse) => verse.ref === ref);
    const address = parseRef(ref);
    if (renumbered.length > 0 || !address) return renumbered;
    // A Psalm's title (verse 0) stands with verse 1.
    return [{ ...address, verse: Math.max(address.verse, 1) }];
  }

  return entries.map((entry) => {
    const addresses = [...findAddresses(entry.startRef), ...findAddresses(entry.endRef)].sort(
      (left, right) => left.chapter - right.chapter || left.verse - right.verse
    );
    const [start] = addresses;
    const end = addresses.at(-1);
    const { language } = TRANSLATIONS[bible.translationId];
    return { ...entry, rangeLabel: start && end ? formatRangeLabel(start, end, language) : '' };
  });
}
