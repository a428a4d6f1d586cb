import { sql } from 'kysely';
import { z } from 'zod';
import { NO_CONTENT } from './schemas';
import type { Server, ServerContext } from './server-context';

export function registerHealthRoutes(server: Server, { database }: ServerContext): void {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { hide: true, response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    }
  );

  // NetInfo probes this route on iOS. By default it would probe a Google host.
  server.get(
    '/reachability',
    { config: { access: 'public' }, schema: { hide: true, response: NO_CONTENT } },
    async (_request, reply) => reply.status(204).send(null)
  );
}
