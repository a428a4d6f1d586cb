import { z } from 'zod';
import { TEXT_LIMITS } from '@/lib/text/user-text';
import { getSession } from '@/server/auth/access';
import { createUserTextSchema, NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { assertTextAllowed } from '@/server/text-filter/text-filter';
import { accountSchema } from './account';
import { deleteAccount } from './delete-account';

const accountChangesSchema = z
  .object({
    displayName: createUserTextSchema(TEXT_LIMITS.name).optional(),
    acceptedGuidelines: z.boolean().optional(),
  })
  .refine(
    (changes) => Object.keys(changes).length > 0,
    'must have displayName or acceptedGuidelines'
  );

export function registerAccountRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/me',
    { schema: { operationId: 'getAccount', response: { 200: accountSchema } } },
    async (request) => getSession(request).account
  );

  server.patch(
    '/me',
    {
      schema: {
        operationId: 'updateAccount',
        body: accountChangesSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      const { displayName, acceptedGuidelines } = request.body;
      assertTextAllowed({ displayName });
      await database
        .updateTable('account')
        .set({ display_name: displayName, accepted_guidelines: acceptedGuidelines })
        .where('id', '=', account.id)
        .execute();
      return { ...account, ...request.body };
    }
  );

  server.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: NO_CONTENT } },
    async (request, reply) => {
      const { account } = getSession(request);
      server.realtime.publishChanges(await deleteAccount(database, account.id));
      server.realtime.publishSessionEnd(account.id);
      return reply.status(204).send(null);
    }
  );
}
