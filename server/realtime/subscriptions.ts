import { z } from 'zod';
import { PRAYERS_TOPIC, type SubscribeResult } from '@/lib/community/events';
import { MAX_TOPICS } from '@/lib/community/posts';
import { refSchema } from '@/server/http/schemas';
import { getTopicRoom, type MemberSocket } from './socket-server';

const subscriptionSchema = z.object({
  topics: z.array(z.union([z.literal(PRAYERS_TOPIC), refSchema])).max(MAX_TOPICS),
});

const INVALID_SUBSCRIPTION: SubscribeResult = {
  ok: false,
  code: 'invalid_request',
  message: `topics must be an array of at most ${MAX_TOPICS} items, each a ref or "${PRAYERS_TOPIC}".`,
};

export function handleSubscriptions(socket: MemberSocket): void {
  let topicRooms: string[] = [];

  socket.on('subscribe', (request, acknowledge) => {
    const { data: subscription } = subscriptionSchema.safeParse(request);
    if (subscription) {
      for (const room of topicRooms) socket.leave(room);
      topicRooms = subscription.topics.map(getTopicRoom);
      socket.join(topicRooms);
    }
    // The client chooses the arguments, and an exception here would end the process.
    if (typeof acknowledge === 'function') {
      acknowledge(subscription ? { ok: true } : INVALID_SUBSCRIPTION);
    }
  });
}
