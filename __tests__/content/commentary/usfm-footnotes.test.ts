import { expect, test } from 'vitest';
import { ERRATA } from '@/content/commentary/errata';
import { readUsfmFootnotes } from '@/content/commentary/usfm-footnotes';

function formatFootnote(reference, text) {
  return `\\f + \\fr ${reference}\\ft ${text}\\f*`;
}

function readPsalm(chapter, ...lines) {
  const usfm = ['\\id PSA Sample', `\\c ${chapter}`, '\\v 1 Scripture.', ...lines].join('\n');
  return readUsfmFootnotes(usfm, ERRATA.haydock);
}

function readBodies(...lines) {
  return readPsalm(1, ...lines).map((note) => note.body);
}

test('takes the chapter from \\c and the verses from \\fr', () => {
  expect(readPsalm(5, formatFootnote('<>:8--9', 'A note.'))).toEqual([
    { book: 19, chapter: 5, verse: 8, endChapter: 5, endVerse: 9, body: 'A note.' },
  ]);
});

test('ignores front matter', () => {
  expect(readUsfmFootnotes(`\\id FRT\n\\c 1\n${formatFootnote('1:1', 'A note.')}`, {})).toEqual([]);
});

test.each(['0:0', '1:0'])('skips the title note %s', (reference) => {
  expect(readBodies(formatFootnote(reference, 'A title.'))).toEqual([]);
});

test('renumbers Psalm 9 from where it restarts', () => {
  const notes = readPsalm(
    9,
    formatFootnote('9:20', 'First.'),
    formatFootnote('<>:1', 'or 22. Second.'),
    formatFootnote('<>:3', '[or 24.] Third.')
  );
  expect(notes.map(({ verse, body }) => [verse, body])).toEqual([
    [20, 'First.'],
    [22, 'Second.'],
    [24, 'Third.'],
  ]);
});

test.each(['', '\\f', 'f*', '\\f**'])('ends a footnote closed by "%s" with its line', (end) => {
  const bodies = readBodies(`\\f + \\fr 1:1\\ft First.${end}`, formatFootnote('1:2', 'Second.'));
  expect(bodies).toEqual(['First.', 'Second.']);
});

test.each(['Year of the World 1000.', 'about the year A.D. 10.', '(A. M. 1000.)'])(
  'drops the marginal date "%s"',
  (text) => {
    expect(readBodies(formatFootnote('1:1', text))).toEqual([]);
  }
);

test('keeps a long note that starts with a date', () => {
  const text = `A.D. 10.${' More text.'.repeat(20)}`;
  expect(readBodies(formatFootnote('1:1', text))).toEqual([text]);
});

test('puts the heading before the text, and nested notes after it', () => {
  const line = '\\f + \\fr 1:1\\fk Heading.\\ft One{ First.|} and two.{ Second.|}\\f*';
  expect(readBodies(line)).toEqual(['Heading.\n\nOne and two.\n\nFirst.\n\nSecond.']);
});

test.each([
  ['A wrod [word?], then.', 'A wrod, then.'],
  ['A gloss [kept] stays.', 'A gloss [kept] stays.'],
  ['Empty [] brackets.', 'Empty brackets.'],
  ['One. --- Two.', 'One. — Two.'],
  ['B\\but why} ; so', 'But why; so'],
])('tidies "%s"', (text, expected) => {
  expect(readBodies(formatFootnote('1:1', text))).toEqual([expected]);
});
