import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { DatabaseUnavailableError } from '@/server/database/database';
import { ApiError } from './api-error';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

export function convertToApiError(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  const sqlState = error instanceof DatabaseError ? error.code : undefined;
  if (error instanceof DatabaseUnavailableError || sqlState === DEADLOCK_DETECTED) {
    return new ApiError('unavailable', 'The database is unavailable. Retry the request.');
  }
  if (sqlState === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'The account or the target was deleted during the request.');
  }
  if (error.statusCode === 413) return new ApiError('body_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, retryAfterSeconds } = convertToApiError(error);
  const summary = { method: request.method, route: request.routeOptions.url, statusCode, code };
  if (statusCode >= 500) request.log.error({ ...summary, err: error }, 'request failed');
  else request.log.info(summary, 'request rejected');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).send({ code, message });
}
