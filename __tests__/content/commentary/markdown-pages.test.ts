import { expect, test } from 'vitest';
import { ERRATA } from '@/content/commentary/errata';
import { readMarkdownPage } from '@/content/commentary/markdown-pages';

const NAVIGATION = '<div class="filenav">\n\n[Next](next.md)\n\n</div>\n\n';

function formatNoteStart(address) {
  const marker = `<span class="margnote"><span id="an_001">${address}</span></span>`;
  return `[A Book (Its Alias) 1:1](verse.md)\n\n${marker}\n\n`;
}

function readBody(markdown, errata = {}) {
  return readMarkdownPage(formatNoteStart('gen 1:1') + markdown, errata)[0].body;
}

test('reads each note up to the next, without the title, introduction or navigation', () => {
  const page = [
    `${NAVIGATION}### Title`,
    `${formatNoteStart('kg1 3:0')}Introduction.`,
    `${formatNoteStart('kg1 3:1')}First.`,
    `${formatNoteStart('kg1 3:4')}Second.`,
    NAVIGATION,
  ].join('\n\n');
  expect(readMarkdownPage(page, {})).toEqual([
    { book: 11, chapter: 3, verse: 1, endChapter: 3, endVerse: 1, body: 'First.' },
    { book: 11, chapter: 3, verse: 4, endChapter: 3, endVerse: 4, body: 'Second.' },
  ]);
});

test('accepts a line break for any space of a link or marker', () => {
  const page = `${formatNoteStart('joh 3:16').replaceAll(' ', '\n')}A note.`;
  expect(readMarkdownPage(page, {})).toMatchObject([{ book: 43, verse: 16, body: 'A note.' }]);
});

test('rejects a marker with an unknown book', () => {
  expect(() => readMarkdownPage(formatNoteStart('xyz 1:1'), {})).toThrow('"xyz"');
});

test.each([
  ['joins wrapped lines', 'One\ntwo.', 'One two.'],
  ['ends a paragraph at a blank line', 'One.\n\nTwo.', 'One.\n\nTwo.'],
  ['ends a paragraph at two spaces', 'One.  \nTwo.', 'One.\n\nTwo.'],
  ['drops a paragraph of punctuation', 'One.\n\n------\n\nTwo.', 'One.\n\nTwo.'],
  ['keeps the content of a div', '<div style="margin: 0">\n\nOne.\n\n</div>', 'One.'],
  ["keeps the author's numbering", '1. One.', '1. One.'],
  ['keeps only the text of inline markup', '*A* [b](c.md) \\[d\\] &amp; D\\*', 'A b [d] & D*'],
  ['repairs a damaged link', '([see here](a.htm#001).md) then', '(see here) then'],
  ['spells out cited books', 'Kg1\n7:8 and Psa 51:18', '1 Kings 7:8 and Psalm 51:18'],
  ['leaves words that are not citations', 'See 3:4 and Sol 3', 'See 3:4 and Sol 3'],
  ['reads exactly two hyphens as a dash', 'a--b---c', 'a—b---c'],
  ['reads backticks as apostrophes', '`tis `twas', "'tis 'twas"],
  ['removes invisible characters', 'a\u00adb\u200ec', 'abc'],
])('%s', (_name, markdown, expected) => {
  expect(readBody(markdown)).toBe(expected);
});

test('repairs the broken characters of jfb', () => {
  expect(readBody('CÃ&brvbr;sar PhÅ“be PHÅ“BE Â£5', ERRATA.jfb)).toBe('Cæsar Phœbe PHŒBE £5');
});

test("removes the modern editor's insertions from Clarke", () => {
  expect(readBody("A book, NAB (editor's\nnote: added), then.", ERRATA.clarke)).toBe(
    'A book, then.'
  );
});
