const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Runs the task, or runs it once more after the run in progress. Never rejects. */
  run(): Promise<void>;
  /** Runs the task after `delayMs`, replacing any scheduled run. */
  schedule(delayMs: number): void;
  stop(): void;
}

/** Runs `execute` one call at a time, and retries a rejection with exponential backoff. */
export function createRetryingTask(execute: () => Promise<void>): RetryingTask {
  let activeRun: Promise<void> | undefined;
  let isRunRequested = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    do {
      isRunRequested = false;
      clearTimeout(timer);
      await execute().then(resetBackoff, scheduleRetry);
    } while (isRunRequested && !isStopped);
    activeRun = undefined;
  }

  function resetBackoff(): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  function scheduleRetry(): void {
    // Jitter keeps phones from retrying simultaneously after an outage.
    schedule(retryDelayMs * (0.5 + Math.random()));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function run(): Promise<void> {
    if (isStopped) return;
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    await activeRun;
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(run, delayMs);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { run, schedule, stop };
}
