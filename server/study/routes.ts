import compress from '@fastify/compress';
import { z } from 'zod';
import { createListSchema, createRefListSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { applyEtag } from './etag';
import { findEntries, listSources } from './queries';
import { studyEntrySchema, studySourceSchema } from './schemas';

const MAX_REF_COUNT = 20;

function addRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/study',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getStudy',
        querystring: z.object({ ref: createRefListSchema(MAX_REF_COUNT) }),
        response: { 200: createListSchema(studyEntrySchema) },
      },
    },
    async (request) => ({
      items: await findEntries(database, { refs: request.query.ref }),
      nextCursor: null,
    })
  );

  server.get(
    '/sources',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listSources',
        response: { 200: createListSchema(studySourceSchema) },
      },
    },
    async () => ({ items: await listSources(database), nextCursor: null })
  );
}

export function registerStudyRoutes(server: Server, context: ServerContext): void {
  // The plugin scope keeps compression away from responses that carry tokens.
  server.register(async (scope) => {
    scope.addHook('onSend', applyEtag);
    await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
    addRoutes(scope, context);
  });
}
