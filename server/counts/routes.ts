import { z } from 'zod';
import { MAX_COUNT_REFS } from '@/lib/community/posts';
import { createListSchema, createRefListSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { getVerseCounts, verseCountsSchema } from './verse-counts';

export function registerCountRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/counts',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'getCounts',
        querystring: z.object({ refs: createRefListSchema(MAX_COUNT_REFS) }),
        response: { 200: createListSchema(verseCountsSchema) },
      },
    },
    async ({ session, query }) => ({
      items: await getVerseCounts(database, session?.account.id ?? null, query.refs),
      nextCursor: null,
    })
  );
}
