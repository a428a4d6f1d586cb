import { expect, test } from './support/fixtures';

const RETURN_BANNER = 'Back to your place · Genesis 1:1';

test('a second link and a restart keep the first return point', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/verse/43.3.16?origin=widget' });
  await phone.expectReference('John 3:16');
  await phone.openLink('/verse/19.23.1');
  await phone.expectReference('Psalm 23:1');
  await phone.swipe(2);
  await phone.expectReference('Psalm 23:3');
  await phone.restartApp();
  await phone.expectReference('Psalm 23:3');
  await phone.tapButton(RETURN_BANNER);
  await phone.expectReference('Genesis 1:1');
});

test('dismissing the banner moves the position to the linked verse', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/verse/43.3.16' });
  await phone.tapButton('Read on from here');
  await phone.openLink('/verse/19.23.1');
  await expect(phone.getButton('Back to your place · John 3:16')).toBeVisible();
});

test('picking a verse ends the jump', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/verse/43.3.16' });
  await phone.goToVerse('Ruth 1:16');
  await expect(phone.getButton(/^Back to your place/)).toBeHidden();
});

test('a link brings the feed to the front', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openSetting('Credits');
  await phone.openLink('/verse/43.3.16');
  await phone.expectReference('John 3:16');
});

for (const path of ['/verse/43.99.1', '/verse/nonsense', '/verse/%E0%A4%A']) {
  test(`the invalid link ${path} keeps the current verse`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.goToVerse('Ruth 1:16');
    await phone.openLink(path);
    await expect(phone.getText("That link doesn't lead to a verse.")).toBeVisible();
    await phone.expectReference('Ruth 1:16');
  });
}

test('a link that arrives behind the paywall opens after it', async ({ openPhone }) => {
  const phone = await openPhone({
    path: '/verse/43.3.16',
    plan: null,
    deviceState: { hasOnboarded: false },
  });
  await phone.tapButton('Continue');
  await phone.tapButton('Subscribe');
  await phone.expectReference('John 3:16');
  await expect(phone.getButton(RETURN_BANNER)).toBeVisible();
});
