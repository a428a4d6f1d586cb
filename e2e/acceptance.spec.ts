import { importCommentary } from '@/server/study/import-commentary';
import {
  choosePostAction,
  createPrayer,
  createVoice,
  getPost,
  openVoices,
  readAmenCount,
} from './support/community';
import { expect, test } from './support/fixtures';
import { recordSpeech } from './support/listen';
import { expectServerPosition } from './support/position';
import { openAtVerse, readRedText, readStyledText } from './support/scripture';

test('a subscriber on a fresh offline install swipes through ten consecutive verses', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isOffline: true, deviceState: { hasOnboarded: false } });
  await phone.tapButton('Continue');
  await phone.expectReference('Genesis 1:1');
  for (let verse = 2; verse <= 11; verse += 1) {
    await phone.swipe();
    await phone.expectReference(`Genesis 1:${verse}`);
  }
});

test('John 3:16 in the KJV is in red letter', async ({ openPhone }) => {
  const phone = await openAtVerse(openPhone, 'King James', 'John 3:16');
  expect(await readRedText(phone)).toMatch(/^For God so loved .* everlasting life\.$/);
});

test('text size XL enlarges the verse, and a long verse scrolls within its page', async ({
  openPhone,
}) => {
  const phone = await openAtVerse(openPhone, 'King James', 'Esther 8:9', {
    deviceState: { textSize: 'S' },
  });
  expect(await readStyledText(phone, 'fontSize', '21px')).toContain('Then were the king');
  await phone.tapButton('Text size and theme');
  await phone.selectOption('XL');
  await phone.closeSheet();
  expect(await readStyledText(phone, 'fontSize', '39px')).toContain('Then were the king');

  const { y: initialTop } = await phone.verseText.boundingBox();
  await phone.swipe();
  await expect.poll(async () => (await phone.verseText.boundingBox()).y).toBeLessThan(initialTop);
  await phone.expectReference('Esther 8:9');
});

test('the flame adds one Amen, and a second tap removes it', async ({ openPhone, backend }) => {
  await (await backend.signInMember()).put('/amen/1.1.1', { amen: true });
  const phone = await openPhone({ member: await backend.signInMember() });
  await phone.tapButton('Say Amen, 1 so far');
  await expect.poll(() => readAmenCount(backend)).toBe(2);
  await expect(phone.getButton(/Amen/)).toContainText('2');
  await phone.tapButton('Remove your Amen, 2 so far');
  await expect.poll(() => readAmenCount(backend)).toBe(1);
  await expect(phone.getButton('Say Amen, 1 so far')).toBeVisible();
});

test('a grace day continues the streak after two read days at a pace of three', async ({
  openPhone,
}) => {
  const phone = await openPhone({ clockTime: '2027-01-04T09:00:00Z', timezoneId: 'UTC' });
  const { clock } = phone.page;
  await clock.runFor(2500);
  await clock.setSystemTime('2027-01-06T09:00:00Z');
  await phone.swipe();
  await phone.expectReference('Genesis 1:2');
  await clock.runFor(2500);
  await phone.openTab('Today');
  await expect(phone.getText('2 of 3 days')).toBeVisible();
  await expect(phone.getText('2 grace days left')).toBeVisible();

  await clock.setSystemTime('2027-01-11T09:00:00Z');
  await clock.runFor(30_000);
  await expect(phone.getText('1-week streak')).toBeVisible();
  await expect(phone.getText('1 grace day left')).toBeVisible();
});

test('a saved verse opens with a banner that returns to the reading position', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.goToVerse('John 11:35');
  await phone.tapButton('Save');
  await phone.goToVerse('Romans 5:1');
  await phone.openTab('Saved');
  await phone.tapButton(/^John 11:35/);
  await phone.expectReference('John 11:35');
  await phone.tapButton('Back to your place · Romans 5:1');
  await phone.expectReference('Romans 5:1');
});

test('signing in on a second phone opens the position and translation of the first', async ({
  openPhone,
  backend,
}) => {
  const member = await backend.signInMember();
  const phoneA = await openAtVerse(openPhone, 'King James', 'Psalm 23:4');
  await phoneA.signIn(member.account.email);
  await expectServerPosition(member, '19.23.4');

  const phoneB = await openPhone();
  await phoneB.signIn(member.account.email);
  await phoneB.openTab('Read');
  await phoneB.expectReference('Psalm 23:4');
  await expect(phoneB.verseText).toContainText('Yea, though I walk');
});

test("blocking hides the other person's Voices and prayers", async ({ openPhone, backend }) => {
  const other = await backend.signInMember({ displayName: 'Other' });
  await createVoice(other, 'A first reflection');
  await createVoice(other, 'A second reflection');
  await createPrayer(other, 'A request');
  const phone = await openPhone({ member: await backend.signInMember() });
  await phone.openTab('Prayer');
  await expect(getPost(phone, 'A request')).toBeVisible();
  await phone.openTab('Read');

  await openVoices(phone);
  await choosePostAction(phone, 'A first reflection', 'Block Other');
  await phone.tapButton('Block');
  await expect(phone.getText('No voices yet')).toBeVisible();
  await phone.tapButton('Back');
  await phone.openTab('Prayer');
  await expect(phone.getText('No requests yet')).toBeVisible();
});

test('each study entry has its label, tradition, year and dated citation, online and offline', async ({
  openPhone,
  backend,
}) => {
  await importCommentary(backend.context.pool, { sourceIds: ['henry-concise', 'spurgeon'] });
  const phone = await openPhone({ path: '/verse/19.23.1' });
  const expectedEntries = [
    /Commentary.*Baptist.*Spurgeon.*1885.*Passmore & Alabaster.*Retrieved 7 January 2027/s,
    /Commentary.*Nonconformist.*Matthew Henry.*1721.*Henry, Matthew.*Retrieved 7 January 2027/s,
  ];
  await phone.tapButton('Study');
  await expect(phone.page.getByTestId('study-entry')).toHaveText(expectedEntries);

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.tapButton('Study');
  await expect(phone.page.getByTestId('study-entry')).toHaveText(expectedEntries);
});

test('the trial terms and price show before purchase, and cancelling stays on the paywall', async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: null, path: '/?store=cancelled' });
  await phone.selectOption(/Yearly plan/);
  await expect(phone.getText('Free for 7 days, then US$39.99 a year. It renews')).toBeVisible();
  await phone.tapButton('Subscribe');
  await expect(phone.getButton('Subscribe')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toBeHidden();
  await expect(phone.verseText).toBeHidden();
});

test('after a reinstall, Restore shows the active plan in Help and billing', async ({
  openPhone,
}) => {
  const firstInstall = await openPhone({ plan: null, clockTime: '2027-03-10T12:00:00Z' });
  await firstInstall.selectOption(/Monthly plan/);
  await firstInstall.tapButton('Subscribe');
  await firstInstall.expectReference('Genesis 1:1');
  const storeKey = 'wicklight-dev/store-purchase';
  const storeRecord = await firstInstall.page.evaluate(
    (key) => localStorage.getItem(key),
    storeKey
  );

  // The store has the purchase, but the new install has not seen it.
  const phone = await openPhone({ plan: null, clockTime: '2027-03-12T12:00:00Z' });
  await phone.page.evaluate(
    ([key, record]) => localStorage.setItem(key, record),
    [storeKey, storeRecord]
  );
  await phone.tapButton('Restore Purchases');
  await phone.openSetting('Help and billing');
  await expect(phone.getText('Monthly plan')).toBeVisible();
  await expect(phone.getText('Renews on 10 April 2027.')).toBeVisible();
});

test('Listen fades and stops when a 15-minute sleep timer ends', async ({ openPhone }) => {
  const phone = await openPhone({ clockTime: '2027-01-04T21:00:00Z', isOffline: true });
  const { clock } = phone.page;
  const listUtterances = await recordSpeech(phone);
  await phone.tapButton('Listen');
  await phone.tapButton('Sleep timer');
  await phone.selectOption('15 minutes');
  const startTime = await phone.page.evaluate(() => Date.now());
  await expect(phone.sheet).toBeHidden();

  await clock.setSystemTime(startTime + 14.5 * 60_000);
  await clock.runFor(10_000);
  await expect(phone.getButton('Pause')).toBeVisible();
  await clock.runFor(21_000);
  await expect(phone.getButton('Listen')).toBeVisible({ timeout: 2000 });
  expect((await listUtterances()).at(-1).volume).toBeLessThan(0.5);
});
