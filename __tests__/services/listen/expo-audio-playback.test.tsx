import { expect, jest, test } from '@jest/globals';

const METADATA = { title: 'John 3', artist: 'King James Version' };

async function preparePlayback(platform) {
  const player = {
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  };
  jest.resetModules();
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', platform);
  jest.doMock('expo-audio', () => ({ createAudioPlayer: () => player, setAudioModeAsync() {} }));
  const { expoAudioPlayback } = jest.requireActual('@/services/listen/expo-audio-playback');
  const onStatus = jest.fn();
  await expoAudioPlayback.prepare(onStatus);
  return { playback: expoAudioPlayback, player, onStatus };
}

test.each([
  ['ios', [true]],
  ['android', [true, false, true]],
])('on %s, two sessions set the lock-screen controls to %j', async (platform, expectedStates) => {
  const { playback, player } = await preparePlayback(platform);
  playback.play(METADATA);
  playback.stop();
  playback.play(METADATA);
  expect(player.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive)).toEqual(
    expectedStates
  );
});

test.each([
  ['a pause is reported', { isBuffering: false, currentTime: 2 }, [[false]]],
  ['buffering is not a pause', { isBuffering: true, currentTime: 2 }, []],
  ['the restart of the loop is not a pause', { isBuffering: false, currentTime: 0 }, []],
])('%s', async (_name, status, expectedCalls) => {
  const { player, onStatus } = await preparePlayback('ios');
  const [, emitStatus] = player.addListener.mock.lastCall;
  emitStatus({ ...status, playing: false });
  expect(onStatus.mock.calls).toEqual(expectedCalls);
});
