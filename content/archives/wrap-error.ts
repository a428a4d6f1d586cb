/** Returns an error whose message is `context` followed by the message of `cause`. */
export function wrapError(context: string, cause: unknown): Error {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new Error(`${context}: ${reason.trim()}`, { cause });
}
