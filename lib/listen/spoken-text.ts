import type { Verse } from '@/lib/bible/verse';

const UPPERCASE_WORD = /([A-ZÀ-ÖØ-Þ])([A-ZÀ-ÖØ-Þ]+(?:['’]S\b)?)/g;
const SUPPLIED_WORD_BRACKET = /[[\]]/g;

/** Speech engines may spell out an uppercase word such as "LORD", and name a bracket. */
export function formatSpokenText({ title, text }: Pick<Verse, 'title' | 'text'>): string {
  return (title ? `${title} ${text}` : text)
    .replace(SUPPLIED_WORD_BRACKET, '')
    .replace(UPPERCASE_WORD, (_word, initial, rest) => initial + rest.toLowerCase());
}
