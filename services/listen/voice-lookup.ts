import { applyTimeout } from '@/lib/async/timeout';
import type { Language } from '@/lib/text/language';
import type { SpeechEngine } from './speech-engine';

/** Android's list of voices waits for the engine, which may never start. */
const LOOKUP_TIMEOUT_MS = 10_000;

/** Without this check, Android reads the text with a voice for the device's language. */
export function hasVoice(speech: SpeechEngine, language: Language): Promise<boolean> {
  return applyTimeout(speech.listVoiceLanguages(), LOOKUP_TIMEOUT_MS)
    .then((tags) => tags.some((tag) => tag.split(/[-_]/)[0] === language))
    .catch(() => false);
}
