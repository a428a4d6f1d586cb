import { estimateSpeechDurationMs } from '@/lib/listen/fade';
import type { LoadedVerses } from '@/services/reading/reading-state';

export function isChapterEnd({ bible, verse }: LoadedVerses): boolean {
  return bible.findChapter(verse)?.lastIndex === verse.index;
}

/** Estimates the time to speak the rest of the chapter. Infinite until its last verse is loaded. */
export function estimateRestOfChapterMs({ bible, verse, nearbyVerses }: LoadedVerses): number {
  const lastIndex = bible.findChapter(verse)?.lastIndex;
  if (!nearbyVerses.some(({ index }) => index === lastIndex)) return Number.POSITIVE_INFINITY;
  return nearbyVerses
    .filter(({ book, chapter }) => book === verse.book && chapter === verse.chapter)
    .filter(({ index }) => index > verse.index)
    .reduce((totalMs, { text }) => totalMs + estimateSpeechDurationMs(text), 0);
}
