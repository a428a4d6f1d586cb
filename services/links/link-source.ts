export interface LinkSource {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that arrives while the app runs. */
  subscribe(listener: (url: string) => void): void;
}
