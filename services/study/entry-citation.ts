import { t } from 'i18next';
import { formatDate } from '@/services/language/format';
import type { LabelledEntry } from './entry-ranges';
import { formatTradition } from './traditions';

export function formatSourceCitation({
  citation,
  retrievedAt,
}: {
  citation: string;
  retrievedAt: string;
}): string {
  return t('study.citation', { citation, date: formatDate(retrievedAt, 'long') });
}

/** The text to copy or share. It always carries the label and the citation. */
export function formatSharedEntry(entry: LabelledEntry): string {
  const heading = t('study.sharedHeading', { reference: entry.rangeLabel });
  const byline = `${entry.author}, ${entry.work} (${formatTradition(entry.tradition)}, ${entry.year})`;
  return `${heading}\n${byline}\n\n${entry.body}\n\n${formatSourceCitation(entry)}`;
}
