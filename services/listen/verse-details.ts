import { formatChapterLabel } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import { estimateSpeechDurationMs } from '@/lib/listen/fade';
import type { VerseView } from '@/services/reading/reading-state';
import type { PlaybackMetadata } from './background-playback';

export function buildMetadata(verse: Verse): PlaybackMetadata {
  const { name, language } = TRANSLATIONS[verse.translationId];
  return { title: formatChapterLabel(verse, language), artist: name };
}

export function isChapterEnd({ bible, verse }: VerseView): boolean {
  return bible.findChapter(verse)?.lastIndex === verse.index;
}

/** Estimates the time to speak the loaded verses that follow `verse` in its chapter. */
export function estimateRestOfChapterMs({ verse, nearbyVerses }: VerseView): number {
  return nearbyVerses
    .filter(({ book, chapter }) => book === verse.book && chapter === verse.chapter)
    .filter(({ index }) => index > verse.index)
    .reduce((totalMs, { text }) => totalMs + estimateSpeechDurationMs(text), 0);
}
