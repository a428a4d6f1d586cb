import type { Language } from '@/lib/text/language';

interface Utterance {
  text: string;
  language: Language;
  /** From 0 to 1. */
  volume: number;
  onStart(): void;
  /** Reports the offset in `text` of the word about to be spoken. Some engines never call it. */
  onBoundary(offset: number): void;
  onDone(): void;
  onError(): void;
}

export interface SpeechEngine {
  /** Returns the BCP 47 tag of each installed voice. */
  listVoiceLanguages(): Promise<string[]>;
  speak(utterance: Utterance): void;
  /** The callbacks of a stopped utterance may still be called. */
  stop(): void;
}
