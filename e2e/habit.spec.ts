import { dragFinger } from '@/dev/harness/touch';
import { expect, test } from './support/fixtures';
import { recordSpeech } from './support/listen';
import { openAtVerse } from './support/scripture';

async function openWithTwoSaved(openPhone) {
  const phone = await openPhone();
  await phone.tapButton('Save');
  await phone.swipe();
  await phone.tapButton('Save');
  await phone.openTab('Saved');
  return phone;
}

test.describe('Saved', () => {
  test('a swipe deletes a verse, and Undo brings it back', async ({ openPhone }) => {
    const phone = await openWithTwoSaved(openPhone);
    const newestRow = phone.getButton(/^Genesis 1:2/);
    await newestRow.hover();
    const { y } = await newestRow.boundingBox();
    await dragFinger(phone.cdpSession, { x: 330, y: y + 70 }, { x: 30, y: y + 70 }, 8);
    await expect(newestRow).toBeHidden();
    await expect(phone.getButton(/^Genesis 1:1/)).toBeInViewport({ ratio: 1 });
    await phone.tapButton('Undo');
    await expect(newestRow).toBeInViewport({ ratio: 1 });
  });

  test('Undo brings back every verse of a quick series', async ({ openPhone }) => {
    const phone = await openWithTwoSaved(openPhone);
    await phone.tapButton('Remove Genesis 1:2');
    await phone.tapButton('Remove Genesis 1:1');
    await phone.tapButton('Undo');
    await expect(phone.getButton(/^Genesis 1:/)).toHaveCount(2);
  });

  test('a verse removed by its named action stays removed after a restart', async ({
    openPhone,
  }) => {
    const phone = await openPhone();
    await phone.tapButton('Save');
    await phone.openTab('Saved');
    await phone.tapButton('Remove Genesis 1:1');
    await expect(phone.getText('No saved verses yet')).toBeVisible();
    await phone.restartApp();
    await phone.openTab('Saved');
    await expect(phone.getText('No saved verses yet')).toBeVisible();
  });
});

test.describe('Today', () => {
  test("the daily verse is the widget's, and opens as a jump", async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.openTab('Today');
    await phone.tapButton(/^Daily verse/);
    await expect(phone.getButton('Back to your place · Genesis 1:1')).toBeVisible();
    const widget = await phone.page.waitForFunction(() =>
      JSON.parse(localStorage.getItem('wicklight-dev/widget'))
    );
    await expect(phone.verseText).toHaveText((await widget.jsonValue()).entries[0].verse.text);
  });

  test('an evening in Moncton counts for its local day', async ({ openPhone }) => {
    const phone = await openPhone({
      clockTime: '2027-08-30T21:54:00-03:00',
      timezoneId: 'America/Moncton',
    });
    await phone.page.clock.runFor(2500);
    await phone.openTab('Today');
    await expect(phone.page.getByRole('img', { name: ', read' })).toHaveAccessibleName(
      'Monday, read'
    );
  });

  test('a verse counts only after two seconds on screen', async ({ openPhone }) => {
    const phone = await openPhone({ clockTime: '2027-01-03T12:00:00Z', timezoneId: 'UTC' });
    const { page } = phone;
    const readVerseCount = () =>
      page.evaluate(() =>
        window.readerDatabase.getFirstAsync(
          "SELECT verses_read FROM read_day WHERE date = '2027-01-04'",
          []
        )
      );
    await page.clock.pauseAt('2027-01-03T13:00:00Z');
    await page.clock.setSystemTime('2027-01-04T12:00:00Z');
    for (const durationMs of [1900, 1900, 2100]) {
      await phone.swipe();
      await page.clock.runFor(durationMs);
    }
    await expect.poll(readVerseCount).toEqual({ verses_read: 1 });
  });

  test('time away from the feed is not reading', async ({ openPhone }) => {
    const phone = await openPhone({ clockTime: '2027-01-03T12:00:00Z', timezoneId: 'UTC' });
    await phone.openTab('Today');
    await phone.page.clock.setSystemTime('2027-01-04T12:00:00Z');
    await phone.page.clock.runFor(31_000);
    await expect(phone.getText('0 of 3 days')).toBeVisible();
  });
});

test.describe('Listen', () => {
  test('the feed follows the voice into the next chapter', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Psalm 23:6', {
      clockTime: Date.now(),
    });
    const listUtterances = await recordSpeech(phone);
    await phone.tapButton('Listen');
    await expect(async () => {
      await phone.page.clock.runFor(1000);
      expect(await listUtterances()).toHaveLength(2);
    }).toPass({ intervals: [0] });
    await phone.tapButton('Pause');
    await phone.expectReference('Psalm 24:1');
    expect((await listUtterances())[1].text).toMatch(/The earth is the Lord.s/);
  });

  test('moving the feed moves the voice', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'Reina-Valera', 'Juan 11:36');
    const listUtterances = await recordSpeech(phone);
    await phone.tapButton('Listen');
    await phone.swipe(-1);
    await expect
      .poll(listUtterances)
      .toContainEqual({ text: 'Y lloró Jesús.', language: 'es', volume: 1 });
  });

  test('a missing voice gives a short message', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.evaluate(() => localStorage.setItem('wicklight-dev/speech', 'missing'));
    await phone.tapButton('Listen');
    await expect(phone.getText('This phone has no voice for this language')).toBeVisible();
  });
});
