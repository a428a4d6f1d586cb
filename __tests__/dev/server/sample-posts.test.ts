import { expect } from 'vitest';
import { listAllItems, communityTest as test } from '@/__tests__/support/community';
import { seedSamplePosts } from '@/dev/server/sample-posts';

test('seeding twice stores each sample once', async ({ testServer, author, reader }) => {
  await seedSamplePosts(testServer.context, [author.account, reader.account]);
  await seedSamplePosts(testServer.context, [author.account, reader.account]);
  const { items } = (await reader.get('/counts?refs=1.1.1,19.23.1,43.3.16')).body;
  expect(items.map((item) => item.voiceCount)).toEqual([3, 2, 3]);
  expect(await listAllItems(reader, '/prayers?')).toHaveLength(3);
});
