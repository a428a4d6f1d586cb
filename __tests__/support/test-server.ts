import { randomUUID } from 'node:crypto';
import { createMember } from '@/dev/server/create-member';
import { createTemporaryDatabase } from '@/dev/server/dev-databases';
import { startLocalServer } from '@/dev/server/local-server';
import { extractSignInCode } from '@/dev/server/sign-in-code';
import { createSession } from '@/server/auth/sessions';

/** An HTTP client whose calls resolve to `{status, headers, body}` for any status. */
export function createTestClient(baseUrl, token?) {
  async function sendRequest(method, path, body?, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }
  return {
    token,
    sendRequest,
    get: (path, headers?) => sendRequest('GET', path, undefined, headers),
    post: (path, body?, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.org`;
}

/** Signs in with an emailed code, and returns a client with its `account`. */
export async function signInByCode({ url, anonymous, getLastCode }, email = createUniqueEmail()) {
  await anonymous.post('/auth/code', { email });
  const { body } = await anonymous.post('/auth/verify', { email, code: getLastCode(email) });
  if (!body.token) throw new Error(`Sign-in failed with the code ${body.code}`);
  return { account: body.user, ...createTestClient(url, body.token) };
}

/**
 * Starts the real server on a free port, in a database of its own. With `options.databaseUrl` it
 * starts a further instance on an existing database. Other options go to `startLocalServer`.
 */
export async function startTestServer(options = {}) {
  const ownDatabase = options.databaseUrl ? undefined : await createTemporaryDatabase();
  const databaseUrl = options.databaseUrl ?? ownDatabase.url;
  const sentMails = [];
  const { server, context, url } = await startLocalServer({
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    ...options,
    databaseUrl,
  }).catch(async (error) => {
    await ownDatabase?.drop();
    throw error;
  });
  const { database } = context;

  return {
    url,
    databaseUrl,
    server,
    context,
    database,
    sentMails,
    anonymous: createTestClient(url),
    getLastCode: (email) => extractSignInCode(sentMails.findLast((mail) => mail.to === email)),
    /** Returns a signed-in client with its `account`. Options go to `createMember`. */
    async signInMember(memberOptions = {}) {
      const account = await createMember(database, {
        email: createUniqueEmail(),
        ...memberOptions,
      });
      return { account, ...createTestClient(url, await createSession(database, account.id)) };
    },
    async stop() {
      await server.close();
      await ownDatabase?.drop();
    },
  };
}
