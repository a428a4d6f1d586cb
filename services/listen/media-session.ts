import { formatChapterLabel } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import type { BackgroundPlayback, PlaybackMetadata } from './background-playback';

interface MediaSessionHandlers {
  /** Called for each status of the player, so it serves as a clock while timers are frozen. */
  onTick(): void;
  /** The lock screen, a headset or an interruption such as a call changed the state. */
  onRemotePlay(): void;
  onRemotePause(): void;
}

/** How long after a stop the player can still report the preceding play. */
const STALE_STATUS_WINDOW_MS = 1000;

function buildMetadata(verse: Verse): PlaybackMetadata {
  const { name, language } = TRANSLATIONS[verse.translationId];
  return { title: formatChapterLabel(verse, language), artist: name };
}

/** Remote buttons have no events of their own, so they are inferred from the player's status. */
export function createMediaSession(playback: BackgroundPlayback, handlers: MediaSessionHandlers) {
  let isReportedPlaying = false;
  let isExpectedPlaying = false;
  let stoppedAt = 0;
  let metadata: PlaybackMetadata | undefined;

  function handleStatus(isPlaying: boolean): void {
    handlers.onTick();
    const isStale =
      isPlaying && !isExpectedPlaying && Date.now() - stoppedAt < STALE_STATUS_WINDOW_MS;
    if (isStale || isPlaying === isReportedPlaying) return;
    isReportedPlaying = isPlaying;
    if (isPlaying === isExpectedPlaying) return;
    isExpectedPlaying = isPlaying;
    if (isPlaying) handlers.onRemotePlay();
    else handlers.onRemotePause();
  }

  function showVerse(verse: Verse): void {
    const next = buildMetadata(verse);
    if (next.title === metadata?.title && next.artist === metadata.artist) return;
    metadata = next;
    playback.updateMetadata(next);
  }

  return {
    showVerse,
    prepare: () => playback.prepare(handleStatus),

    play(verse: Verse): void {
      // Repeating a remote play would undo a pause whose status is still on its way.
      if (isExpectedPlaying) {
        showVerse(verse);
        return;
      }
      isExpectedPlaying = true;
      metadata = buildMetadata(verse);
      playback.play(metadata);
    },

    pause(): void {
      isExpectedPlaying = false;
      playback.pause();
    },

    stop(): void {
      isExpectedPlaying = false;
      stoppedAt = Date.now();
      playback.stop();
    },
  };
}
