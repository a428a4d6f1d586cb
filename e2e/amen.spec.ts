import { readAmenCount } from './support/community';
import { expect, test } from './support/fixtures';

test('the last offline intent for each verse survives a restart and syncs', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone({ member: await backend.signInMember(), isOffline: true });
  await phone.tapButton(/^Say Amen/);
  await phone.tapButton(/^Remove your Amen/);
  await phone.swipe();
  await phone.tapButton(/^Say Amen/);
  await phone.restartApp();
  await expect(phone.getButton('Remove your Amen, 1 so far')).toBeVisible();

  await phone.setOffline(false);
  await expect.poll(() => readAmenCount(backend, '1.1.2')).toBe(1);
  expect(await readAmenCount(backend, '1.1.1')).toBe(0);
});

test('an Amen said while signed out syncs at sign-in', async ({ openPhone, backend }) => {
  const phone = await openPhone();
  await phone.tapButton(/^Say Amen/);
  await phone.signIn('new@example.org');
  await expect.poll(() => readAmenCount(backend)).toBe(1);
});

test("a proxy's HTML page does not count as delivery", async ({ openPhone, backend }) => {
  const phone = await openPhone({ member: await backend.signInMember() });
  await phone.setApiBehavior('html');
  const htmlResponse = phone.page.waitForResponse('**/amen/*');
  await phone.tapButton(/^Say Amen/);
  await htmlResponse;
  await phone.setApiBehavior('up');
  await expect.poll(() => readAmenCount(backend)).toBe(1);
});

test('one request brings the counts for a run of verses', async ({ openPhone, backend }) => {
  const member = await backend.signInMember();
  await member.put('/amen/1.1.1', { amen: true });
  await member.put('/amen/1.1.10', { amen: true });
  const phone = await openPhone();
  await expect(phone.getButton('Say Amen, 1 so far')).toBeVisible();
  await phone.setApiBehavior('hanging');
  await phone.swipe(9);
  await phone.expectReference('Genesis 1:10');
  await expect(phone.getButton('Say Amen, 1 so far')).toBeVisible();
});
