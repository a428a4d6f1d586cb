import { z } from 'zod';
import type { Ref } from '@/lib/bible/ref';
import { getSession } from '@/server/auth/access';
import type { Database } from '@/server/database/database';
import { refSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';

async function addAmen(database: Database, accountId: string, ref: Ref): Promise<void> {
  await database
    .insertInto('amen')
    .values({ account_id: accountId, ref })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function removeAmen(database: Database, accountId: string, ref: Ref): Promise<void> {
  await database
    .deleteFrom('amen')
    .where('account_id', '=', accountId)
    .where('ref', '=', ref)
    .execute();
}

async function getAmenCount(database: Database, ref: Ref): Promise<number> {
  const row = await database
    .selectFrom('amen_count')
    .select('total')
    .where('ref', '=', ref)
    .executeTakeFirst();
  return row?.total ?? 0;
}

export function registerAmenRoutes(server: Server, { database }: ServerContext): void {
  server.put(
    '/amen/:ref',
    {
      schema: {
        operationId: 'putAmen',
        params: z.object({ ref: refSchema }),
        body: z.object({ amen: z.boolean() }),
        response: { 200: z.object({ count: z.int(), amen: z.boolean() }) },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      const { ref } = request.params;
      const { amen } = request.body;
      if (amen) await addAmen(database, account.id, ref);
      else await removeAmen(database, account.id, ref);
      return { count: await getAmenCount(database, ref), amen };
    }
  );
}
