export interface PlaybackMetadata {
  title: string;
  artist: string;
}

/** The media session that keeps speech running in the background and owns the lock screen. */
export interface BackgroundPlayback {
  /**
   * Must resolve once before `play`. `onStatus` is called when the session pauses or resumes for
   * any reason, and about twice a second during playback, even while JavaScript timers are frozen.
   */
  prepare(onStatus: (isPlaying: boolean) => void): Promise<void>;
  play(metadata: PlaybackMetadata): void;
  updateMetadata(metadata: PlaybackMetadata): void;
  pause(): void;
  stop(): void;
}
