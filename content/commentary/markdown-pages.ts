import MarkdownIt from 'markdown-it';
import { formatChapterLabel } from '@/lib/bible/ref';
import { applyReplacements, type Errata, type Replacement } from './errata';
import { findBookByPageCode } from './markdown-book-codes';
import { collapseWhiteSpace, joinParagraphs, type Note } from './note';

const NAVIGATION = /<div class="filenav">.*?<\/div>/gs;
const DIV_TAG = /<\/?div[^>]*>/g;
// A link to the verse, then its marker. Lines are hard-wrapped, so any space may be a line break.
const NOTE_START =
  /^\[[^\]]*\]\([^)]*\)\s*<span\s+class="margnote"><span\s+id="\w+">(\w{3})\s+(\d+):(\d+)<\/span><\/span>/gm;
const PARAGRAPH_END = /\n\s*\n| {2}\n/;
const CODED_CITATION = /\b([A-Z][a-z][a-z\d]) (\d+)(?=:\d)/g;

const TIDYING: readonly Replacement[] = [
  // What a damaged link in parentheses leaves behind.
  ['.md)', ')'],
  [/(?<!-)--(?!-)/g, '—'],
  ['`', "'"],
  [/[}\\]|_{6,}/g, ' '],
  // Soft hyphens, zero-width characters and direction marks.
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, ''],
];

// No code or block rules: a backtick is an apostrophe, and "1." is the author's numbering.
const markdown = new MarkdownIt('zero').enable(['link', 'emphasis', 'escape', 'entity']);
// Link targets are discarded, so encoding them would only cost time.
markdown.normalizeLink = (url) => url;

function extractText(inlineMarkdown: string): string {
  const tokens = markdown.parseInline(inlineMarkdown, {})[0]?.children ?? [];
  return tokens.map((token) => token.content).join('');
}

/** Turns "Kg1 7:8" into "1 Kings 7:8". */
function expandBookCodes(text: string): string {
  return text.replace(CODED_CITATION, (citation, pageCode: string, chapter: string) => {
    const book = findBookByPageCode(pageCode);
    return book ? formatChapterLabel({ book, chapter: Number(chapter) }, 'en') : citation;
  });
}

function buildBody(noteMarkdown: string, errata: Errata): string {
  const paragraphs = noteMarkdown.split(PARAGRAPH_END).map((paragraph) => {
    const text = applyReplacements(extractText(collapseWhiteSpace(paragraph)), errata.replacements);
    return expandBookCodes(applyReplacements(text, TIDYING));
  });
  return joinParagraphs(paragraphs);
}

/** Reads one chapter's page, on which each note is on one verse. */
export function readMarkdownPage(page: string, errata: Errata): Note[] {
  const content = page.replace(NAVIGATION, '').replace(DIV_TAG, '');
  const starts = [...content.matchAll(NOTE_START)];
  return starts.flatMap((start, index) => {
    const [marker, pageCode = ''] = start;
    const book = findBookByPageCode(pageCode);
    if (book === undefined) throw new Error(`Unknown book code "${pageCode}" in a verse marker`);
    const chapter = Number(start[2]);
    const verse = Number(start[3]);
    // Verse 0 is the chapter's introduction.
    if (verse === 0) return [];
    const noteMarkdown = content.slice(start.index + marker.length, starts[index + 1]?.index);
    const body = buildBody(noteMarkdown, errata);
    return { book, chapter, verse, endChapter: chapter, endVerse: verse, body };
  });
}
