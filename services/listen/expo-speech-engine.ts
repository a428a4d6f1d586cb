import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { SpeechEngine } from './speech-engine';

export const expoSpeechEngine: SpeechEngine = {
  async listVoiceLanguages() {
    const voices = await getAvailableVoicesAsync();
    return voices.map((voice) => voice.language);
  },

  speak({ text, onBoundary, ...options }) {
    speak(text, {
      ...options,
      // On iOS this shares the audio mode that allows playback in the background.
      useApplicationAudioSession: true,
      onBoundary: ({ charIndex }: { charIndex: number }) => onBoundary(charIndex),
    });
  },

  stop: () => void stop(),
};
