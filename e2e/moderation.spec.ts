import {
  choosePostAction,
  createVoice,
  getPost,
  openVoices,
  submitReport,
  submitVoice,
} from './support/community';
import { expect, test } from './support/fixtures';

async function openQueue(openPhone, backend) {
  const phone = await openPhone({ member: await backend.signInMember({ role: 'moderator' }) });
  await phone.openSetting('Moderation');
  return phone;
}

test('a post arrives live, vanishes after three reports, and is restored from the queue', async ({
  openPhone,
  backend,
}) => {
  const body = 'A disputed reflection';
  const [author, ...readers] = await Promise.all(
    Array.from({ length: 4 }, async () =>
      openVoices(await openPhone({ member: await backend.signInMember() }))
    )
  );
  await submitVoice(author, body);
  for (const reader of readers) {
    await choosePostAction(reader, body, 'Report');
    await submitReport(reader, 'False teaching', 'Please check this');
  }
  for (const reader of readers) await expect(getPost(reader, body)).toBeHidden();
  await expect(getPost(author, body)).toContainText('Under review');

  const moderator = await openQueue(openPhone, backend);
  await expect(moderator.page.getByTestId('reported-post')).toHaveText(
    /Hidden for review.*A disputed reflection.*Genesis 1:1.*3 reports.*False teaching.*Please check this/s
  );
  await moderator.tapButton('Dismiss reports');
  await moderator.tapButton('Confirm');
  await expect(moderator.getText('Nothing to review')).toBeVisible();
  for (const reader of readers) await expect(getPost(reader, body)).toBeVisible();
  await expect(getPost(author, body)).not.toContainText('Under review');
});

test('a moderator bans an author and lifts the ban', async ({ openPhone, backend }) => {
  const author = await backend.signInMember({ displayName: 'Author' });
  const { id } = await createVoice(author, 'An advertisement');
  await (await backend.signInMember()).post('/reports', {
    targetType: 'voice',
    targetId: id,
    reason: 'spam',
  });
  const isBanned = async () => (await author.get('/me')).body.banned;

  const moderator = await openQueue(openPhone, backend);
  await moderator.tapButton('Hide and ban');
  await moderator.tapButton('Confirm');
  await expect.poll(isBanned).toBe(true);
  await moderator.selectOption('Bans');
  await moderator.tapButton('Unban: Author');
  await expect.poll(isBanned).toBe(false);
});

test('a member has no way into the queue', async ({ openPhone, backend }) => {
  const phone = await openPhone({ member: await backend.signInMember() });
  await phone.openTab('Settings');
  await expect(phone.getButton('Blocked people')).toBeVisible();
  await expect(phone.getButton('Moderation')).toBeHidden();
});

test("unblocking brings a person's posts back", async ({ openPhone, backend }) => {
  const { id } = await createVoice(
    await backend.signInMember({ displayName: 'Other' }),
    'Visible again'
  );
  const member = await backend.signInMember();
  await member.post('/blocks', { targetType: 'voice', targetId: id });
  const phone = await openPhone({ member });
  await phone.openSetting('Blocked people');
  await phone.tapButton('Unblock: Other');
  await expect(phone.getText("You haven't blocked anyone")).toBeVisible();
  await phone.tapButton('Back');
  await phone.openTab('Read');
  await phone.tapButton('Voices, 1');
  await expect(getPost(phone, 'Visible again')).toBeVisible();
});

test("a report's note is kept when its sheet is dismissed", async ({ openPhone, backend }) => {
  await createVoice(await backend.signInMember(), 'Reported later');
  const phone = await openVoices(await openPhone({ member: await backend.signInMember() }));
  await choosePostAction(phone, 'Reported later', 'Report');
  await phone.getField('Note (optional)').fill('Half a note');
  await phone.getButton('Dismiss this sheet').click({ position: { x: 20, y: 20 } });
  await choosePostAction(phone, 'Reported later', 'Report');
  await expect(phone.getField('Note (optional)')).toHaveValue('Half a note');
});
