import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web export on a free loopback port. */
export async function serveWebExport(directory: string) {
  // By default a path with a dot, as in /verse/43.3.16, is taken for a file.
  const handler = sirv(directory, { single: true, ignores: false, etag: true });
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    // Passkeys need a host name, not an IP address.
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close(): void {
      server.closeAllConnections();
      server.close();
    },
  };
}
