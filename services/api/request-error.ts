import type { ErrorCode } from '@/lib/api/error-codes';

/** `unreachable` covers every outcome that is not an answer from Wicklight's own server. */
export type RequestErrorCode = ErrorCode | 'unreachable';

/** Holds only a code, so that no token, address or request body can reach a crash report. */
export class RequestError extends Error {
  override name = 'RequestError';
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode) {
    super(`Request failed: ${code}`);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}
