import { toJSON, type VerseObject } from 'usfm-js';
import type { Style, StyledText } from './styled-text';

export interface ParsedVerse {
  chapter: number;
  verse: number;
  body: StyledText;
  /** On a chapter's first verse, whatever precedes it: a title, or only white space. */
  title?: StyledText;
}

/** The indent level of each marker that starts a line. */
const LINE_MARKERS: Record<string, number> = {
  p: 0,
  m: 0,
  nb: 0,
  pi: 0,
  pc: 0,
  pm: 0,
  pmo: 0,
  pmc: 0,
  d: 0,
  q: 1,
  q0: 1,
  q1: 1,
  q2: 2,
  qr: 2,
  li1: 1,
  li2: 2,
};

/** The style of each marker that wraps words. */
const CHARACTER_MARKERS: Record<string, Style> = {
  wj: 'red',
  add: 'italic',
  it: 'italic',
  bk: 'italic',
  tl: 'italic',
  qs: 'italic',
  qac: 'italic',
  nd: 'smallCaps',
  sc: 'smallCaps',
};

const STANZA_BREAK_MARKER = 'b';

function getLastIndentLevel({ lineStarts }: StyledText): number {
  return lineStarts.at(-1)?.[1] ?? 0;
}

function appendObject(target: StyledText, object: VerseObject): void {
  // A "+" prefix only says that the marker is nested.
  const marker = object.tag?.replace('+', '') ?? '';
  const style = CHARACTER_MARKERS[marker];
  const indentLevel =
    marker === STANZA_BREAK_MARKER ? getLastIndentLevel(target) : LINE_MARKERS[marker];
  if (marker && !style && indentLevel === undefined) {
    throw new Error(`Unsupported marker \\${marker} after "${target.text.trim()}"`);
  }

  const start = target.text.length;
  if (indentLevel !== undefined) {
    target.lineStarts.push([start, indentLevel]);
    target.text += ' ';
  }
  target.text += object.text ?? object.content ?? '';
  for (const child of object.children ?? []) appendObject(target, child);
  if (style) target.styles.push({ style, span: [start, target.text.length] });
  target.text += object.nextChar ?? '';
}

function flattenObjects(objects: VerseObject[], initialIndentLevel: number): StyledText {
  const styledText: StyledText = { text: '', styles: [], lineStarts: [[0, initialIndentLevel]] };
  for (const object of objects) appendObject(styledText, object);
  return styledText;
}

/** Parses one book that has been through `prepareUsfm`. Verses come back in numeric order. */
export function parseUsfm(usfm: string): ParsedVerse[] {
  const parsedVerses: ParsedVerse[] = [];
  for (const [chapter, { front, ...verses }] of Object.entries(toJSON(usfm).chapters)) {
    const title = flattenObjects(front?.verseObjects ?? [], 0);
    // The marker of a verse's first line precedes its \v, so usfm-js files it one verse early.
    let indentLevel = getLastIndentLevel(title);
    for (const [index, [verse, { verseObjects }]] of Object.entries(verses).entries()) {
      const body = flattenObjects(verseObjects, indentLevel);
      indentLevel = getLastIndentLevel(body);
      parsedVerses.push({
        chapter: Number(chapter),
        verse: Number(verse),
        body,
        title: index === 0 ? title : undefined,
      });
    }
  }

  // usfm-js silently drops a verse whose number repeats.
  const markerCount = usfm.match(/\\v \d/g)?.length ?? 0;
  if (markerCount !== parsedVerses.length) {
    throw new Error(`Parsed ${parsedVerses.length} of ${markerCount} verses: a number repeats`);
  }
  return parsedVerses;
}
