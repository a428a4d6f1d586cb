import type { Duplex } from 'node:stream';
import { Server as SocketIoServer } from 'socket.io';
import { convertToApiError } from '@/server/http/error-handler';
import type { Server, ServerContext } from '@/server/http/server-context';
import type { PostChange } from '@/server/posts/post-change';
import { createChangeQueue } from './change-queue';
import { type AdapterConnection, connectAdapter } from './postgres-adapter';
import { pushChange } from './push-change';
import {
  forceReconnect,
  getAccountRoom,
  getLocalSockets,
  getTopicRoom,
  type SocketServer,
} from './socket-server';
import { authenticateSocket, disconnectEndedSessions } from './socket-sessions';
import { handleSubscriptions } from './subscriptions';

const MAX_MESSAGE_BYTES = 4096;
const HANDSHAKE_TIMEOUT_MS = 15_000;
export const SESSION_CHECK_INTERVAL_MS = 60_000;

/** Both methods act on every instance. Call them after the transaction has committed. */
interface Realtime {
  publishChanges(changes: PostChange[]): void;
  /** Disconnects those sockets of the account whose token is no longer valid. */
  publishSessionEnd(accountId: string): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    realtime: Realtime;
  }
}

/** Ties Socket.IO to the server's lifecycle. It opens no connection until the server listens. */
function attachSocketServer(server: Server, { pool }: ServerContext): SocketServer {
  const io: SocketServer = new SocketIoServer(server.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });

  let adapter: AdapterConnection | undefined;
  server.addHook('onListen', async () => {
    adapter = connectAdapter(io, pool, (err) => server.log.warn({ err }, 'adapter query failed'));
  });
  io.use(async (_socket, next) => {
    await adapter?.waitUntilSettled();
    next();
  });

  const connections = new Set<Duplex>();
  server.server.on('upgrade', (_request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  server.addHook('preClose', async () => {
    // A suspended phone never answers a close frame, which would delay shutdown by 30 s.
    for (const connection of connections) connection.destroy();
    await io.close();
    adapter?.close();
  });
  return io;
}

export function registerRealtime(server: Server, context: ServerContext): void {
  const { database } = context;
  const io = attachSocketServer(server, context);

  io.use((socket, next) => {
    authenticateSocket(database, socket).then(
      () => next(),
      (error: Error) => next(new Error(convertToApiError(error).code))
    );
  });
  io.on('connection', (socket) => {
    socket.join(getAccountRoom(socket.data.accountId));
    handleSubscriptions(socket);
  });

  const enqueueChange = createChangeQueue(async (change) => {
    const sockets = getLocalSockets(io, getTopicRoom(change.topic));
    if (sockets.length === 0) return;
    await pushChange(io, database, change, sockets).catch((err) => {
      server.log.warn({ err }, 'push failed');
      forceReconnect(sockets);
    });
  });
  io.on('posts:changed', (changes) => changes.forEach(enqueueChange));

  function checkSessions(room?: string): void {
    disconnectEndedSessions(database, getLocalSockets(io, room)).catch((err) =>
      server.log.warn({ err }, 'session check failed')
    );
  }
  io.on('sessions:ended', (accountId) => checkSessions(getAccountRoom(accountId)));
  const sessionTimer = setInterval(checkSessions, SESSION_CHECK_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(sessionTimer));

  server.decorate('realtime', {
    publishChanges(changes) {
      if (changes.length === 0) return;
      io.serverSideEmit('posts:changed', changes);
      changes.forEach(enqueueChange);
    },
    publishSessionEnd(accountId) {
      io.serverSideEmit('sessions:ended', accountId);
      checkSessions(getAccountRoom(accountId));
    },
  } satisfies Realtime);
}
