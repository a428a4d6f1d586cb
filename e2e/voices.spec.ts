import {
  choosePostAction,
  createVoice,
  getPost,
  openVoices,
  submitVoice,
  VOICE_FIELD,
} from './support/community';
import { expect, test as phoneTest, requireTranslation } from './support/fixtures';
import { openAtVerse } from './support/scripture';

const test = phoneTest.extend({
  /** Opens Voices on Genesis 1:1 as a new member. Options go to `signInMember`. */
  openAsMember: ({ openPhone, backend }, provide) =>
    provide(async (options) =>
      openVoices(await openPhone({ member: await backend.signInMember(options) }))
    ),
});

test('a Voice written at Douay-Rheims Psalm 22:1 shows at KJV Psalm 23:1', async ({
  openPhone,
  backend,
}) => {
  requireTranslation('dra');
  const phone = await openAtVerse(openPhone, 'Douay-Rheims', 'Psalm 22:1', {
    member: await backend.signInMember(),
  });
  await openVoices(phone);
  await submitVoice(phone, 'Shared by ref');
  await expect(getPost(phone, 'Shared by ref')).toContainText('Now');
  await phone.tapButton('Back');
  await phone.switchTranslation('King James');
  await phone.expectReference('Psalm 23:1');
  await phone.tapButton('Voices, 1');
  await expect(getPost(phone, 'Shared by ref')).toBeVisible();
});

test('a new reader signs in, returns to the verse, accepts the guidelines and posts', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/verse/43.11.35' });
  await phone.tapButton('Voices');
  await phone.tapButton('Sign in');
  await phone.completeSignIn('new@example.org');
  await expect(phone.page.getByRole('article')).toHaveAccessibleName(/John 11:35/);
  await submitVoice(phone, 'A first post');
  await phone.getField('Display name').fill('Newcomer');
  await phone.tapButton('Agree and post');
  await expect(getPost(phone, 'A first post')).toHaveText(/Newcomer.*Now/);
});

test('markup in a post stays text', async ({ openAsMember }) => {
  const body = '<img src=x onerror=alert(1)> {{name}} $t(common.back)';
  const phone = await openAsMember();
  await submitVoice(phone, body);
  await expect(getPost(phone, 'Now')).toContainText(body);
});

test('500 emoji fit, and one more does not', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await phone.getField(VOICE_FIELD).fill('🙏'.repeat(501));
  await expect(phone.getText('1 character over the limit of 500')).toBeVisible();
  await expect(phone.getButton('Post')).toBeDisabled();
  await submitVoice(phone, '🙏'.repeat(500));
  await expect(getPost(phone, 'Now')).toBeVisible();
});

test('each verse keeps its own draft through a restart', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await phone.getField(VOICE_FIELD).fill('About the first verse');
  await phone.restartApp();
  await phone.expectReference('Genesis 1:1');
  await phone.swipe();
  await openVoices(phone);
  await expect(phone.getField(VOICE_FIELD)).toHaveValue('');
  await phone.tapButton('Back');
  await phone.swipe(-1);
  await openVoices(phone);
  await expect(phone.getField(VOICE_FIELD)).toHaveValue('About the first verse');
});

test('a post shows before the server answers', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await phone.setApiBehavior('hanging');
  await submitVoice(phone, 'Shown at once');
  await expect(getPost(phone, 'Shown at once')).toContainText('Sending');
});

test('a post that fails after its screen has closed says so', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await phone.setApiBehavior('hanging');
  await submitVoice(phone, 'Never delivered');
  await phone.tapButton('Back');
  await expect(phone.getText("Your post wasn't sent")).toBeVisible();
});

test('a retry after a lost response does not double the post', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await phone.page.route('**/voices', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitVoice(phone, 'Only once');
  await expect(phone.getText("Wicklight's server can't be reached")).toBeVisible();
  await phone.tapButton('Post');
  await expect(getPost(phone, 'Now')).toHaveCount(1);
  await phone.restartApp();
  await expect(phone.getButton('Voices, 1')).toBeVisible();
});

for (const [description, memberOptions, body, message] of [
  ['obscenity', {}, 'fuck you all', "Some of those words aren't allowed here"],
  ['a banned author', { banned: true }, 'A kind word', 'This account is banned from posting'],
]) {
  test(`a refusal for ${description} is explained and keeps the draft`, async ({
    openAsMember,
  }) => {
    const phone = await openAsMember(memberOptions);
    await submitVoice(phone, body);
    await expect(phone.getText(message)).toBeVisible();
    await expect(phone.getField(VOICE_FIELD)).toHaveValue(body);
  });
}

test('an author deletes their own post', async ({ openAsMember }) => {
  const phone = await openAsMember();
  await submitVoice(phone, 'Second thoughts');
  await choosePostAction(phone, 'Second thoughts', 'Delete post');
  await phone.tapButton('Delete');
  await expect(phone.getText('No voices yet')).toBeVisible();
});

test('an arrival waits behind "New voices" and moves nothing', async ({
  openAsMember,
  backend,
}) => {
  const author = await backend.signInMember();
  await createVoice(author, 'Being read');
  const phone = await openAsMember();
  await getPost(phone, 'Being read').hover();
  const initialBox = await getPost(phone, 'Being read').boundingBox();
  await createVoice(author, 'Just arrived');
  await expect(phone.getButton('New voices (1)')).toBeVisible();
  expect(await getPost(phone, 'Being read').boundingBox()).toEqual(initialBox);
  await phone.tapButton('New voices (1)');
  await expect(getPost(phone, 'Just arrived')).toBeInViewport();
});

test('what was missed during a drop is fetched after the socket reconnects', async ({
  openAsMember,
  backend,
}) => {
  const phone = await openAsMember();
  await expect(phone.getText('No voices yet')).toBeVisible();
  await phone.setApiBehavior('down');
  await expect(phone.getText('Voices need a connection')).toBeVisible();
  await createVoice(await backend.signInMember(), 'Posted during the drop');
  await phone.setApiBehavior('up');
  await expect(getPost(phone, 'Posted during the drop')).toBeVisible();
});

test('Refresh works while the socket is down', async ({ openPhone, backend }) => {
  const phone = await openPhone({ member: await backend.signInMember() });
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openVoices(phone);
  await expect(phone.getText('No voices yet')).toBeVisible();
  await createVoice(await backend.signInMember(), 'Fetched by hand');
  await phone.tapButton('Refresh');
  await expect(getPost(phone, 'Fetched by hand')).toBeVisible();
});

test('what is being read stays listed when a full page arrives during a drop', async ({
  openAsMember,
  backend,
}) => {
  const author = await backend.signInMember();
  await createVoice(author, 'Being read');
  const phone = await openAsMember();
  await expect(getPost(phone, 'Being read')).toBeVisible();
  await phone.setOffline(true);
  for (let number = 1; number <= 25; number += 1) await createVoice(author, `Arrival ${number}`);
  await phone.setOffline(false);
  await expect(phone.getButton('New voices (25)')).toBeVisible();
  await expect(getPost(phone)).toHaveText([/Being read/]);
});

test('offline, Voices say that they need a connection', async ({ openPhone, backend }) => {
  const phone = await openVoices(
    await openPhone({ member: await backend.signInMember(), isOffline: true })
  );
  await expect(phone.getText('Voices need a connection')).toBeVisible();
});

test('scrolling loads every page', async ({ openAsMember, backend }) => {
  for (let number = 1; number <= 45; number += 1) {
    await createVoice(await backend.signInMember(), `Reflection ${number}.`);
  }
  const phone = await openAsMember();
  await getPost(phone, 'Reflection 45.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(getPost(phone, 'Reflection 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
