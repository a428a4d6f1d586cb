import { createAdapter } from '@socket.io/postgres-adapter';
import { Client, type Pool } from 'pg';
import { forceReconnect, getLocalSockets, type SocketServer } from './socket-server';

const PING_INTERVAL_MS = 10_000;

export interface AdapterConnection {
  /** Resolves when the current attempt to LISTEN has succeeded or failed. */
  waitUntilSettled(): Promise<void>;
  close(): void;
}

/** A connection that only listens would not notice a network failure, so this one pings. */
function createListenerClient(pool: Pool): Client {
  const client = new Client(pool.options);
  const sendPing = () => client.query('select 1').catch(() => destroyClient(client));
  let pingTimer: ReturnType<typeof setTimeout> | undefined;
  client.on('drain', () => {
    clearTimeout(pingTimer);
    pingTimer = setTimeout(sendPing, PING_INTERVAL_MS);
  });
  client.on('error', () => destroyClient(client));
  // The adapter removes the client's own `end` listeners when it closes.
  client.connection.on('end', () => clearTimeout(pingTimer));
  return client;
}

/** Unlike `client.end()`, does not wait for a server that may be unreachable. */
function destroyClient(client: Client): void {
  client.connection.stream.destroy();
}

/**
 * Connects `io` to the other instances. The adapter gets its LISTEN connection from outside `pool`,
 * because it never releases one that was lost, or that opens after it closes. Each outage would
 * otherwise take a slot of the pool for good, and `pool.end()` would never resolve.
 */
export function connectAdapter(
  io: SocketServer,
  pool: Pool,
  errorHandler: (error: Error) => void
): AdapterConnection {
  let listener: Client | undefined;
  let settled = Promise.resolve();
  let isClosed = false;

  async function connectListener() {
    const client = createListenerClient(pool);
    // The first `drain` follows the adapter's LISTEN. Earlier changes never reached this instance.
    if (listener) client.once('drain', () => forceReconnect(getLocalSockets(io)));
    settled = new Promise((resolve) => client.once('drain', resolve).once('end', resolve));
    listener = client;
    await client.connect();
    return Object.assign(client, { release: () => void client.end() });
  }

  const adapterPool = {
    query: pool.query.bind(pool),
    // The adapter retries a rejected connect forever, even after it closes.
    connect: () => (isClosed ? new Promise(() => {}) : connectListener()),
  };
  io.adapter(createAdapter(adapterPool as Pool, { errorHandler }));

  return {
    waitUntilSettled: () => settled,
    close() {
      isClosed = true;
      if (listener) destroyClient(listener);
    },
  };
}
