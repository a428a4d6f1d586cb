import { MAX_TOPICS } from '@/lib/community/posts';
import { getSession } from '@/server/auth/access';
import { createListSchema, createRefListSchema, refSchema } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { createPost } from '@/server/posts/create-post';
import { registerDeletePostRoute } from '@/server/posts/delete-route';
import { listPosts } from '@/server/posts/read-posts';
import { newPostSchema, postPageQuerySchema, voiceSchema } from '@/server/posts/schemas';

export function registerVoiceRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/voices',
    {
      schema: {
        operationId: 'listVoices',
        querystring: postPageQuerySchema.extend({ ref: createRefListSchema(MAX_TOPICS) }),
        response: { 200: createListSchema(voiceSchema) },
      },
    },
    (request) => {
      const { ref: refs, cursor } = request.query;
      return listPosts(context.database, getSession(request).account.id, refs, cursor);
    }
  );

  server.post(
    '/voices',
    {
      schema: {
        operationId: 'createVoice',
        body: newPostSchema.extend({ ref: refSchema }),
        response: { 200: voiceSchema },
      },
    },
    async (request) => {
      const { ref, ...fields } = request.body;
      const newPost = { ...fields, type: 'voice', topic: ref } as const;
      const { post, changes } = await createPost(context, getSession(request).account, newPost);
      server.realtime.publishChanges(changes);
      return post;
    }
  );

  registerDeletePostRoute(server, context, {
    type: 'voice',
    path: '/voices/:id',
    operationId: 'deleteVoice',
  });
}
