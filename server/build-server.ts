import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccessControl } from './auth/access';
import { createDatabase } from './database/database';
import { deleteExpiredRows } from './database/expired-rows';
import { createPool } from './database/pool';
import { ApiError } from './http/api-error';
import { registerBodyParsers } from './http/body-parsers';
import { sendError } from './http/error-handler';
import { createLoggerOptions } from './http/logging';
import { registerSchemaCompilers } from './http/schema-compilers';
import type { Server, ServerContext, ServerDependencies } from './http/server-context';
import { registerRoutes } from './routes';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
// Below the app's 10 s request timeout, so that a stalled database yields a 503.
const QUERY_TIMEOUT_MS = 8000;
const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;
const DEFAULT_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** Builds the server without migrating or listening. `server.close()` releases everything. */
export async function buildServer(
  dependencies: ServerDependencies
): Promise<{ server: Server; context: ServerContext }> {
  const { settings } = dependencies;
  const pool = createPool(settings, QUERY_TIMEOUT_MS);
  const context = { ...dependencies, pool, database: createDatabase(pool) };

  const server = fastify({
    logger: createLoggerOptions(settings),
    // Fastify's request log has the client's IP address and the full URL.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    // Leaves a long path parameter to its schema, whose error names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendError,
    // The pool stays open until the last connection closes, so such a request can still be served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  registerBodyParsers(server);
  registerSchemaCompilers(server);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(context.database).catch((err) => server.log.warn({ err }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  server.addHook('preClose', async () => {
    // Node closes only the connections that are idle now. A busy one would stay open for the whole
    // keep-alive timeout after its response.
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await pool.end();
  });

  if (settings.WEB_ORIGINS.length > 0) {
    await server.register(cors, {
      origin: settings.WEB_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag'],
      maxAge: 7200,
    });
  }
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Wicklight API', version: '1' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  registerAccessControl(server, context.database);
  registerRoutes(server, context);
  return { server, context };
}
