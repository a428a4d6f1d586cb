import { sql } from 'kysely';
import { findSession } from '@/server/auth/sessions';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import type { MemberSocket } from './socket-server';

export async function authenticateSocket(database: Database, socket: MemberSocket): Promise<void> {
  const { token } = socket.handshake.auth;
  const session = typeof token === 'string' ? await findSession(database, token) : undefined;
  if (!session) throw new ApiError('unauthenticated', 'auth.token must be a valid bearer token.');
  socket.data = { accountId: session.account.id, tokenHash: session.tokenHash };
}

/** A table with a row for each of `sockets`. `account_id` is null if its session has ended. */
export function createViewerTable(sockets: MemberSocket[]) {
  const socketIds = sockets.map((socket) => socket.id);
  const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
  return sql<{ socket_id: string; account_id: string | null }>`(
    select socket.id as socket_id, session.account_id
    from unnest(${socketIds}::text[], ${tokenHashes}::bytea[]) as socket (id, token_hash)
    left join session on session.token_hash = socket.token_hash and session.expires_at > now()
  )`.as('viewer');
}

/** Checks all of `sockets` in one query. */
export async function disconnectEndedSessions(
  database: Database,
  sockets: MemberSocket[]
): Promise<void> {
  if (sockets.length === 0) return;
  const rows = await database
    .selectFrom(createViewerTable(sockets))
    .select('socket_id')
    .where('account_id', 'is', null)
    .execute();
  const endedSocketIds = new Set(rows.map((row) => row.socket_id));
  for (const socket of sockets) {
    if (endedSocketIds.has(socket.id)) socket.disconnect(true);
  }
}
