import { ApiError } from './api-error';
import type { Server } from './server-context';

/** Accepts JSON, and an empty body of any type: HTTP clients set a type even with no body. */
export function registerBodyParsers(server: Server): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  const options = { parseAs: 'string' } as const;

  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', options, (request, body, done) => {
    if (body) parseJson(request, body, done);
    else done(null);
  });
  server.addContentTypeParser<string>('*', options, (request, body, done) => {
    if (!body || request.is404) done(null);
    else done(new ApiError('invalid_request', 'The content type must be application/json.'));
  });
}
