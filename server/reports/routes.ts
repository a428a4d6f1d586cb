import { getSession } from '@/server/auth/access';
import { NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { createReport } from './reports';
import { newReportSchema } from './schemas';

export function registerReportRoutes(server: Server, { database }: ServerContext): void {
  server.post(
    '/reports',
    { schema: { operationId: 'createReport', body: newReportSchema, response: NO_CONTENT } },
    async (request, reply) => {
      const changes = await createReport(database, getSession(request).account.id, request.body);
      server.realtime.publishChanges(changes);
      return reply.status(204).send(null);
    }
  );
}
