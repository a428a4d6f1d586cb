import { expect } from 'vitest';
import {
  createErrorResponse,
  getCounts,
  JOHN_3_16,
  signInMembers,
  communityTest as test,
} from '@/__tests__/support/community';

const putAmen = (client, amen, ref = JOHN_3_16) => client.put(`/amen/${ref}`, { amen });

test('raises the count by one, and then restores it', async ({ author, reader }) => {
  await putAmen(author, true);
  expect((await putAmen(reader, true)).body).toEqual({ count: 2, amen: true });
  expect((await putAmen(reader, false)).body).toEqual({ count: 1, amen: false });
});

test('ignores the removal of an Amen that does not exist', async ({ reader }) => {
  expect((await putAmen(reader, false, '1.1.1')).body).toEqual({ count: 0, amen: false });
});

test('counts each person once under parallel retries', async ({ testServer }) => {
  const members = await signInMembers(testServer, 6);
  const senders = [...members, ...members, ...members];
  await Promise.all(senders.map((member) => putAmen(member, true)));
  expect((await getCounts(testServer.anonymous, JOHN_3_16)).amenCount).toBe(6);
});

test('keeps the count equal to the state when opposite requests race', async ({ reader }) => {
  await Promise.all(Array.from({ length: 30 }, (_, index) => putAmen(reader, index % 2 === 0)));
  const { amenCount, amen } = await getCounts(reader, JOHN_3_16);
  expect(amenCount).toBe(amen ? 1 : 0);
});

test('needs no plan and no display name', async ({ testServer }) => {
  const member = await testServer.signInMember({ hasPlan: false, displayName: null });
  expect((await putAmen(member, true)).status).toBe(200);
});

test('rejects a verse that does not exist', async ({ reader }) => {
  const response = await putAmen(reader, true, '43.3.99');
  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});
