import type { PostType } from '@/lib/community/posts';
import { getSession } from '@/server/auth/access';
import { idParamsSchema, NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { deletePost } from './delete-post';

export function registerDeletePostRoute(
  server: Server,
  { database }: ServerContext,
  { type, path, operationId }: { type: PostType; path: string; operationId: string }
): void {
  server.delete(
    path,
    { schema: { operationId, params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      const { account } = getSession(request);
      const changes = await deletePost(database, account.id, { type, id: request.params.id });
      server.realtime.publishChanges(changes);
      return reply.status(204).send(null);
    }
  );
}
