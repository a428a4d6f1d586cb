import type { Server, Socket } from 'socket.io';
import type { ClientEvents, ServerEvents } from '@/lib/community/events';
import type { PostChange } from '@/server/posts/post-change';

/** The events that instances send each other through the PostgreSQL adapter. */
interface InstanceEvents {
  'posts:changed'(changes: PostChange[]): void;
  'sessions:ended'(accountId: string): void;
}

interface SocketData {
  accountId: string;
  tokenHash: Buffer;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InstanceEvents, SocketData>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, InstanceEvents, SocketData>;

export function getAccountRoom(accountId: string): string {
  return `account:${accountId}`;
}

export function getTopicRoom(topic: string): string {
  return `topic:${topic}`;
}

/** Returns the sockets of this instance, or only those in `room`. */
export function getLocalSockets(io: SocketServer, room?: string): MemberSocket[] {
  const { sockets, adapter } = io.of('/');
  if (room === undefined) return [...sockets.values()];
  return [...(adapter.rooms.get(room) ?? [])].flatMap((socketId) => sockets.get(socketId) ?? []);
}

/** For sockets that may have missed a push. Their clients reconnect and fetch the list again. */
export function forceReconnect(sockets: MemberSocket[]): void {
  for (const socket of sockets) socket.conn.close();
}
