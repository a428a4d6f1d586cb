import { estimateSpeechDurationMs } from '@/lib/listen/fade';
import { LANGUAGES } from '@/lib/text/language';
import { expoSpeechEngine } from '@/services/listen/expo-speech-engine';
import type { SpeechEngine } from '@/services/listen/speech-engine';

const SETTING_KEY = 'wicklight-dev/speech';

let timers: ReturnType<typeof setTimeout>[] = [];

/** Makes no sound, and reports its progress on timers at a natural pace. */
const simulatedEngine: SpeechEngine = {
  listVoiceLanguages: async () => [...LANGUAGES],

  speak({ text, onStart, onBoundary, onDone }) {
    timers = Array.from(text.matchAll(/\S+/g), ({ index }) =>
      setTimeout(() => onBoundary(index), estimateSpeechDurationMs(text.slice(0, index)))
    );
    timers.push(setTimeout(onDone, estimateSpeechDurationMs(text)));
    onStart();
  },

  stop() {
    for (const timer of timers) clearTimeout(timer);
  },
};

function selectEngine(): SpeechEngine {
  return globalThis.speechSynthesis?.getVoices().length ? expoSpeechEngine : simulatedEngine;
}

// This first call also makes the browser start to load its voices.
let engine = selectEngine();

/** Uses the browser's voices if it has any. Each utterance is also a `wicklight:speak` event. */
export const browserSpeechEngine: SpeechEngine = {
  async listVoiceLanguages() {
    engine = selectEngine();
    return localStorage.getItem(SETTING_KEY) === 'missing' ? [] : engine.listVoiceLanguages();
  },

  speak(utterance) {
    const { text, language, volume } = utterance;
    window.dispatchEvent(
      new CustomEvent('wicklight:speak', { detail: { text, language, volume } })
    );
    engine.speak(utterance);
  },

  stop: () => engine.stop(),
};
