import { expect } from 'vitest';
import {
  createPost,
  deletePost,
  findListedPost,
  findQueueItem,
  getCounts,
  JOHN_3_16,
  listAllItems,
  sendAction,
  sendPost,
  sendReport,
  sendReports,
  signInMembers,
  communityTest as test,
} from '@/__tests__/support/community';

/** Returns the names of the tables in which some row contains `text`. */
async function findTablesContaining({ database, context }, text) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const query = `select from "${name}" as item where strpos(item::text, $1) > 0`;
    if ((await context.pool.query(query, [text])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

test('leaves no id, name or text of the account in any table', async ({
  testServer,
  reader,
  moderator,
}) => {
  const marker = 'Private marker';
  const member = await testServer.signInMember({ displayName: marker });
  const voice = await createPost(member, 'voice', { body: marker });
  const otherPrayer = await createPost(reader, 'prayer');
  await deletePost(member, await createPost(member, 'prayer', { nameShown: marker }));
  await member.put(`/amen/${JOHN_3_16}`, { amen: true });
  await member.post(`/prayers/${otherPrayer.id}/prayed`);
  await sendReport(member, otherPrayer, { note: marker });
  await member.post('/blocks', otherPrayer.target);
  await reader.post('/blocks', voice.target);
  await sendAction(moderator, voice, 'ban');
  expect(await findTablesContaining(testServer, marker)).toEqual([
    'account',
    'ban',
    'block',
    'post',
    'report',
  ]);

  await member.delete('/me');
  expect(await findTablesContaining(testServer, marker)).toEqual([]);
  expect(await findTablesContaining(testServer, member.account.id)).toEqual([]);
});

test('subtracts the account from every count', async ({ author, reader }) => {
  const prayer = await createPost(reader, 'prayer');
  for (const member of [author, reader]) {
    await createPost(member, 'voice');
    await member.put(`/amen/${JOHN_3_16}`, { amen: true });
    await member.post(`/prayers/${prayer.id}/prayed`);
  }
  await sendReport(reader, await createPost(author, 'voice'));
  await author.delete('/me');
  expect(await getCounts(reader, JOHN_3_16)).toMatchObject({ amenCount: 1, voiceCount: 1 });
  expect((await findListedPost(reader, prayer)).prayedCount).toBe(1);
});

test('keeps an unnamed copy of a reported post for moderators only', async ({
  author,
  reader,
  moderator,
}) => {
  const post = await createPost(author, 'prayer');
  await sendReport(reader, post);
  await author.delete('/me');
  expect(await findListedPost(reader, post)).toBeUndefined();
  expect(await findQueueItem(moderator, post)).toMatchObject({
    nameShown: null,
    body: post.body,
    status: 'deleted',
    canBan: false,
  });
});

test.for(['hide', 'dismiss'])(
  'deletes the unnamed copy after %s',
  async (action, { testServer, author, moderator }) => {
    const post = await createPost(author, 'voice');
    await sendReports(testServer, post, 3);
    await author.delete('/me');
    expect((await sendAction(moderator, post, action)).status).toBe(204);
    expect(await findTablesContaining(testServer, post.id)).toEqual(['moderation_action']);
  }
);

test("restores a post that is below three reports without the account's", async ({
  testServer,
  author,
  reader,
}) => {
  const post = await createPost(author, 'voice');
  const [reporter] = await sendReports(testServer, post, 3);
  await reporter.delete('/me');
  expect(await findListedPost(reader, post)).toBeDefined();
});

test('keeps counts right when accounts are deleted in the middle of their requests', async ({
  testServer,
  reader,
}) => {
  const members = await signInMembers(testServer, 6);
  const prayers = await Promise.all(
    [reader, ...members].map((member) => createPost(member, 'prayer'))
  );
  const responses = await Promise.all(
    members.flatMap((member) => [
      ...prayers.map((prayer) => member.post(`/prayers/${prayer.id}/prayed`)),
      sendPost(member, 'voice'),
      member.delete('/me'),
      member.put(`/amen/${JOHN_3_16}`, { amen: true }),
      ...prayers.map((prayer) => sendReport(member, prayer)),
    ])
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await getCounts(reader, JOHN_3_16)).toMatchObject({ amenCount: 0, voiceCount: 0 });
  expect(await listAllItems(reader, '/prayers?')).toEqual([prayers[0]]);
});
