import { findBookNumber } from '@/lib/bible/books';
import { applyReplacements, type Errata, type Replacement } from './errata';
import { joinParagraphs, type Note } from './note';

interface Footnote {
  verse: number;
  endVerse: number;
  heading: string;
  text: string;
}

const BOOK_CODE = /^\\id (\w{3})/m;
const CHAPTER_MARKER = /^\\c (?=\d)/m;
// A footnote ends with its line, since its closing marker may be broken, misplaced or missing.
const FOOTNOTE =
  /^\\f \+ \\fr (?<chapter>\d+|<>):(?<verse>\d+)(?:-+(?<endVerse>\d+))? ?(?:\\fk (?<heading>.*?))?\\ft (?<text>.*)$/gm;
const FOOTNOTE_MARKER = /\\ft|\\f\**|f\*+\s*$/g;
const ALTERNATE_VERSE_NUMBER = /^\[?or \d+\.\]?/;
const MARGINAL_DATE =
  /^(?:\W|until|about|the)*(?:Year (?:of the World|before Christ|A\.)|A\. ?[MDC]\.)/i;
const MARGINAL_DATE_LENGTH_LIMIT = 170;
const NESTED_NOTE = /\{.*?\|\}/g;

const TIDYING: readonly Replacement[] = [
  // The transcriber's queries, and empty brackets.
  [/\[(?:[^[\]]*\?)?\s*\]/g, ''],
  [/-{2,}/g, '—'],
  [/[\\{}|]/g, ''],
  [/\s+(?=[,;])/g, ''],
];

function parseFootnotes(chapterText: string, errata: Errata): Footnote[] {
  return [...chapterText.matchAll(FOOTNOTE)].flatMap(({ groups = {} }) => {
    const { chapter, verse, endVerse = verse, heading = '', text = '' } = groups;
    // Chapter 0 and verse 0 are titles and prologues.
    if (chapter === '0' || verse === '0') return [];
    return {
      verse: Number(verse),
      endVerse: Number(endVerse),
      heading,
      text: applyReplacements(text, errata.replacements).replace(FOOTNOTE_MARKER, '').trim(),
    };
  });
}

/** Adds `offset` to the footnotes from the first whose verse is lower than its predecessor's. */
function renumberAfterRestart(footnotes: Footnote[], offset: number): Footnote[] {
  const restartIndex = footnotes.findIndex(
    ({ verse }, index) => verse < (footnotes[index - 1]?.verse ?? 0)
  );
  if (restartIndex === -1) return footnotes;
  const renumbered = footnotes.slice(restartIndex).map(({ verse, endVerse, heading, text }) => ({
    verse: verse + offset,
    endVerse: endVerse + offset,
    heading,
    text: text.replace(ALTERNATE_VERSE_NUMBER, ''),
  }));
  return [...footnotes.slice(0, restartIndex), ...renumbered];
}

function isMarginalDate({ text }: Footnote): boolean {
  return text.length < MARGINAL_DATE_LENGTH_LIMIT && MARGINAL_DATE.test(text);
}

function buildBody({ heading, text }: Footnote): string {
  const paragraphs = [heading, text.replace(NESTED_NOTE, ''), ...(text.match(NESTED_NOTE) ?? [])];
  return joinParagraphs(paragraphs.map((paragraph) => applyReplacements(paragraph, TIDYING)));
}

/** Reads the `\f` footnotes of one USFM book. Front and back matter yield nothing. */
export function readUsfmFootnotes(usfm: string, errata: Errata): Note[] {
  const bookCode = BOOK_CODE.exec(usfm)?.[1] ?? '';
  const book = findBookNumber(bookCode);
  if (book === undefined) return [];

  const [, ...chapterTexts] = usfm.split(CHAPTER_MARKER);
  return chapterTexts.flatMap((chapterText) => {
    const chapter = Number.parseInt(chapterText, 10);
    const restartOffset = errata.restartOffsets?.[`${bookCode} ${chapter}`];
    const footnotes = parseFootnotes(chapterText, errata);
    return (restartOffset ? renumberAfterRestart(footnotes, restartOffset) : footnotes)
      .filter((footnote) => !isMarginalDate(footnote))
      .map((footnote) => {
        const { verse, endVerse } = footnote;
        return { book, chapter, verse, endChapter: chapter, endVerse, body: buildBody(footnote) };
      });
  });
}
