import { describe, expect } from 'vitest';
import { BIBLE_SOURCES } from '@/content/bibles/sources';
import toKjv from '@/content/to-kjv.json';
import { isKnownRef } from '@/lib/bible/canon';
import { formatRef } from '@/lib/bible/ref';
import { TRANSLATION_IDS, TRANSLATIONS } from '@/lib/bible/translations';
import { DAILY_REFS } from '@/lib/daily/daily-refs';
import { itWithBibles as it } from './built-bibles';

const MARKUP_PATTERN = /[\\|*¶<>_#&~+]|\bvvv\b|\d:\d|\[Selah/;
const BAD_SPACING_PATTERN = /^$|^ | $| {2}|[^\S ]/;
const TITLE_COUNTS = { bsb: 116, web: 116, kjv: 116, asv: 116, darby: 116, dra: 25 };
const MAX_DAILY_VERSE_LENGTH = 260;

function findAddresses(verses, predicate) {
  return verses.filter(predicate).map(({ address }) => address);
}

function findMatchingAddresses(verses, pattern) {
  return findAddresses(
    verses,
    ({ text, title }) => pattern.test(text) || (title && pattern.test(title))
  );
}

function isStrictlyAscending(numbers) {
  return numbers.every((number, index) => index === 0 || number > numbers[index - 1]);
}

function areSpansValid(text, spans) {
  return (
    isStrictlyAscending([-1, ...spans.flat(), text.length + 1]) &&
    spans.every(([start, end]) => text[start] !== ' ' && text[end - 1] !== ' ')
  );
}

function areLineStartsValid(text, lineStarts) {
  const offsets = lineStarts.map(([offset]) => offset);
  return offsets[0] === 0 && isStrictlyAscending([...offsets, text.length]);
}

it('lists the same translations as the app', () => {
  expect(BIBLE_SOURCES.map(({ id }) => id)).toEqual(TRANSLATION_IDS);
});

describe.each(BIBLE_SOURCES)('$id', (source) => {
  it('has the same metadata in the app', () => {
    expect(source.name).toContain(TRANSLATIONS[source.id].name);
    expect(TRANSLATIONS[source.id]).toMatchObject({
      language: source.language,
      bookCount: source.books,
      hasRedLetter: source.redLetterVerses > 0,
    });
  });

  it('has the expected counts', ({ loadBible }) => {
    const { verses } = loadBible(source.id);
    expect(verses.length).toBe(source.verses);
    expect(new Set(verses.map(({ book }) => book)).size).toBe(source.books);
    expect(verses.filter((verse) => verse.red_spans.length).length).toBe(source.redLetterVerses);
    expect(verses.filter(({ title }) => title !== null).length).toBe(TITLE_COUNTS[source.id] ?? 0);
  });

  it('numbers verse_index densely from 0', ({ loadBible }) => {
    const { verses } = loadBible(source.id);
    expect(findAddresses(verses, (verse, index) => verse.verse_index !== index)).toEqual([]);
  });

  it('has no blank text and only single spaces', ({ loadBible }) => {
    expect(findMatchingAddresses(loadBible(source.id).verses, BAD_SPACING_PATTERN)).toEqual([]);
  });

  it('has no marker, cross reference or pilcrow', ({ loadBible }) => {
    expect(findMatchingAddresses(loadBible(source.id).verses, MARKUP_PATTERN)).toEqual([]);
  });

  it.for(['red_spans', 'italic_spans', 'small_caps_spans'])(
    'has %s that are ordered, trimmed and in bounds',
    (column, { loadBible }) => {
      const isInvalid = (verse) => !areSpansValid(verse.text, verse[column]);
      expect(findAddresses(loadBible(source.id).verses, isInvalid)).toEqual([]);
    }
  );

  it('has line_starts that begin at 0 and leave no empty line', ({ loadBible }) => {
    const isInvalid = (verse) =>
      verse.line_starts && !areLineStartsValid(verse.text, verse.line_starts);
    expect(findAddresses(loadBible(source.id).verses, isInvalid)).toEqual([]);
  });

  it('has only known refs', ({ loadBible }) => {
    const hasUnknownRef = ({ ref, refs }) => !refs.includes(ref) || !refs.every(isKnownRef);
    expect(findAddresses(loadBible(source.id).verses, hasUnknownRef)).toEqual([]);
  });

  it('has every verse that to-kjv.json maps', ({ loadBible }) => {
    const addresses = new Set(loadBible(source.id).verses.map(({ address }) => address));
    expect(Object.keys(toKjv[source.id]).filter((address) => !addresses.has(address))).toEqual([]);
  });

  it('lists exactly the renumbered verses in mapped_ref', ({ loadBible }) => {
    const { verses, mappedRefs } = loadBible(source.id);
    const expectedRows = verses
      .filter((verse) => verse.refs.join() !== formatRef(verse))
      .flatMap((verse) => verse.refs.map((ref) => `${ref} ${verse.verse_index}`));
    expect(mappedRefs.map((row) => `${row.ref} ${row.verse_index}`).sort()).toEqual(
      expectedRows.sort()
    );
  });

  it('partitions the verses into chapters', ({ loadBible }) => {
    const { verses, chapters } = loadBible(source.id);
    const coveredVerses = chapters.flatMap((row) =>
      verses
        .slice(row.first_verse_index, row.first_verse_index + row.verse_count)
        .map(({ book, chapter }) => book === row.book && chapter === row.chapter)
    );
    expect(coveredVerses.length).toBe(verses.length);
    expect(coveredVerses.every(Boolean)).toBe(true);
  });

  it('has each daily ref as one short verse', ({ loadBible }) => {
    const dailyRefs = new Set(DAILY_REFS);
    const foundRefs = loadBible(source.id)
      .verses.filter(({ ref, text }) => dailyRefs.has(ref) && text.length <= MAX_DAILY_VERSE_LENGTH)
      .flatMap(({ refs }) => refs);
    expect(foundRefs.sort()).toEqual([...DAILY_REFS].sort());
  });
});
