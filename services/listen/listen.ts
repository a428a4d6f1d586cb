import { createStore } from 'zustand/vanilla';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { isSameLocation, type Verse } from '@/lib/bible/verse';
import { estimateSpeechDurationMs } from '@/lib/listen/fade';
import { getSleepDurationMs } from '@/lib/listen/sleep-timer';
import { formatSpokenText } from '@/lib/listen/spoken-text';
import type { SleepTimer } from '@/lib/settings/preferences';
import type { Language } from '@/lib/text/language';
import type { Reading } from '@/services/reading/reading';
import type { DeviceStore } from '@/services/storage/stored-state';
import type { ReadingLog } from '@/services/streak/reading-log';
import type { BackgroundPlayback } from './background-playback';
import { estimateRestOfChapterMs, isChapterEnd } from './chapter-end';
import { createMediaSession } from './media-session';
import { createSpeaker } from './speaker';
import type { SpeechEngine } from './speech-engine';
import { hasVoice } from './voice-lookup';

interface ListenDependencies {
  reading: Reading;
  readingLog: ReadingLog;
  deviceStore: DeviceStore;
  speech: SpeechEngine;
  playback: BackgroundPlayback;
  hasAccess(): boolean;
}

interface ListenState {
  status: 'stopped' | 'playing' | 'paused';
  isVoiceMissing: boolean;
  /** When a timer in minutes ends playback. Null unless playing: a pause suspends the timer. */
  sleepDeadline: number | null;
}

const DEADLINE_CHECK_INTERVAL_MS = 500;

/** Reads aloud from the verse on screen. The voice and the feed follow each other. */
export function createListen(dependencies: ListenDependencies) {
  const { reading, readingLog, deviceStore, speech, playback, hasAccess } = dependencies;
  const store = createStore<ListenState>(() => ({
    status: 'stopped',
    isVoiceMissing: false,
    sleepDeadline: null,
  }));
  const speaker = createSpeaker({
    speech,
    getRemainingMs,
    onProgress: checkDeadlines,
    onTextSpoken: handleVerseSpoken,
    onFailure: reportMissingVoice,
  });
  const session = createMediaSession(playback, {
    onTick: checkDeadlines,
    // On iOS the lock-screen controls remain after the plan has ended.
    onRemotePlay: () => (hasAccess() ? play() : session.pause()),
    onRemotePause: pauseSpeech,
  });
  let deadlineInterval: ReturnType<typeof setInterval> | undefined;
  let suspendedSleepMs: number | null = null;
  /** Incremented to cancel a `startOutput` that is still waiting. */
  let startCount = 0;
  /** The language of the voice in use. Undefined until `startOutput` has found one. */
  let activeLanguage: Language | undefined;
  /** Set when the timer stopped at the end of a chapter, so that `play` starts the next one. */
  let isChapterFinished = false;

  const isPlaying = () => store.getState().status === 'playing';
  const getVerse = () => reading.store.getState().verse;
  const getLanguage = () => TRANSLATIONS[getVerse().translationId].language;
  const getSleepTimer = () => deviceStore.getState().sleepTimer;

  function getRemainingMs(unspokenText: string): number {
    if (getSleepTimer() !== 'chapter') {
      return (store.getState().sleepDeadline ?? Number.POSITIVE_INFINITY) - Date.now();
    }
    return (
      estimateSpeechDurationMs(unspokenText) + estimateRestOfChapterMs(reading.store.getState())
    );
  }

  function computeSleepDeadline(): number | null {
    const durationMs = suspendedSleepMs ?? getSleepDurationMs(getSleepTimer());
    return durationMs === null ? null : Date.now() + durationMs;
  }

  /** Also runs on each native event, because timers are frozen on a locked Android phone. */
  function checkDeadlines(): void {
    const { sleepDeadline } = store.getState();
    if (sleepDeadline !== null && Date.now() >= sleepDeadline) stop();
    else if (speaker.hasTimedOut()) reportMissingVoice();
  }

  function handleVerseSpoken(): void {
    const view = reading.store.getState();
    readingLog.recordVerseRead();
    isChapterFinished = getSleepTimer() === 'chapter' && isChapterEnd(view);
    if (isChapterFinished || view.verse.index === view.bible.verseCount - 1) stop();
    else reading.stepToIndex(view.verse.index + 1).catch(stop);
  }

  function handleVerseChange(verse: Verse): void {
    isChapterFinished = false;
    if (store.getState().status === 'stopped') return;
    speaker.loadText(formatSpokenText(verse), getLanguage());
    session.showVerse(verse);
    if (activeLanguage === getLanguage()) speaker.resume();
    else if (isPlaying()) startOutput().catch(stop);
  }

  async function startOutput(): Promise<void> {
    const startId = ++startCount;
    activeLanguage = undefined;
    const [isVoiceInstalled] = await Promise.all([
      hasVoice(speech, getLanguage()),
      session.prepare(),
    ]);
    if (startId !== startCount) return;
    if (!isVoiceInstalled) return reportMissingVoice();
    session.play(getVerse());
    activeLanguage = getLanguage();
    speaker.resume();
  }

  function play(): void {
    if (isPlaying()) return;
    if (isChapterFinished) reading.stepToIndex(getVerse().index + 1).catch(stop);
    if (store.getState().status === 'stopped') {
      speaker.loadText(formatSpokenText(getVerse()), getLanguage());
    }
    store.setState({
      status: 'playing',
      isVoiceMissing: false,
      sleepDeadline: computeSleepDeadline(),
    });
    deadlineInterval = setInterval(checkDeadlines, DEADLINE_CHECK_INTERVAL_MS);
    startOutput().catch(stop);
  }

  function stopOutput(status: 'paused' | 'stopped'): void {
    startCount += 1;
    activeLanguage = undefined;
    clearInterval(deadlineInterval);
    speaker.stop();
    store.setState({ status, sleepDeadline: null });
  }

  function pauseSpeech(): void {
    if (!isPlaying()) return;
    const { sleepDeadline } = store.getState();
    suspendedSleepMs = sleepDeadline === null ? null : sleepDeadline - Date.now();
    stopOutput('paused');
  }

  function stop(): void {
    if (store.getState().status === 'stopped') return;
    suspendedSleepMs = null;
    stopOutput('stopped');
    session.stop();
  }

  function reportMissingVoice(): void {
    stop();
    store.setState({ isVoiceMissing: true });
  }

  reading.store.subscribe(({ verse }, previous) => {
    if (!isSameLocation(verse, previous.verse)) handleVerseChange(verse);
  });

  return {
    store,
    stop,
    play,

    pause(): void {
      pauseSpeech();
      session.pause();
    },

    /** A timer in minutes counts from now, or else from the next `play`. */
    setSleepTimer(sleepTimer: SleepTimer): void {
      deviceStore.setState({ sleepTimer });
      suspendedSleepMs = null;
      if (isPlaying()) store.setState({ sleepDeadline: computeSleepDeadline() });
    },
  };
}
