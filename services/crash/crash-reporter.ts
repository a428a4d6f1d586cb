/** Where an error was caught. */
type CrashSource = 'render' | 'launch' | 'write' | 'study_cache';

export interface CrashReporter {
  /** An implementation must not send the error's message, which could quote user content. */
  reportError(error: unknown, source: CrashSource): void;
}
