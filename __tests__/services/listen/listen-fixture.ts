import { onTestFinished, vi } from 'vitest';
import { launchRuntime } from '@/__tests__/support/test-device';
import { parseRef } from '@/lib/bible/ref';
import { createListen } from '@/services/listen/listen';

/** The fake engine speaks one word, and the fake player reports its status, at this interval. */
export const TICK_MS = 400;
export const MINUTE_MS = 60_000;

function createFakeSpeech(hasBoundaries) {
  let current;
  const speech = {
    utterances: [],
    isStalled: false,
    isSpeaking: () => Boolean(current),
    listVoiceLanguages: vi.fn(async () => ['en-US', 'es-ES']),
    speak(utterance) {
      if (current) throw new Error('speak was called during another utterance');
      const offsets = Array.from(utterance.text.matchAll(/\S+/g), (word) => word.index);
      current = { utterance, offsets: offsets.slice(1) };
      speech.utterances.push({ ...utterance, startedAt: Date.now() });
      if (!speech.isStalled) utterance.onStart();
    },
    stop() {
      current = undefined;
    },
    emitNextEvent() {
      if (!current || speech.isStalled) return;
      const { utterance, offsets } = current;
      const offset = offsets.shift();
      if (offset === undefined) {
        current = undefined;
        utterance.onDone();
      } else if (hasBoundaries) utterance.onBoundary(offset);
    },
  };
  return speech;
}

function createFakePlayback() {
  let onStatus;
  const pendingStatuses = [];
  const playback = {
    isPlaying: false,
    /** Also what a lock-screen button does. The status arrives with the next tick. */
    setPlaying(isPlaying) {
      if (isPlaying !== playback.isPlaying) pendingStatuses.push(isPlaying);
      playback.isPlaying = isPlaying;
    },
    prepare: vi.fn(async (listener) => {
      onStatus = listener;
    }),
    play: vi.fn(() => playback.setPlaying(true)),
    pause: () => playback.setPlaying(false),
    stop: () => playback.setPlaying(false),
    updateMetadata: vi.fn(),
    emitNextEvent() {
      if (pendingStatuses.length > 0) onStatus(pendingStatuses.shift());
      else if (playback.isPlaying) onStatus(true);
    },
  };
  return playback;
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Listen on real SQLite. As on a locked Android phone, no JavaScript timer fires in `advanceClock`. */
export async function setUpListen({ ref = '1.1.1', hasBoundaries = true } = {}) {
  vi.useFakeTimers({
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  onTestFinished(() => vi.useRealTimers());
  const services = await launchRuntime();
  await services.reading.goToLocation({ translationId: 'kjv', ...parseRef(ref) });
  const speech = createFakeSpeech(hasBoundaries);
  const playback = createFakePlayback();
  const hasAccess = vi.fn(() => true);
  const listen = createListen({ ...services, speech, playback, hasAccess });

  async function advanceClock(durationMs) {
    await flushPromises();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      vi.setSystemTime(Date.now() + TICK_MS);
      playback.emitNextEvent();
      speech.emitNextEvent();
      await flushPromises();
    }
  }

  return {
    ...services,
    listen,
    hasAccess,
    speech,
    playback,
    advanceClock,
    playFor(durationMs) {
      listen.play();
      return advanceClock(durationMs);
    },
    getStatus: () => listen.store.getState().status,
    getRef: () => services.reading.store.getState().verse.ref,
  };
}
