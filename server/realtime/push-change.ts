import { sql } from 'kysely';
import { PRAYERS_TOPIC } from '@/lib/community/events';
import type { Database } from '@/server/database/database';
import type { PostChange } from '@/server/posts/post-change';
import { getViewerColumns, POST_COLUMNS } from '@/server/posts/read-posts';
import { prayerSchema, voiceSchema } from '@/server/posts/schemas';
import { isVisibleTo } from '@/server/posts/visibility';
import type { MemberSocket, SocketServer } from './socket-server';
import { createViewerTable } from './socket-sessions';

const VOICE_PAYLOADS = { post: voiceSchema, changes: voiceSchema.pick({ status: true }) };
const PRAYER_PAYLOADS = {
  post: prayerSchema,
  changes: prayerSchema.pick({ status: true, isAnswered: true, prayedCount: true }),
};

/** Groups `sockets` by how they see the post, in one query. Returns no group if its row is gone. */
function findAudiences(database: Database, change: PostChange, sockets: MemberSocket[]) {
  const viewerId = sql.ref<string>('viewer.account_id');
  return database
    .selectFrom('post')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom(createViewerTable(sockets))
        .select([
          ...getViewerColumns(viewerId),
          sql<boolean>`${viewerId} is not null`.as('isSignedIn'),
          isVisibleTo(viewerId, sql.val(change.previousStatus)).as('wasVisible'),
          isVisibleTo(viewerId).as('isVisible'),
          sql<string[]>`json_agg(viewer.socket_id)`.as('socketIds'),
        ])
        .groupBy(['isMine', 'hasPrayed', 'isSignedIn', 'wasVisible', 'isVisible'])
        .as('audience')
    )
    .select(POST_COLUMNS)
    .selectAll('audience')
    .where('post.id', '=', change.id)
    .execute();
}

/** Sends each socket the event that updates its view of the post. `sockets` must not be empty. */
export async function pushChange(
  io: SocketServer,
  database: Database,
  change: PostChange,
  sockets: MemberSocket[]
): Promise<void> {
  const { id, topic } = change;
  const payloads = topic === PRAYERS_TOPIC ? PRAYER_PAYLOADS : VOICE_PAYLOADS;
  const audiences = await findAudiences(database, change, sockets);
  if (audiences.length === 0) {
    io.local.to(sockets.map((socket) => socket.id)).emit('post:removed', { id });
  }

  for (const { socketIds, isSignedIn, wasVisible, isVisible, ...post } of audiences) {
    const audience = io.local.to(socketIds);
    if (!isSignedIn) {
      audience.disconnectSockets(true);
    } else if (wasVisible && isVisible) {
      audience.emit('post:changed', { id, changes: payloads.changes.parse(post) });
    } else if (isVisible) {
      audience.emit('post:added', payloads.post.parse(post));
    } else if (wasVisible) {
      audience.emit('post:removed', { id });
    }
  }
}
