import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { BackgroundPlayback } from './background-playback';

let player: AudioPlayer | undefined;
let hasLockScreenControls = false;

/** While the file loads or its loop restarts, `playing` can be false although nobody paused. */
function isTransientStatus({ playing, isBuffering, currentTime }: AudioStatus): boolean {
  return isBuffering || (!playing && currentTime === 0);
}

/** Lock-screen controls attach only to a player, so this one loops silence under the speech. */
export const expoAudioPlayback: BackgroundPlayback = {
  async prepare(onStatus) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    if (player) return;
    player = createAudioPlayer(require('@/assets/audio/silence.wav'));
    player.loop = true;
    player.addListener('playbackStatusUpdate', (status) => {
      if (!isTransientStatus(status)) onStatus(status.playing);
    });
  },

  play(metadata) {
    if (hasLockScreenControls) player?.updateLockScreenMetadata(metadata);
    else player?.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    hasLockScreenControls = true;
    player?.play();
  },

  updateMetadata: (metadata) => player?.updateLockScreenMetadata(metadata),

  pause: () => player?.pause(),

  stop() {
    player?.pause();
    // On iOS each activation adds another set of handlers, and two headset toggles cancel out.
    if (Platform.OS === 'ios') return;
    player?.setActiveForLockScreen(false);
    hasLockScreenControls = false;
  },
};
