// An utterance has one fixed volume, so the fade is a series of short utterances.

export const FADE_DURATION_MS = 5000;

const MILLISECONDS_PER_CHARACTER = 65;
const FADE_WORD_COUNT = 2;
const MIN_VOLUME = 0.1;

export function estimateSpeechDurationMs(text: string): number {
  return text.length * MILLISECONDS_PER_CHARACTER;
}

/**
 * Returns the prefix of `text` to speak next, when playback ends in `remainingMs` (Infinity for
 * never). It ends where the fade is estimated to start, since some engines report no boundaries.
 */
export function planUtterance(text: string, remainingMs: number): { text: string; volume: number } {
  const wordEnds = Array.from(text.matchAll(/\S+\s*/g), (word) => word.index + word[0].length);
  const fadeOffset = (remainingMs - FADE_DURATION_MS) / MILLISECONDS_PER_CHARACTER;
  const fullVolumeWordCount = wordEnds.filter((wordEnd) => wordEnd <= fadeOffset).length;
  const wordCount = Math.max(fullVolumeWordCount, FADE_WORD_COUNT);
  return {
    text: text.slice(0, wordEnds[wordCount - 1]),
    volume: Math.min(Math.max(remainingMs / FADE_DURATION_MS, MIN_VOLUME), 1),
  };
}
