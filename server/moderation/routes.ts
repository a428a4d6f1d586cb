import { z } from 'zod';
import { MODERATION_ACTIONS } from '@/lib/community/moderation';
import { getSession } from '@/server/auth/access';
import {
  createListSchema,
  idParamsSchema,
  NO_CONTENT,
  timestampSchema,
} from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { reportTargetSchema } from '@/server/reports/schemas';
import { applyDecision } from './actions';
import { deleteBan, listBans } from './bans';
import { listQueue, queueCursorSchema, queueItemSchema } from './queue';

const banSchema = z
  .object({ id: z.string(), nameShown: z.string().nullable(), bannedAt: timestampSchema })
  .meta({ id: 'Ban' });

export function registerModerationRoutes(server: Server, { database }: ServerContext): void {
  const config = { access: 'moderator' } as const;

  server.get(
    '/moderation/queue',
    {
      config,
      schema: {
        operationId: 'listModerationQueue',
        querystring: z.object({ cursor: queueCursorSchema }),
        response: { 200: createListSchema(queueItemSchema) },
      },
    },
    (request) => listQueue(database, request.query.cursor)
  );

  server.post(
    '/moderation/actions',
    {
      config,
      schema: {
        operationId: 'moderate',
        body: reportTargetSchema.extend({ action: z.enum(MODERATION_ACTIONS) }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const decision = { ...request.body, moderatorId: getSession(request).account.id };
      server.realtime.publishChanges(await applyDecision(database, decision));
      return reply.status(204).send(null);
    }
  );

  server.get(
    '/moderation/bans',
    { config, schema: { operationId: 'listBans', response: { 200: createListSchema(banSchema) } } },
    async () => ({ items: await listBans(database), nextCursor: null })
  );

  server.delete(
    '/moderation/bans/:id',
    { config, schema: { operationId: 'deleteBan', params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteBan(database, getSession(request).account.id, request.params.id);
      return reply.status(204).send(null);
    }
  );
}
