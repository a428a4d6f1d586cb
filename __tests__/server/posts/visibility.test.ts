import fc from 'fast-check';
import { expect } from 'vitest';
import {
  createPost,
  deletePost,
  getCounts,
  listAllItems,
  sendAction,
  sendPost,
  sendReport,
  signInMembers,
  communityTest as test,
} from '@/__tests__/support/community';
import { subscribe } from '@/__tests__/support/test-socket';

const MEMBER_COUNT = 4;

const OPERATIONS = {
  delete: ({ member, post }) => deletePost(member, post),
  report: ({ member, post }) => sendReport(member, post),
  reportByAll: ({ members, post }) =>
    Promise.all(members.map((member) => sendReport(member, post))),
  hide: ({ moderator, post }) => sendAction(moderator, post, 'hide'),
  dismiss: ({ moderator, post }) => sendAction(moderator, post, 'dismiss'),
  ban: ({ moderator, post }) => sendAction(moderator, post, 'ban'),
  create: ({ member, post }) => sendPost(member, 'voice', { ref: post.ref }),
};

const pairShape = { memberIndex: fc.nat(MEMBER_COUNT - 1), postIndex: fc.nat(MEMBER_COUNT - 1) };
const blocksArbitrary = fc.array(fc.record(pairShape), { maxLength: 3 });
const stepsArbitrary = fc.array(
  fc.record({ ...pairShape, operation: fc.constantFrom(...Object.keys(OPERATIONS)) }),
  { minLength: 6, maxLength: 12 }
);

function getStatusesById(posts, events = []) {
  const statuses = new Map(posts.map(({ id, status }) => [id, status]));
  for (const [name, { id, status, changes }] of events) {
    if (name === 'post:added') statuses.set(id, status);
    if (name === 'post:changed' && statuses.has(id)) statuses.set(id, changes.status);
    if (name === 'post:removed') statuses.delete(id);
  }
  return statuses;
}

test('lists, counts and pushes agree for every viewer after any operations', async ({
  testServer,
  moderator,
}) => {
  let runCount = 0;

  async function checkOperations(blocks, steps, isParallel) {
    const ref = `19.119.${++runCount}`;
    const listVoices = (member) => listAllItems(member, `/voices?ref=${ref}`);
    const members = await signInMembers(testServer, MEMBER_COUNT);
    const posts = await Promise.all(members.map((member) => createPost(member, 'voice', { ref })));
    for (const { memberIndex, postIndex } of blocks) {
      await members[memberIndex].post('/blocks', posts[postIndex].target);
    }
    const viewers = await Promise.all(
      members.map(async (member) => ({
        member,
        initialPosts: await listVoices(member),
        ...(await subscribe(testServer.url, member, [ref])),
      }))
    );

    const requests = [];
    for (const { operation, memberIndex, postIndex } of steps) {
      const input = { members, moderator, member: members[memberIndex], post: posts[postIndex] };
      requests.push(OPERATIONS[operation](input));
      if (!isParallel) await requests.at(-1);
    }
    const responses = (await Promise.all(requests)).flat();
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);

    for (const { member, initialPosts, events } of viewers) {
      const listedPosts = await listVoices(member);
      expect((await getCounts(member, ref)).voiceCount).toBe(listedPosts.length);
      await expect
        .poll(() => getStatusesById(initialPosts, events), { timeout: 10_000 })
        .toEqual(getStatusesById(listedPosts));
    }
  }

  const property = fc.asyncProperty(blocksArbitrary, stepsArbitrary, fc.boolean(), checkOperations);
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
});
