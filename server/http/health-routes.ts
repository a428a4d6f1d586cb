import { sql } from 'kysely';
import { z } from 'zod';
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
}
