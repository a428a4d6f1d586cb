import { z } from 'zod';
import { POST_TYPES } from '@/lib/community/posts';
import { getSession } from '@/server/auth/access';
import {
  createListSchema,
  idParamsSchema,
  NO_CONTENT,
  timestampSchema,
} from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { blockAuthor, deleteBlock, listBlocks } from './blocks';

const blockSchema = z
  .object({ id: z.string(), nameShown: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Block' });

export function registerBlockRoutes(server: Server, { database }: ServerContext): void {
  server.post(
    '/blocks',
    {
      schema: {
        operationId: 'createBlock',
        body: z.object({ targetType: z.enum(POST_TYPES), targetId: z.guid() }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { targetType: type, targetId: id } = request.body;
      await blockAuthor(database, getSession(request).account.id, { type, id });
      return reply.status(204).send(null);
    }
  );

  server.get(
    '/blocks',
    { schema: { operationId: 'listBlocks', response: { 200: createListSchema(blockSchema) } } },
    async (request) => ({
      items: await listBlocks(database, getSession(request).account.id),
      nextCursor: null,
    })
  );

  server.delete(
    '/blocks/:id',
    { schema: { operationId: 'deleteBlock', params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteBlock(database, getSession(request).account.id, request.params.id);
      return reply.status(204).send(null);
    }
  );
}
