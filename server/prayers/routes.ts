import { z } from 'zod';
import { PRAYERS_TOPIC } from '@/lib/community/events';
import { TEXT_LIMITS } from '@/lib/text/user-text';
import { getSession } from '@/server/auth/access';
import { createListSchema, createUserTextSchema, idParamsSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { createPost } from '@/server/posts/create-post';
import { registerDeletePostRoute } from '@/server/posts/delete-route';
import { listPosts } from '@/server/posts/read-posts';
import {
  newPostSchema,
  postPageQuerySchema,
  prayedSchema,
  prayerSchema,
} from '@/server/posts/schemas';
import { markPrayed, setAnswered } from './prayers';

export function registerPrayerRoutes(server: Server, context: ServerContext): void {
  const { database } = context;

  server.get(
    '/prayers',
    {
      schema: {
        operationId: 'listPrayers',
        querystring: postPageQuerySchema,
        response: { 200: createListSchema(prayerSchema) },
      },
    },
    (request) =>
      listPosts(database, getSession(request).account.id, [PRAYERS_TOPIC], request.query.cursor)
  );

  server.post(
    '/prayers',
    {
      schema: {
        operationId: 'createPrayer',
        body: newPostSchema.extend({ nameShown: createUserTextSchema(TEXT_LIMITS.name) }),
        response: { 200: prayerSchema },
      },
    },
    async (request) => {
      const newPost = { ...request.body, type: 'prayer', topic: PRAYERS_TOPIC } as const;
      const { post, changes } = await createPost(context, getSession(request).account, newPost);
      server.realtime.publishChanges(changes);
      return post;
    }
  );

  server.post(
    '/prayers/:id/prayed',
    {
      schema: {
        operationId: 'markPrayed',
        params: idParamsSchema,
        response: { 200: prayedSchema },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      const { prayer, changes } = await markPrayed(database, account.id, request.params.id);
      server.realtime.publishChanges(changes);
      return prayer;
    }
  );

  server.patch(
    '/prayers/:id',
    {
      schema: {
        operationId: 'updatePrayer',
        params: idParamsSchema,
        body: z.object({ isAnswered: z.boolean() }),
        response: { 200: prayerSchema },
      },
    },
    async (request) => {
      const { account } = getSession(request);
      const { id } = request.params;
      const { isAnswered } = request.body;
      const { prayer, changes } = await setAnswered(database, account.id, id, isAnswered);
      server.realtime.publishChanges(changes);
      return prayer;
    }
  );

  registerDeletePostRoute(server, context, {
    type: 'prayer',
    path: '/prayers/:id',
    operationId: 'deletePrayer',
  });
}
