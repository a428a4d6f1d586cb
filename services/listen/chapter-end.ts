import { estimateSpeechDurationMs } from '@/lib/listen/fade';
import type { LoadedVerses } from '@/services/reading/reading-state';

export function isChapterEnd({ bible, verse }: LoadedVerses): boolean {
  return bible.findChapter(verse)?.lastIndex === verse.index;
}

/** Estimates the time to speak the loaded verses that follow `verse` in its chapter. */
export function estimateRestOfChapterMs({ verse, nearbyVerses }: LoadedVerses): number {
  return nearbyVerses
    .filter(({ book, chapter }) => book === verse.book && chapter === verse.chapter)
    .filter(({ index }) => index > verse.index)
    .reduce((totalMs, { text }) => totalMs + estimateSpeechDurationMs(text), 0);
}
