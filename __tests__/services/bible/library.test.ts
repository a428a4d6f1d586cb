import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUILT_TRANSLATION_IDS, requireTranslations } from '@/__tests__/support/sqlite';
import { launchRuntime } from '@/__tests__/support/test-device';
import { formatCitation, formatLocationLabel } from '@/lib/bible/verse';

const { library, findVerse } = await launchRuntime();

describe('convertVerse', () => {
  it.for([
    ['kjv', 'Psalm 23:4', 'dra', 'Psalm 22:4', true],
    ['kjv', 'Psalm 119:105', 'dra', 'Psalm 118:105', true],
    ['kjv', 'Daniel 3:24', 'dra', 'Daniel 3:91', true],
    ['kjv', 'Psalm 51:10', 'lsg1910', 'Psaume 51:12', true],
    ['kjv', 'Jonah 1:17', 'rv1909', 'Jonás 2:1', true],
    ['kjv', 'Romans 16:25', 'web', 'Romans 14:24', true],
    ['kjv', 'Mark 9:50', 'lsg1910', 'Marc 9:50', true],
    ['lsg1910', 'Psaume 3:1', 'kjv', 'Psalm 3:1', true],
    ['dra', 'Esther 11:2', 'cpdv', 'Esther 1:1', true],
    ['kjv', 'Acts 8:37', 'web', 'Acts 8:38', false],
    ['dra', 'Tobit 1:1', 'kjv', 'Esther 1:1', false],
    ['dra', 'Daniel 3:50', 'kjv', 'Daniel 3:24', false],
    ['dra', '2 Maccabees 1:1', 'kjv', 'Matthew 1:1', false],
  ])(
    'converts %s %s to %s %s',
    async ([fromId, reference, toId, expectedLabel, expectedIsExact], context) => {
      requireTranslations(context, fromId, toId);
      const { verse, isExact } = await library.convertVerse(
        await findVerse(reference, fromId),
        toId
      );
      expect([formatLocationLabel(verse), isExact]).toEqual([expectedLabel, expectedIsExact]);
    }
  );

  it('finds a verse in any translation for any verse of another', async () => {
    const translationIds = fc.constantFrom(...BUILT_TRANSLATION_IDS);
    await fc.assert(
      fc.asyncProperty(translationIds, translationIds, fc.nat(), async (fromId, toId, seed) => {
        const bible = await library.getBible(fromId);
        const index = seed % bible.verseCount;
        const [source] = await bible.loadVerses(index, index);
        expect((await library.convertVerse(source, toId)).verse.translationId).toBe(toId);
      }),
      { numRuns: 500 }
    );
  });
});

describe('findVerse', () => {
  it('falls back to a translation that has the verse', async () => {
    expect(formatCitation(await library.findVerse('44.8.37', 'web'))).toBe('Acts 8:37 KJV');
  });

  it('finds a verse by any ref that it covers', async () => {
    expect(formatCitation(await library.findVerse('18.40.3', 'rv1909'))).toBe('Job 39:30 RV1909');
  });

  it('tells apart two verses that share a ref, by their origin', async (context) => {
    requireTranslations(context, 'lsg1910');
    const origin = await findVerse('Psaume 51:2', 'lsg1910');
    expect(formatCitation(await library.findVerse(origin.ref, 'lsg1910', origin))).toBe(
      'Psaume 51:2 LSG1910'
    );
  });

  it('finds nothing for a ref that does not exist', async () => {
    expect(await library.findVerse('43.99.1', 'kjv')).toBeUndefined();
  });
});

describe('resolveLocation', () => {
  it('falls back to the start of the chapter for a verse that the translation omits', async () => {
    const verse = await library.resolveLocation({
      translationId: 'web',
      book: 44,
      chapter: 8,
      verse: 37,
    });
    expect(formatCitation(verse)).toBe('Acts 8:1 WEB');
  });
});
