import { hash } from 'node:crypto';
import type { onSendHookHandler } from 'fastify';

/** Tags a 200 response by its content, and turns it into a 304 if the client has that content. */
export const applyEtag: onSendHookHandler = (request, reply, payload, done) => {
  if (reply.statusCode !== 200 || typeof payload !== 'string') return done(null, payload);
  const opaqueTag = `"${hash('sha1', payload, 'base64url')}"`;
  // The tag is weak because the compressed and the uncompressed response share it.
  reply.header('etag', `W/${opaqueTag}`);

  const condition = request.headers['if-none-match'];
  if (condition !== '*' && !condition?.includes(opaqueTag)) return done(null, payload);
  reply.status(304);
  done(null, '');
};
