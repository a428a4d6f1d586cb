/** For `expect.poll`, whose default timeout of 1 s is too short on a busy machine. */
export const POLL_OPTIONS = { timeout: 30_000 };

/** Calls `sendRequest(index)` `count` times in parallel. */
export function sendInParallel(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

/** Returns the error code of a failed response, or the status of a successful one. */
export function getOutcome({ status, body }) {
  return status < 400 ? status : body.code;
}

export function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
