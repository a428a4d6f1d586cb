import type { FastifyRequest } from 'fastify';
import { createBatchLoader } from '@/server/database/batch-loader';
import type { Database } from '@/server/database/database';
import { ApiError } from '@/server/http/api-error';
import type { Server } from '@/server/http/server-context';
import { findSessions, type Session } from './sessions';

/** `optional` accepts a request with no token, but still rejects an invalid one. */
type Access = 'public' | 'optional' | 'member' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `member`, so that a route is never public by omission. */
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | undefined;
  }
}

export function getSession(request: FastifyRequest): Session {
  if (!request.session) throw new ApiError('unauthenticated', 'A valid bearer token is required.');
  return request.session;
}

export function registerAccessControl(server: Server, database: Database): void {
  // Under load, one query authenticates many requests.
  const loadSession = createBatchLoader((tokens: string[]) => findSessions(database, tokens));

  server.decorateRequest('session', undefined);
  server.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (request.is404 || access === 'public' || (access === 'optional' && !authorization)) return;

    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = token ? await loadSession(token) : undefined;
    const { account } = getSession(request);
    if (access === 'moderator' && (account.role !== 'moderator' || account.banned)) {
      throw new ApiError('forbidden', 'The moderator role is required.');
    }
  });
}
