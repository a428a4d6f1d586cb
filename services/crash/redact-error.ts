import { RequestError } from '@/services/api/request-error';

/**
 * Returns a copy of `error` with only its name and stack frames. A message can quote user content,
 * as those of a failed write or `JSON.parse` do, and so can a cause or any other property.
 */
export function redactError(error: unknown, source: string): Error {
  if (!(error instanceof Error)) return new Error(`${source}: thrown ${typeof error}`);

  const description = error instanceof RequestError ? `${error.name} ${error.code}` : error.name;
  const redactedError = new Error(`${source}: ${description}`);
  // The stack starts with the message, whose own lines could look like frames.
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => /^\s+at /.test(line));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
