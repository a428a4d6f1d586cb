/** The `code` of every error response. */
export const ERROR_CODES = [
  'invalid_request',
  'body_too_large',
  'not_found',
  'conflict',
  'unauthenticated',
  'forbidden',
  'rate_limited',
  'unavailable',
  'internal_error',
  'code_incorrect',
  'code_expired',
  'mail_failed',
  'passkey_rejected',
  'proof_rejected',
  'purchase_claimed',
  'store_unavailable',
  'banned',
  'plan_required',
  'display_name_required',
  'guidelines_required',
  'text_rejected',
  'own_post',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
