import { z } from 'zod';
import { createListSchema, createRefListSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { applyEtag } from './etag';
import { applyGzip } from './gzip';
import { findEntries, listSources } from './queries';
import { studyEntrySchema, studySourceSchema } from './schemas';

const MAX_REF_COUNT = 20;

export function registerStudyRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/study',
    {
      config: { access: 'public' },
      onSend: [applyEtag, applyGzip],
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
      onSend: [applyEtag, applyGzip],
      schema: {
        operationId: 'listSources',
        response: { 200: createListSchema(studySourceSchema) },
      },
    },
    async () => ({ items: await listSources(database), nextCursor: null })
  );
}
