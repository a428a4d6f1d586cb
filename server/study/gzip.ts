import { gzip } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';

const MIN_COMPRESSED_LENGTH = 1024;
// Matches gzip in Accept-Encoding, unless its weight is zero.
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/i;

/** Compresses with one thread-pool call, which costs the event loop far less than a stream. */
export const applyGzip: onSendHookHandler = (request, reply, payload, done) => {
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  const isAccepted = ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '');
  if (!isAccepted || typeof payload !== 'string' || payload.length < MIN_COMPRESSED_LENGTH) {
    return done(null, payload);
  }
  reply.header('content-encoding', 'gzip');
  gzip(payload, (error, compressed) => (error ? done(error) : done(null, compressed)));
};
