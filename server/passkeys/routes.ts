import { getSession } from '@/server/auth/access';
import { createSession, signInResponseSchema } from '@/server/auth/sessions';
import { ApiError } from '@/server/http/api-error';
import { createListSchema, idParamsSchema, NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { consumeRateLimit, getIpSubject } from '@/server/rate-limit/rate-limit';
import {
  assertionOptionsSchema,
  assertionSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationSchema,
} from './schemas';
import {
  finishAuthentication,
  finishRegistration,
  startAuthentication,
  startRegistration,
} from './webauthn';

const CHALLENGES_BY_IP = { name: 'challenges_by_ip', maxCount: 120, windowSeconds: 10 * 60 };
const REGISTRATIONS = { name: 'passkey_registrations', maxCount: 20, windowSeconds: 60 * 60 };

export function registerPasskeyRoutes(server: Server, context: ServerContext): void {
  const { database } = context;

  server.post(
    '/auth/passkey/options',
    {
      config: { access: 'public' },
      schema: { operationId: 'startPasskeySignIn', response: { 200: assertionOptionsSchema } },
    },
    async (request) => {
      await consumeRateLimit(database, CHALLENGES_BY_IP, getIpSubject(request.ip));
      return startAuthentication(context);
    }
  );

  server.post(
    '/auth/passkey/verify',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'finishPasskeySignIn',
        body: assertionSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async (request) => {
      const user = await finishAuthentication(context, request.body);
      return { token: await createSession(database, user.id), user };
    }
  );

  server.post(
    '/passkeys/options',
    {
      schema: {
        operationId: 'startPasskeyRegistration',
        response: { 200: registrationOptionsSchema },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      await consumeRateLimit(database, REGISTRATIONS, account.id);
      return startRegistration(context, account);
    }
  );

  server.post(
    '/passkeys',
    {
      schema: {
        operationId: 'finishPasskeyRegistration',
        body: registrationSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await finishRegistration(context, getSession(request).account.id, request.body);
      return reply.status(204).send(null);
    }
  );

  server.get(
    '/passkeys',
    { schema: { operationId: 'listPasskeys', response: { 200: createListSchema(passkeySchema) } } },
    async (request) => {
      const items = await database
        .selectFrom('passkey')
        .select(['id', 'created_at as createdAt', 'last_used_at as lastUsedAt'])
        .where('account_id', '=', getSession(request).account.id)
        .orderBy('created_at')
        .execute();
      return { items, nextCursor: null };
    }
  );

  server.delete(
    '/passkeys/:id',
    {
      schema: {
        operationId: 'deletePasskey',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { numDeletedRows } = await database
        .deleteFrom('passkey')
        .where('id', '=', request.params.id)
        .where('account_id', '=', getSession(request).account.id)
        .executeTakeFirst();
      if (!numDeletedRows) {
        throw new ApiError('not_found', 'The account has no passkey with this id.');
      }
      return reply.status(204).send(null);
    }
  );
}
