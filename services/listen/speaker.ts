import { FADE_DURATION_MS, planUtterance } from '@/lib/listen/fade';
import type { Language } from '@/lib/text/language';
import type { SpeechEngine } from './speech-engine';

interface SpeakerOptions {
  speech: SpeechEngine;
  /** Returns the time until playback ends, or Infinity. */
  getRemainingMs(unspokenText: string): number;
  /** Called on each speech event. It may call `stop`. */
  onProgress(): void;
  onTextSpoken(): void;
  onFailure(): void;
}

interface ActiveUtterance {
  endOffset: number;
  /** Null once the engine has started. */
  startDeadline: number | null;
}

/** An engine can drop an utterance without calling any callback. */
const START_TIMEOUT_MS = 10_000;

/** Speaks one text at a time. Android cannot pause, so it resumes from the last word boundary. */
export function createSpeaker(options: SpeakerOptions) {
  const { speech, getRemainingMs, onProgress, onTextSpoken, onFailure } = options;
  let text = '';
  let language: Language = 'en';
  let offset = 0;
  let activeUtterance: ActiveUtterance | undefined;

  function stop(): void {
    if (!activeUtterance) return;
    activeUtterance = undefined;
    speech.stop();
  }

  /** Whether the fade has begun during an utterance that is too long to be one of its steps. */
  function isOverrunningFade({ endOffset }: ActiveUtterance): boolean {
    const unspokenText = text.slice(offset);
    const remainingMs = getRemainingMs(unspokenText);
    if (remainingMs >= FADE_DURATION_MS) return false;
    return endOffset > offset + planUtterance(unspokenText, remainingMs).text.length;
  }

  /** Records the engine's progress, and returns whether `utterance` is still the active one. */
  function advanceOffset(utterance: ActiveUtterance, nextOffset: number): boolean {
    if (utterance !== activeUtterance) return false;
    utterance.startDeadline = null;
    offset = nextOffset;
    onProgress();
    return utterance === activeUtterance;
  }

  function speakNextUtterance(): void {
    stop();
    const startOffset = offset;
    const unspokenText = text.slice(startOffset);
    const plan = planUtterance(unspokenText, getRemainingMs(unspokenText));
    const utterance: ActiveUtterance = {
      endOffset: startOffset + plan.text.length,
      startDeadline: Date.now() + START_TIMEOUT_MS,
    };
    activeUtterance = utterance;

    speech.speak({
      ...plan,
      language,
      onStart() {
        utterance.startDeadline = null;
      },
      onBoundary(wordOffset) {
        if (!advanceOffset(utterance, startOffset + wordOffset)) return;
        if (isOverrunningFade(utterance)) speakNextUtterance();
      },
      onDone() {
        if (!advanceOffset(utterance, utterance.endOffset)) return;
        activeUtterance = undefined;
        resume();
      },
      onError() {
        if (utterance === activeUtterance) onFailure();
      },
    });
  }

  function resume(): void {
    if (offset < text.length) speakNextUtterance();
    else onTextSpoken();
  }

  return {
    resume,
    stop,

    loadText(nextText: string, nextLanguage: Language): void {
      stop();
      text = nextText;
      language = nextLanguage;
      offset = 0;
    },

    hasTimedOut: () => Date.now() >= (activeUtterance?.startDeadline ?? Number.POSITIVE_INFINITY),
  };
}
