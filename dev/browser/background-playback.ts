import type { BackgroundPlayback } from '@/services/listen/background-playback';

let reportStatus: ((isPlaying: boolean) => void) | undefined;

function setPlaybackState(state: MediaSessionPlaybackState): void {
  navigator.mediaSession.playbackState = state;
  queueMicrotask(() => reportStatus?.(state === 'playing'));
}

/** A browser needs no silent audio to keep speaking, so this is only its media session. */
export const browserPlayback: BackgroundPlayback = {
  async prepare(onStatus) {
    reportStatus = onStatus;
    navigator.mediaSession.setActionHandler('play', () => setPlaybackState('playing'));
    navigator.mediaSession.setActionHandler('pause', () => setPlaybackState('paused'));
  },
  updateMetadata(metadata) {
    navigator.mediaSession.metadata = new MediaMetadata(metadata);
  },
  play(metadata) {
    browserPlayback.updateMetadata(metadata);
    setPlaybackState('playing');
  },
  pause: () => setPlaybackState('paused'),
  stop: () => setPlaybackState('none'),
};
