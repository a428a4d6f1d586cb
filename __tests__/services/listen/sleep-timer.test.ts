import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS, setUpListen, TICK_MS } from './listen-fixture';

async function setUpTimer(sleepTimer, options?) {
  const fixture = await setUpListen(options);
  fixture.listen.setSleepTimer(sleepTimer);
  return fixture;
}

const listFadeSteps = (speech) => speech.utterances.filter(({ volume }) => volume < 1);

function expectFadeOut(speech) {
  const volumes = listFadeSteps(speech).map(({ volume }) => volume);
  expect(volumes.length).toBeGreaterThanOrEqual(4);
  expect(volumes).toEqual(volumes.toSorted((left, right) => right - left));
  expect(speech.utterances.at(-1).volume).toBeLessThan(0.2);
}

describe('a timer in minutes', () => {
  test.each([15, 30, 45, 60])('stops after %d minutes with timers frozen', async (minutes) => {
    const { playFor, advanceClock, getStatus, speech, playback } = await setUpTimer(
      String(minutes)
    );
    await playFor(minutes * MINUTE_MS - TICK_MS);
    expect(getStatus()).toBe('playing');
    await advanceClock(TICK_MS);
    expect([getStatus(), speech.isSpeaking(), playback.isPlaying]).toEqual([
      'stopped',
      false,
      false,
    ]);
  });

  test('stops on a JavaScript timer when no native event arrives', async () => {
    const { playFor, getStatus } = await setUpTimer('15');
    await playFor(0);
    await vi.advanceTimersByTimeAsync(15 * MINUTE_MS);
    expect(getStatus()).toBe('stopped');
  });

  test.each([true, false])(
    'fades over the last 5 seconds (word boundaries: %s)',
    async (hasBoundaries) => {
      const { playFor, speech } = await setUpTimer('15', { hasBoundaries });
      await playFor(15 * MINUTE_MS);
      expectFadeOut(speech);
      expect(Date.now() - listFadeSteps(speech)[0].startedAt).toBeLessThanOrEqual(5000);
    }
  );

  test('interrupts a slow utterance at a word boundary to start the fade', async () => {
    const { playFor, advanceClock, speech } = await setUpTimer('15');
    await playFor(0);
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS - 5000);
    await advanceClock(TICK_MS);
    expect(speech.utterances.at(-1)).toMatchObject({ text: 'the beginning ', volume: 0.92 });
  });

  test('counts from the moment that it is changed', async () => {
    const { playFor, listen } = await setUpTimer('15');
    await playFor(MINUTE_MS);
    listen.setSleepTimer('30');
    expect(listen.store.getState().sleepDeadline).toBe(Date.now() + 30 * MINUTE_MS);
  });

  test('turned off during the fade restores the volume', async () => {
    const { playFor, advanceClock, listen, speech, getStatus } = await setUpTimer('15');
    await playFor(15 * MINUTE_MS - 2000);
    listen.setSleepTimer('off');
    await advanceClock(MINUTE_MS);
    expect([getStatus(), speech.utterances.at(-1).volume]).toEqual(['playing', 1]);
  });

  test('is suspended during a pause', async () => {
    const { playFor, advanceClock, listen } = await setUpTimer('15');
    await playFor(5 * MINUTE_MS);
    listen.pause();
    await advanceClock(20 * MINUTE_MS);
    listen.play();
    expect(listen.store.getState().sleepDeadline).toBe(Date.now() + 10 * MINUTE_MS);
  });

  test('restarts in full after it has ended', async () => {
    const { playFor, listen } = await setUpTimer('15');
    await playFor(16 * MINUTE_MS);
    listen.play();
    expect(listen.store.getState().sleepDeadline).toBe(Date.now() + 15 * MINUTE_MS);
  });
});

describe('the end-of-chapter timer', () => {
  test('stops on the last verse of the chapter', async () => {
    const { playFor, getStatus, getRef } = await setUpTimer('chapter', { ref: '1.1.30' });
    await playFor(MINUTE_MS);
    expect([getStatus(), getRef()]).toEqual(['stopped', '1.1.31']);
  });

  test('fades without dropping or repeating a word', async () => {
    const { playFor, speech, reading } = await setUpTimer('chapter', { ref: '1.1.31' });
    await playFor(MINUTE_MS);
    expectFadeOut(speech);
    expect(speech.utterances.map(({ text }) => text).join('')).toBe(
      reading.store.getState().verse.text
    );
  });

  test('reads the next chapter on the next play', async () => {
    const { playFor, getStatus, getRef } = await setUpTimer('chapter', { ref: '19.116.19' });
    await playFor(MINUTE_MS);
    await playFor(MINUTE_MS);
    expect([getStatus(), getRef()]).toEqual(['stopped', '19.117.2']);
  });
});
