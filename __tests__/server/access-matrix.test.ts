import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect } from 'vitest';
import { createPost, JOHN_3_16, communityTest as test } from '@/__tests__/support/community';
import { createUniqueEmail } from '@/__tests__/support/test-server';

/** `member` owns the posts, the block and the passkey that the requests name. */
const CALLERS = {
  stranger: ({ testServer }) => testServer.anonymous,
  member: ({ author }) => author,
  otherMember: ({ testServer }) => testServer.signInMember(),
  bannedMember: ({ testServer }) => testServer.signInMember({ banned: true }),
  moderator: ({ testServer }) => testServer.signInMember({ role: 'moderator' }),
};

// An outcome is `ok` or an error code. `default` applies to every caller that is not named.
const EVERYONE = { default: 'ok' };
const MEMBERS = { stranger: 'unauthenticated', default: 'ok' };
const UNBANNED_MEMBERS = { ...MEMBERS, bannedMember: 'banned' };
const OWNER = { ...MEMBERS, member: 'ok', default: 'forbidden' };
const MODERATORS = { ...MEMBERS, moderator: 'ok', default: 'forbidden' };

const INVALID_CREDENTIAL = {
  id: 'AAAA',
  rawId: 'AAAA',
  type: 'public-key',
  response: { clientDataJSON: 'e30', attestationObject: '', authenticatorData: '', signature: '' },
};
const TIME = '2027-01-01T00:00:00Z';
const POSITION = {
  translationId: 'kjv',
  book: 1,
  chapter: 1,
  verse: 1,
  updatedAt: TIME,
  sentAt: TIME,
};

const createVoice = ({ author }) => createPost(author, 'voice');
const createPrayer = ({ author }) => createPost(author, 'prayer');
const createPostBody = (fields) => ({ id: randomUUID(), body: 'Amen', ...fields });

async function createBlock({ testServer, author }) {
  await author.post('/blocks', (await createPost(await testServer.signInMember(), 'voice')).target);
  return (await author.get('/blocks')).body.items[0];
}

async function createBan({ testServer }) {
  await testServer.signInMember({ banned: true });
  return testServer.database.selectFrom('ban').select('id').executeTakeFirstOrThrow();
}

function createPasskey({ testServer, author }) {
  const credential = { credential_id: randomUUID(), public_key: Buffer.alloc(1), counter: 0 };
  return testServer.database
    .insertInto('passkey')
    .values({ ...credential, account_id: author.account.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** `setUp` creates the resource whose id replaces `:id` and that is passed to `body`. */
const ROUTES = {
  'GET /health': { expected: EVERYONE },
  'GET /.well-known/apple-app-site-association': { expected: EVERYONE },
  'GET /.well-known/assetlinks.json': { expected: EVERYONE },
  'GET /study': { expected: EVERYONE, query: `ref=${JOHN_3_16}` },
  'GET /sources': { expected: EVERYONE },
  'GET /counts': { expected: EVERYONE, query: `refs=${JOHN_3_16}` },

  'POST /auth/code': { expected: EVERYONE, body: () => ({ email: createUniqueEmail() }) },
  'POST /auth/verify': {
    expected: { default: 'code_expired' },
    body: () => ({ email: createUniqueEmail(), code: '123456' }),
  },
  'POST /auth/passkey/options': { expected: EVERYONE },
  'POST /auth/passkey/verify': {
    expected: { default: 'passkey_rejected' },
    body: () => INVALID_CREDENTIAL,
  },
  'POST /auth/sign-out': { expected: MEMBERS },
  'GET /passkeys': { expected: MEMBERS },
  'POST /passkeys/options': { expected: MEMBERS },
  'POST /passkeys': {
    expected: { ...MEMBERS, default: 'passkey_rejected' },
    body: () => INVALID_CREDENTIAL,
  },
  'DELETE /passkeys/:id': { expected: { ...OWNER, default: 'not_found' }, setUp: createPasskey },

  'GET /me': { expected: MEMBERS },
  'PATCH /me': { expected: MEMBERS, body: () => ({ displayName: 'Renamed' }) },
  'DELETE /me': { expected: MEMBERS },
  'GET /place': { expected: MEMBERS },
  'PUT /place': { expected: MEMBERS, body: () => POSITION },
  'GET /entitlement': { expected: MEMBERS },
  'POST /entitlement': {
    expected: { ...MEMBERS, default: 'proof_rejected' },
    body: () => ({ store: 'local', proof: 'invalid' }),
  },

  'GET /voices': { expected: MEMBERS, query: `ref=${JOHN_3_16}` },
  'POST /voices': { expected: UNBANNED_MEMBERS, body: () => createPostBody({ ref: JOHN_3_16 }) },
  'DELETE /voices/:id': { expected: OWNER, setUp: createVoice },
  'GET /prayers': { expected: MEMBERS },
  'POST /prayers': { expected: UNBANNED_MEMBERS, body: () => createPostBody({ nameShown: 'A' }) },
  'POST /prayers/:id/prayed': { expected: MEMBERS, setUp: createPrayer },
  'PATCH /prayers/:id': {
    expected: OWNER,
    setUp: createPrayer,
    body: () => ({ isAnswered: true }),
  },
  'DELETE /prayers/:id': { expected: OWNER, setUp: createPrayer },
  'PUT /amen/:ref': { expected: MEMBERS, body: () => ({ amen: true }) },

  'POST /reports': {
    expected: { ...UNBANNED_MEMBERS, member: 'own_post' },
    setUp: createVoice,
    body: ({ target }) => ({ ...target, reason: 'spam' }),
  },
  'GET /blocks': { expected: MEMBERS },
  'POST /blocks': {
    expected: { ...MEMBERS, member: 'own_post' },
    setUp: createPrayer,
    body: ({ target }) => target,
  },
  'DELETE /blocks/:id': { expected: MEMBERS, setUp: createBlock },
  'GET /moderation/queue': { expected: MODERATORS },
  'POST /moderation/actions': {
    expected: MODERATORS,
    setUp: createVoice,
    body: ({ target }) => ({ ...target, action: 'ban' }),
  },
  'GET /moderation/bans': { expected: MODERATORS },
  'DELETE /moderation/bans/:id': { expected: MODERATORS, setUp: createBan },
};

const registeredRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  // Fastify derives each HEAD route from a GET route, with the same hooks and options.
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
  });
});

test('the table covers every route of the server', async ({ testServer }) => {
  await testServer.server.ready();
  expect(Object.keys(ROUTES).sort()).toEqual(registeredRoutes.sort());
});

describe.each(Object.entries(ROUTES))('%s', (route, { expected, query = '', setUp, body }) => {
  const [method, pathPattern] = route.split(' ');
  const cases = Object.keys(CALLERS).map((name) => [name, expected[name] ?? expected.default]);

  test.for(cases)('%s: %s', async ([callerName, expectedOutcome], { testServer, author }) => {
    const resource = await setUp?.({ testServer, author });
    const caller = await CALLERS[callerName]({ testServer, author });
    const path = pathPattern.replace(':id', resource?.id).replace(':ref', JOHN_3_16);
    const response = await caller.sendRequest(method, `${path}?${query}`, body?.(resource));
    expect(response.status < 300 ? 'ok' : response.body.code).toBe(expectedOutcome);
  });
});
