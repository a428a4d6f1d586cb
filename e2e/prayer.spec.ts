import { choosePostAction, createPrayer, getPost, PRAYER_FIELD } from './support/community';
import { expect, test } from './support/fixtures';

async function openWall(openPhone, member?) {
  const phone = await openPhone({ member });
  await phone.openTab('Prayer');
  return phone;
}

test('a signed-out reader sees an invitation and no requests', async ({ openPhone, backend }) => {
  await createPrayer(await backend.signInMember(), 'For members');
  const phone = await openWall(openPhone);
  await expect(phone.getText('Sign in to take part')).toBeVisible();
  await expect(getPost(phone)).toHaveCount(0);
});

test('a request shows under the name chosen for it', async ({ openPhone, backend }) => {
  const phone = await openWall(openPhone, await backend.signInMember());
  await phone.getField(PRAYER_FIELD).fill('For my exam');
  await phone.getField('Name to show').fill('A student');
  await phone.tapButton('Post');
  await expect(getPost(phone, 'For my exam')).toHaveText(/A student.*Now/);
});

test('a new request is in view on a full wall', async ({ openPhone, backend }) => {
  const member = await backend.signInMember();
  for (let number = 1; number <= 12; number += 1) await createPrayer(member, `Request ${number}`);
  const phone = await openWall(openPhone, member);
  await expect(getPost(phone, 'Request 12')).toBeVisible();
  await phone.getField(PRAYER_FIELD).fill('For my exam');
  await phone.tapButton('Post');
  await expect(getPost(phone, 'For my exam')).toContainText('Now');
  await expect(getPost(phone, 'For my exam')).toBeInViewport({ ratio: 0.9 });
});

test('"I prayed" counts once and reaches the poster live', async ({ openPhone, backend }) => {
  const poster = await backend.signInMember();
  await createPrayer(poster, 'For rain');
  const posterPhone = await openWall(openPhone, poster);
  await expect(getPost(posterPhone, 'For rain')).toBeVisible();
  const phone = await openWall(openPhone, await backend.signInMember());
  await phone.getButton('I prayed').dblclick();
  await expect(getPost(phone, 'For rain')).toHaveText(/You prayed.*1 prayed/);
  await expect(getPost(posterPhone, 'For rain')).toContainText('1 prayed');
});

test('others see a request marked answered', async ({ openPhone, backend }) => {
  const poster = await backend.signInMember();
  await createPrayer(poster, 'For rain');
  const phone = await openWall(openPhone, await backend.signInMember());
  await (await openWall(openPhone, poster)).tapButton('Mark answered');
  await expect(getPost(phone, 'For rain')).toContainText('Answered');
});

test('the poster deletes a request', async ({ openPhone, backend }) => {
  const poster = await backend.signInMember();
  await createPrayer(poster, 'For rain');
  const phone = await openWall(openPhone, poster);
  await choosePostAction(phone, 'For rain', 'Delete post');
  await phone.tapButton('Delete');
  await expect.poll(async () => (await poster.get('/prayers')).body.items).toEqual([]);
});
