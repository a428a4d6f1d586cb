import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '@/lib/community/events';
import { type Credentials, REQUEST_TIMEOUT_MS } from '@/services/api/api-client';

interface PostSocketOptions {
  apiUrl: string;
  credentials: Credentials;
  topics: readonly string[];
  listeners: ServerEvents;
  /** Events before this call may have been missed. It repeats after each reconnection. */
  onSubscribed(): void;
  onDisconnected(): void;
}

const REFUSAL_RETRY_DELAY_MS = 5000;

/** Receives live changes to posts until the returned function is called. */
export function openPostSocket(options: PostSocketOptions): () => void {
  const { apiUrl, credentials, topics, listeners, onSubscribed, onDisconnected } = options;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket: Socket<ServerEvents, ClientEvents> = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (send) => credentials.getToken().then((token) => send({ token }), scheduleReconnect),
  });

  /** Socket.IO reconnects with backoff after a drop, but not after the server refuses it. */
  function scheduleReconnect(): void {
    socket.disconnect();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS * (0.5 + Math.random()));
  }

  socket.on('connect', () => {
    socket.emit('subscribe', { topics: [...topics] }, ({ ok }) =>
      ok ? onSubscribed() : scheduleReconnect()
    );
  });
  socket.on('connect_error', (error) => {
    onDisconnected();
    if (error.message === 'unauthenticated') credentials.onUnauthenticated();
    else if (!socket.active) scheduleReconnect();
  });
  socket.on('disconnect', (reason) => {
    // The token has ended. The refused handshake confirms it.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('post:added', listeners['post:added']);
  socket.on('post:changed', listeners['post:changed']);
  socket.on('post:removed', listeners['post:removed']);

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
