import { expect, test as phoneTest, requireTranslation } from './support/fixtures';
import { expectServerPosition, readServerPosition } from './support/position';
import { openAtVerse } from './support/scripture';

const DAY_MS = 24 * 60 * 60 * 1000;

const test = phoneTest.extend({
  member: async ({ backend }, provide) => provide(await backend.signInMember()),

  /** Opens a signed-in phone and waits for its first sync. */
  openSyncedPhone: ({ openPhone, member }, provide) =>
    provide(async (options) => {
      const phone = await openPhone({ member, ...options });
      await phone.openTab('Settings');
      await expect(phone.getText(/^Last synced/)).toBeVisible();
      await phone.openTab('Read');
      return phone;
    }),
});

function pushPosition(member, book, chapter, verse) {
  const now = new Date().toISOString();
  return member.put('/place', {
    translationId: 'kjv',
    book,
    chapter,
    verse,
    updatedAt: now,
    sentAt: now,
  });
}

test.describe('a phone that was read before its first sign-in', () => {
  for (const [answer, reference, address] of [
    ['Continue at Psalm 23:4', 'Psalm 23:4', '19.23.4'],
    ['Close', 'Psalm 23:4', '19.23.4'],
    ['Stay at Genesis 1:3', 'Genesis 1:3', '1.1.3'],
  ]) {
    test(`ends at ${reference} after "${answer}"`, async ({ openPhone, member }) => {
      const { body: original } = await pushPosition(member, 19, 23, 4);
      const phone = await openPhone();
      await phone.swipe(2);
      await phone.signIn(member.account.email);
      await expect(phone.getButton(answer)).toBeVisible();
      expect((await member.get('/place')).body).toEqual(original);

      await phone.tapButton(answer);
      await expect
        .poll(async () => (await member.get('/place')).body.updatedAt)
        .not.toBe(original.updatedAt);
      expect(await readServerPosition(member)).toBe(address);
      await phone.restartApp();
      await phone.expectReference(reference);
      await expect(phone.sheet).toBeHidden();
    });
  }
});

for (const [reference, address] of [
  ['Psalm 22:4', '19.22.4'],
  ['Tobit 4:16', '67.4.16'],
]) {
  test(`Douay-Rheims ${reference} carries over with its translation`, async ({
    openPhone,
    member,
  }) => {
    requireTranslation('dra');
    await openAtVerse(openPhone, 'Douay-Rheims', reference, { member });
    await expectServerPosition(member, address);
    const phoneB = await openPhone({ member });
    await phoneB.expectReference(reference);
    await expect(phoneB.getButton('DRA, change translation')).toBeVisible();
  });
}

test('signing in during onboarding takes the position without asking', async ({
  openPhone,
  member,
}) => {
  const { body: original } = await pushPosition(member, 19, 23, 4);
  const phone = await openPhone({ deviceState: { hasOnboarded: false } });
  await phone.tapButton(/^Translation/);
  await phone.selectOption(/Reina-Valera/);
  await phone.tapButton('New phone? Sign in');
  await phone.completeSignIn(member.account.email);
  await phone.tapButton('Continue');
  await phone.expectReference('Psalm 23:4');
  expect((await member.get('/place')).body).toEqual(original);
});

test("opening an old phone without reading leaves the server's position", async ({
  openSyncedPhone,
  member,
}) => {
  const oldPhone = await openSyncedPhone();
  await oldPhone.swipe();
  await expectServerPosition(member, '1.1.2');
  const { body: newest } = await pushPosition(member, 19, 23, 4);
  await oldPhone.restartApp();
  await oldPhone.expectReference('Psalm 23:4');
  expect((await member.get('/place')).body).toEqual(newest);
});

for (const firstToReconnect of ['earlier', 'later']) {
  test(`two offline phones end at the later reading when the ${firstToReconnect} reconnects first`, async ({
    openSyncedPhone,
    member,
  }) => {
    const phones = { earlier: await openSyncedPhone(), later: await openSyncedPhone() };
    await phones.earlier.setOffline(true);
    await phones.later.setOffline(true);
    await phones.earlier.goToVerse('Ruth 1:16');
    await phones.later.goToVerse('Mark 1:1');
    await phones.later.goToVerse('John 11:35');

    await phones[firstToReconnect].setOffline(false);
    await expect.poll(() => readServerPosition(member)).toBeDefined();
    for (const phone of Object.values(phones)) await phone.setOffline(false);
    await expectServerPosition(member, '43.11.35');
    for (const phone of Object.values(phones)) {
      await phone.reopenApp();
      await phone.expectReference('John 11:35');
    }
  });
}

for (const [description, offsetMs] of [
  ['a year fast', 365 * DAY_MS],
  ['a day slow', -DAY_MS],
]) {
  test(`later reading wins from either phone when one clock is ${description}`, async ({
    openSyncedPhone,
    member,
  }) => {
    const skewedPhone = await openSyncedPhone({ clockTime: Date.now() + offsetMs });
    const accuratePhone = await openSyncedPhone();
    for (const [reader, follower, reference, address] of [
      [skewedPhone, accuratePhone, 'Ruth 1:16', '8.1.16'],
      [accuratePhone, skewedPhone, 'John 11:35', '43.11.35'],
      [skewedPhone, accuratePhone, 'Mark 1:1', '41.1.1'],
    ]) {
      await reader.goToVerse(reference);
      await expectServerPosition(member, address);
      await follower.reopenApp();
      await follower.expectReference(reference);
    }
  });
}

test('a position that arrives while the reader swipes is offered in a banner', async ({
  openSyncedPhone,
  member,
}) => {
  const phone = await openSyncedPhone();
  await pushPosition(member, 19, 23, 4);
  const heldRoutes = [];
  await phone.page.route('**/place', (route) => heldRoutes.push(route), { times: 1 });
  await phone.reopenApp();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await phone.swipe(2);
  await heldRoutes[0].fallback();

  await expect(phone.getButton('From your other phone · Psalm 23:4')).toBeVisible();
  await phone.expectReference('Genesis 1:3');
  await phone.restartApp();
  await phone.tapButton('From your other phone · Psalm 23:4');
  await phone.expectReference('Psalm 23:4');
});

test('reading on a jump is not synced', async ({ openSyncedPhone, member }) => {
  const { body: original } = await pushPosition(member, 19, 23, 4);
  const phone = await openSyncedPhone();
  await phone.openLink('/verse/43.3.16');
  await phone.expectReference('John 3:16');
  await phone.swipe(2);
  await phone.openSetting('Sync your place');
  await expect(phone.getButton(/^Sync your place/)).toBeEnabled();
  expect((await member.get('/place')).body).toEqual(original);
});

for (const behavior of ['down', 'hanging', 'failing', 'html']) {
  test(`reading goes on while the server is ${behavior}, and the position arrives later`, async ({
    openSyncedPhone,
    member,
  }) => {
    const phone = await openSyncedPhone();
    await phone.setApiBehavior(behavior);
    const failedPush = phone.page.waitForRequest((request) => request.method() === 'PUT');
    await phone.swipe(3);
    await phone.expectReference('Genesis 1:4');
    await failedPush;
    await phone.swipe();
    await phone.expectReference('Genesis 1:5');
    await phone.setApiBehavior('up');
    await expectServerPosition(member, '1.1.5');
  });
}

test('going to the background pushes without waiting for a timer', async ({
  openSyncedPhone,
  member,
}) => {
  const phone = await openSyncedPhone({ clockTime: Date.now() });
  await phone.page.clock.pauseAt(Date.now() + DAY_MS);
  await phone.swipe();
  await phone.setForeground(false);
  await expectServerPosition(member, '1.1.2');
});
