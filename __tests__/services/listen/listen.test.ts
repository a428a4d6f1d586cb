import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS, setUpListen, TICK_MS } from './listen-fixture';

const GENESIS_1_1 = 'In the beginning God created the heaven and the earth.';
const MISSING_VOICE_STATE = { status: 'stopped', isVoiceMissing: true, sleepDeadline: null };

describe('reading aloud', () => {
  test('touches no engine, player or timer before the first play', async () => {
    const { reading, speech, playback } = await setUpListen();
    await reading.stepToIndex(1);
    expect(speech.listVoiceLanguages).not.toHaveBeenCalled();
    expect(playback.prepare).not.toHaveBeenCalled();
    expect(vi.getTimerCount()).toBe(0);
  });

  test('starts at the verse on screen', async () => {
    const { playFor, speech } = await setUpListen({ ref: '43.11.35' });
    await playFor(0);
    expect(speech.utterances).toMatchObject([{ text: 'Jesus wept.', language: 'en', volume: 1 }]);
  });

  test('speaks each verse once and in order, across chapters and books', async () => {
    const { playFor, speech, reading } = await setUpListen({ ref: '56.3.1' });
    const { bible, verse: firstVerse } = reading.store.getState();
    await playFor(12 * MINUTE_MS);
    const lastVerse = reading.store.getState().verse;
    const verses = await bible.loadVerses(firstVerse.index, lastVerse.index);
    expect(lastVerse.book).toBe(58);
    expect(speech.utterances.map(({ text }) => text)).toEqual(verses.map(({ text }) => text));
  });

  test('counts a verse as read only once it has been spoken', async () => {
    const { playFor, readingLog } = await setUpListen({ ref: '43.11.35' });
    await playFor(TICK_MS);
    expect(readingLog.store.getState().readDays).toHaveLength(0);
    await playFor(TICK_MS);
    expect(readingLog.store.getState().readDays).toHaveLength(1);
  });

  test('stops at the end of Revelation', async () => {
    const { playFor, getStatus, getRef, playback } = await setUpListen({ ref: '66.22.20' });
    await playFor(MINUTE_MS);
    expect([getStatus(), getRef(), playback.isPlaying]).toEqual(['stopped', '66.22.21', false]);
  });

  test('follows the feed to another verse', async () => {
    const { playFor, reading, speech } = await setUpListen({ ref: '1.1.2' });
    await playFor(TICK_MS);
    await reading.stepToIndex(0);
    expect(speech.utterances.at(-1).text).toBe(GENESIS_1_1);
  });

  test('changes language with the translation', async () => {
    const { playFor, advanceClock, reading, speech } = await setUpListen();
    await playFor(TICK_MS);
    await reading.switchTranslation('rv1909', { isReading: true });
    await advanceClock(0);
    expect(speech.utterances.at(-1)).toMatchObject({
      text: expect.stringMatching(/^En el principio/),
      language: 'es',
    });
  });

  test.each(['onDone', 'onError', 'onBoundary'])(
    'ignores %s of a superseded utterance',
    async (callback) => {
      const { playFor, reading, speech, getRef, getStatus } = await setUpListen();
      await playFor(TICK_MS);
      await reading.stepToIndex(4);
      speech.utterances[0][callback](7);
      expect([getStatus(), getRef(), speech.utterances.length]).toEqual(['playing', '1.1.5', 2]);
    }
  );

  test('stops if the audio session cannot start', async () => {
    const { playFor, playback, getStatus, speech } = await setUpListen();
    playback.prepare.mockRejectedValue(new Error('Session activation failed'));
    await playFor(0);
    expect([getStatus(), speech.utterances]).toEqual(['stopped', []]);
  });
});

describe('pausing', () => {
  test('resumes from the interrupted word', async () => {
    const { playFor, listen, speech } = await setUpListen();
    await playFor(3 * TICK_MS);
    listen.pause();
    await playFor(0);
    expect(speech.utterances.at(-1).text).toBe('God created the heaven and the earth.');
  });

  test('stays silent when the feed moves, and resumes at the start of the new verse', async () => {
    const { playFor, listen, speech, reading } = await setUpListen({ ref: '1.1.2' });
    await playFor(3 * TICK_MS);
    listen.pause();
    await reading.stepToIndex(0);
    expect(speech.isSpeaking()).toBe(false);
    await playFor(0);
    expect(speech.utterances.at(-1).text).toBe(GENESIS_1_1);
  });

  test('during the voice lookup starts nothing', async () => {
    const { listen, advanceClock, speech, playback } = await setUpListen();
    listen.play();
    listen.pause();
    await advanceClock(TICK_MS);
    expect([speech.utterances, playback.isPlaying]).toEqual([[], false]);
  });

  test('holds when the status of the preceding play arrives late', async () => {
    const { playFor, listen, advanceClock, getStatus, playback } = await setUpListen();
    await playFor(0);
    listen.pause();
    await advanceClock(10 * TICK_MS);
    expect(getStatus()).toBe('paused');
    expect(playback.play).toHaveBeenCalledOnce();
  });
});

describe('the lock screen', () => {
  test('pauses and resumes the voice', async () => {
    const { playFor, playback, advanceClock, getStatus, speech } = await setUpListen();
    await playFor(TICK_MS);
    playback.setPlaying(false);
    await advanceClock(TICK_MS);
    expect([getStatus(), speech.isSpeaking()]).toEqual(['paused', false]);
    playback.setPlaying(true);
    await advanceClock(TICK_MS);
    expect([getStatus(), speech.isSpeaking()]).toEqual(['playing', true]);
  });

  test('does not resume the voice after the plan has ended', async () => {
    const { playFor, playback, advanceClock, hasAccess, speech } = await setUpListen();
    await playFor(TICK_MS);
    playback.setPlaying(false);
    await advanceClock(TICK_MS);
    hasAccess.mockReturnValue(false);
    playback.setPlaying(true);
    await advanceClock(TICK_MS);
    expect(speech.isSpeaking()).toBe(false);
  });

  test('is updated once for each new chapter', async () => {
    const { playFor, playback } = await setUpListen({ ref: '1.1.31' });
    await playFor(MINUTE_MS);
    expect(playback.updateMetadata.mock.calls).toEqual([
      [{ title: 'Genesis 2', artist: 'King James Version' }],
    ]);
  });
});

describe('a missing voice', () => {
  test.each([
    ['no voice', async () => []],
    ['only voices of other languages', async () => ['es-ES', 'enm']],
    ['a failing lookup', () => Promise.reject(new Error('No engine'))],
    ['a lookup that never settles', () => new Promise(() => {})],
  ])('is reported for %s', async (_name, listVoiceLanguages) => {
    const { listen, speech, playback } = await setUpListen();
    speech.listVoiceLanguages = listVoiceLanguages;
    listen.play();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(listen.store.getState()).toEqual(MISSING_VOICE_STATE);
    expect(playback.play).not.toHaveBeenCalled();
  });

  test('is reported when the engine never starts', async () => {
    const { playFor, listen, speech } = await setUpListen();
    speech.isStalled = true;
    await playFor(11_000);
    expect(listen.store.getState()).toEqual(MISSING_VOICE_STATE);
  });

  test('is reported when the engine fails', async () => {
    const { playFor, listen, speech } = await setUpListen();
    await playFor(TICK_MS);
    speech.utterances[0].onError();
    expect(listen.store.getState()).toEqual(MISSING_VOICE_STATE);
  });

  test('stays reported when the engine fails before the player has started', async () => {
    const { playFor, advanceClock, listen, speech } = await setUpListen();
    await playFor(0);
    speech.utterances[0].onError();
    await advanceClock(10 * TICK_MS);
    expect(listen.store.getState()).toEqual(MISSING_VOICE_STATE);
  });

  test('is looked up again on the next play', async () => {
    const { playFor, listen, speech } = await setUpListen();
    speech.listVoiceLanguages.mockResolvedValueOnce([]);
    await playFor(0);
    await playFor(0);
    expect(listen.store.getState()).toMatchObject({ status: 'playing', isVoiceMissing: false });
  });
});
