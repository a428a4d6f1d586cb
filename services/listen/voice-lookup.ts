import type { Language } from '@/lib/text/language';
import type { SpeechEngine } from './speech-engine';

/** Android's list of voices waits for the engine, which may never start. */
const LOOKUP_TIMEOUT_MS = 10_000;

/** Without this check, Android reads the text with a voice for the device's language. */
export function hasVoice(speech: SpeechEngine, language: Language): Promise<boolean> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(false), LOOKUP_TIMEOUT_MS);
    speech
      .listVoiceLanguages()
      .then((tags) => resolve(tags.some((tag) => tag.split(/[-_]/)[0] === language)))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timeout));
  });
}
