import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts a loopback proxy in front of the PostgreSQL server of `databaseUrl`, so that a test can
 * simulate an outage. `url` is `databaseUrl` through the proxy.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let mode = 'forwarding';

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'refusing') client.destroy();
    if (mode !== 'forwarding') return;
    const upstream = trackSocket(connect({ ...target, noDelay: true }));
    client.on('close', () => upstream.destroy()).pipe(upstream);
    upstream.on('close', () => client.destroy()).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    cutConnections,
    /** Cuts every connection and refuses new ones, until `restore`. */
    refuse() {
      mode = 'refusing';
      cutConnections();
    },
    /** Keeps every connection open and forwards nothing, until `restore`. */
    stall() {
      mode = 'stalled';
      for (const socket of sockets) socket.unpipe();
    },
    restore() {
      if (mode === 'stalled') cutConnections();
      mode = 'forwarding';
    },
    async stop() {
      cutConnections();
      await once(proxy.close(), 'close');
    },
  };
}
