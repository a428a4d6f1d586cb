import { describe, expect, it } from 'vitest';
import { BUILT_TRANSLATION_IDS } from '@/__tests__/support/sqlite';
import { launchRuntime } from '@/__tests__/support/test-device';
import { splitIntoLines } from '@/lib/bible/verse-lines';

const { library, findVerse } = await launchRuntime();
const listRuns = (verse) => splitIntoLines(verse).flatMap((line) => line.runs);
const joinRuns = (runs) => runs.map((run) => run.text).join('');

describe('splitIntoLines', () => {
  it.each(BUILT_TRANSLATION_IDS)(
    'keeps every character of every verse of %s',
    async (translationId) => {
      const bible = await library.getBible(translationId);
      const verses = await bible.loadVerses(0, bible.verseCount);
      expect(verses.filter((verse) => joinRuns(listRuns(verse)) === verse.text)).toHaveLength(
        bible.verseCount
      );
    }
  );

  it('sets LORD in small capitals after a full initial', async () => {
    const runs = listRuns(await findVerse('Psalm 23:1'));
    expect(joinRuns(runs.filter((run) => run.isSmallCaps))).toBe('ORD');
  });

  it('indents the second line of a couplet', async () => {
    const lines = splitIntoLines(await findVerse('Psalm 23:1', 'web'));
    expect(lines.map((line) => line.indentLevel)).toEqual([1, 2]);
  });
});
