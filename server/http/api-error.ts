import type { ErrorCode } from '@/lib/api/error-codes';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  passkey_rejected: 400,
  proof_rejected: 400,
  own_post: 400,
  unauthenticated: 401,
  forbidden: 403,
  banned: 403,
  plan_required: 403,
  display_name_required: 403,
  guidelines_required: 403,
  not_found: 404,
  conflict: 409,
  purchase_claimed: 409,
  body_too_large: 413,
  text_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  mail_failed: 503,
  store_unavailable: 503,
};

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {}
  ) {
    super(message, options);
    this.statusCode = STATUS_CODES[code];
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
