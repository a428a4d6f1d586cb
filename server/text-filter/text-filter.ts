import spanishWords from 'naughty-words/es.json';
import frenchWords from 'naughty-words/fr.json';
import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { ApiError } from '@/server/http/api-error';
import {
  ALLOWED_WORDS,
  DIRECTED_INSULTS,
  EXEMPT_PHRASES,
  INFIX_WORDS,
  REJECTED_WORDS,
} from './word-lists';

const ACCENT_OR_INVISIBLE = /[\p{M}\p{Cf}]/gu;
const WORD_SEPARATOR = /[\s_'’-]+/g;
// The leetspeak transformer would read these as letters: "shit!" as "shiti", "Ps 4:6" as "ps a:g".
const NUMBER_OR_PUNCTUATION = /\b\d+\b|[(/|]|!(?![a-z])|(?<![a-z])!/g;
const SPELLED_OUT_WORD = /\b[a-z](?:[ .][a-z]\b){3,}/g;
const STRETCHED_LETTER = /([aeiu])\1{2,}/g;

/** Reduces posts and list entries to one spelling: lower case, unaccented, single spaces. */
function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // ñ is a letter of its own: "cono" is a cone.
      .replaceAll('n\u0303', 'nn')
      .replace(ACCENT_OR_INVISIBLE, '')
      .replace(WORD_SEPARATOR, ' ')
      .replace(NUMBER_OR_PUNCTUATION, ';')
      .replace(SPELLED_OUT_WORD, (letters) => letters.replace(/[ .]/g, ''))
      .replace(STRETCHED_LETTER, '$1')
  );
}

/** Most patterns must start a word, or Spanish and French words that contain one would match. */
function createEnglishMatcher(): RegExpMatcher {
  const { blacklistedTerms, whitelistedTerms } = englishDataset.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    whitelistedTerms,
    blacklistedTerms: blacklistedTerms.flatMap(({ id, pattern }) => {
      const match = { termId: id, startIndex: 0, endIndex: 0, matchLength: 0 };
      const { phraseMetadata } = englishDataset.getPayloadWithPhraseMetadata(match);
      const word = phraseMetadata?.originalWord ?? '';
      if (ALLOWED_WORDS.has(word)) return [];
      if (INFIX_WORDS.has(word)) return { id, pattern };
      return { id, pattern: { ...pattern, requireWordBoundaryAtStart: true } };
    }),
  });
}

/** Matches whole words and their plurals. */
function createWordMatcher(): RegExpMatcher {
  const patterns = [...spanishWords, ...frenchWords, ...REJECTED_WORDS]
    .filter((word) => !ALLOWED_WORDS.has(word.toLowerCase()))
    .map(foldText)
    .map((word) => parseRawPattern(word.endsWith('on') ? `|${word}[e][s]|` : `|${word}[s]|`));
  return new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(patterns),
    blacklistMatcherTransformers: [
      resolveConfusablesTransformer(),
      resolveLeetSpeakTransformer(),
      toAsciiLowerCaseTransformer(),
    ],
  });
}

const EXEMPT_PATTERN = new RegExp(`\\b(?:${EXEMPT_PHRASES.join('|')})`, 'g');
const MATCHERS = [createEnglishMatcher(), createWordMatcher()];
const INSULT_PATTERNS = DIRECTED_INSULTS.map(({ openings, insults }) => {
  const [opening, insult] = [openings, insults].map((words) => words.map(foldText).join('|'));
  return new RegExp(`\\b(?:${opening}) (?:${insult})(?:e?s)?\\b`);
});

export function isTextOffensive(text: string): boolean {
  const foldedText = foldText(text).replace(EXEMPT_PATTERN, ';');
  return (
    MATCHERS.some((matcher) => matcher.hasMatch(foldedText)) ||
    INSULT_PATTERNS.some((pattern) => pattern.test(foldedText))
  );
}

/** Throws `text_rejected`, naming the first of `fields` that has a slur or an obscenity. */
export function assertTextAllowed(fields: Record<string, string | null | undefined>): void {
  for (const [name, text] of Object.entries(fields)) {
    if (text && isTextOffensive(text)) {
      throw new ApiError('text_rejected', `${name} contains a slur or an obscenity.`);
    }
  }
}
