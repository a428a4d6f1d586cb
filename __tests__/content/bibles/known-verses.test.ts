import { describe, expect } from 'vitest';
import { itWithBibles as it, sliceSpans } from './built-bibles';

describe('spans', () => {
  it.for([
    ['kjv', 'MAT 9:28', 'red_spans', ['Believe ye that I am able to do this?']],
    [
      'kjv',
      'MAT 3:15',
      'red_spans',
      ['Suffer it to be so now: for thus it becometh us to fulfil all righteousness.'],
    ],
    ['kjv', 'MAT 3:16', 'red_spans', []],
    ['bsb', 'MAT 5:5', 'red_spans', ['Blessed are the meek, for they will inherit the earth.']],
    ['kjv', 'MAT 3:15', 'italic_spans', ['it to be so']],
    ['asv', 'PSA 3:2', 'italic_spans', ['Selah']],
    ['kjv', 'PSA 24:1', 'small_caps_spans', ['LORD']],
    ['kjv', 'PSA 68:4', 'small_caps_spans', ['JAH']],
    ['bsb', 'PSA 24:1', 'small_caps_spans', ['LORD']],
    ['bsb', 'EZK 34:15', 'small_caps_spans', ['GOD']],
    ['bsb', 'ACT 17:23', 'small_caps_spans', []],
    ['bsb', 'REV 19:16', 'small_caps_spans', []],
    ['rv1909', 'PSA 23:1', 'small_caps_spans', []],
  ])('%s %s has %s %j', ([translationId, address, column, expected], { loadBible }) => {
    const verse = loadBible(translationId).findVerse(address);
    expect(sliceSpans(verse.text, verse[column])).toEqual(expected);
  });
});

describe('reading order', () => {
  it.for([
    ['web', 'ACT 8:36', 'ACT 8:38'],
    ['kjv', '3JN 1:14', 'JUD 1:1'],
    ['bsb', 'MAL 4:6', 'MAT 1:1'],
    ['asv', 'MAT 17:20', 'MAT 17:22'],
    ['dra', 'TOB 14:17', 'JDT 1:1'],
    ['dra', 'JDT 16:31', 'EST 1:1'],
    ['dra', 'PSA 114:9', 'PSA 115:10'],
    ['cpdv', 'JER 52:34', 'LAM 0:1'],
    ['cpdv', 'MAL 4:6', '1MA 1:1'],
  ])('%s %s is followed by %s', ([translationId, address, expected], { loadBible }) => {
    const { verses, findVerse } = loadBible(translationId);
    expect(verses[findVerse(address).verse_index + 1].address).toBe(expected);
  });
});

describe('titles', () => {
  it.for([
    ['kjv', 'PSA 89:1', 'Maschil of Ethan the Ezrahite.'],
    ['bsb', 'PSA 42:1', 'For the choirmaster. A Maskil of the sons of Korah.'],
    ['bsb', 'ZEC 12:1', null],
    ['asv', 'PSA 119:1', null],
    ['dra', 'PSA 118:1', 'Alleluia.'],
  ])('%s %s has the title %j', ([translationId, address, expected], { loadBible }) => {
    expect(loadBible(translationId).findVerse(address).title).toBe(expected);
  });
});

describe('text', () => {
  it.for([
    ['kjv', 'PSA 89:1', 'excludes the title', /^I will sing/],
    ['bsb', 'PSA 3:1', 'excludes the title', /^O LORD, how/],
    ['kjv', 'ROM 16:27', 'excludes the postscript', /Amen\.$/],
    ['rv1909', 'ROM 16:27', 'excludes the postscript', /Amén\.$/],
    ['bsb', 'MAT 5:2', 'excludes the next heading', /saying:$/],
    ['asv', 'PSA 119:8', 'excludes the next acrostic letter', /utterly\.$/],
    ['web', 'SNG 1:1', 'excludes the next speaker', /Solomon’s\.$/],
    ['darby', 'GEN 1:1', 'excludes the footnote', /^In the beginning God created/],
    ['lsg1910', 'PSA 3:1', 'excludes the cross reference', /de sa fuite devant/],
    ['bsb', 'EZR 1:9', 'includes the list items', /30 gold dishes, 1,000 silver dishes/],
    ['cpdv', 'GEN 20:13', 'has no space between quotation marks', /brother\.’”$/],
    ['dra', 'MAT 24:27', 'has its erratum applied', /the coming of/],
    ['dra', 'JHN 8:14', 'comes from the patch', /you know not whence I come/],
  ])('%s %s %s', ([translationId, address, _description, pattern], { loadBible }) => {
    expect(loadBible(translationId).findVerse(address).text).toMatch(pattern);
  });
});

describe('refs', () => {
  it.for([
    ['PSA 23:4', 'dra', 'PSA 22:4'],
    ['PSA 119:105', 'dra', 'PSA 118:105'],
    ['DAN 3:24', 'dra', 'DAN 3:91'],
    ['PSA 53:1', 'dra', 'PSA 52:1'],
    ['PSA 51:10', 'lsg1910', 'PSA 51:12'],
    ['JON 1:17', 'rv1909', 'JON 2:1'],
  ])('kjv %s has the ref of %s %s', ([kjvAddress, translationId, address], { loadBible }) => {
    const expectedRef = loadBible('kjv').findVerse(kjvAddress).ref;
    expect(loadBible(translationId).findVerse(address).ref).toBe(expectedRef);
  });
});
