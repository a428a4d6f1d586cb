import type { FastifyServerOptions } from 'fastify';
import type { ServerSettings } from '@/server/settings';

/** Omits the message: those of PostgreSQL and SMTP servers quote addresses and posts. */
function serializeError(error: Error & { code?: string }) {
  const { code } = error.cause instanceof Error ? (error.cause as typeof error) : error;
  const stack = error.stack ?? '';
  const framesOffset = stack.indexOf(error.message) + error.message.length;
  const frames = stack.slice(framesOffset).match(/^ +at .*$/gm) ?? [];
  return { type: error.name, message: code ?? '', stack: frames.join('\n') };
}

export function createLoggerOptions(settings: ServerSettings): FastifyServerOptions['logger'] {
  return { level: settings.LOG_LEVEL, serializers: { err: serializeError } };
}
