import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createTestDevice } from '@/__tests__/support/test-device';
import { createApp } from '@/app/create-app';
import { PhonePager } from '@/components/feed/PhonePager';
import { ACTIVE_PLAN } from '@/dev/harness/phone-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener) => listener({ isConnected: false }),
}));
jest.mock('react-native-passkeys', () => ({}));

const pagerCommands = { setPage: jest.fn(), setPageWithoutAnimation: jest.fn() };
const focusScreenReader = jest.fn();

/** The real pager. Under Jest its native commands do nothing, so they are recorded instead. */
function RecordingPager({ ref, ...props }) {
  useImperativeHandle(ref, () => pagerCommands);
  return <PhonePager {...props} />;
}

const getInitialUrl = jest.fn();
let App;

async function renderFeed(initialUrl = null) {
  getInitialUrl.mockResolvedValue(initialUrl);
  App = createApp(
    createTestDevice({
      Pager: RecordingPager,
      focusScreenReader,
      billing: { current: async () => ({ purchase: { plan: ACTIVE_PLAN }, isConfirmed: true }) },
      links: { getInitialUrl, subscribe() {} },
      crashReporter: { reportError: console.error },
    })
  );
  render(<App />);
  await screen.findByTestId('verse-text');
  return screen.getByTestId('phone-pager').props.initialPage;
}

function sendPagerEvent(name, nativeEvent) {
  return act(async () => fireEvent(screen.getByTestId('phone-pager'), name, { nativeEvent }));
}

async function swipeToSlot(slot) {
  await sendPagerEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await sendPagerEvent('pageScroll', { position: slot - 1, offset: 0.6 });
  await sendPagerEvent('pageSelected', { position: slot });
}

function getSlot(slot) {
  return within(screen.getByTestId('phone-pager').children[slot]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  await AsyncStorage.setItem('wicklight/v1/device/hasOnboarded', 'true');
});

it('shows the verse in the initial slot of a vertical native pager', async () => {
  const slot = await renderFeed('wicklight://verse/43.11.35');
  expect(screen.getByTestId('phone-pager')).toHaveProp('orientation', 'vertical');
  expect(getSlot(slot).getByTestId('verse-text')).toHaveTextContent('Jesus wept.');
});

it('stays on the verse after a drag that does not pass halfway', async () => {
  await renderFeed();
  await sendPagerEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await sendPagerEvent('pageScroll', { position: 0, offset: 0.4 });
  expect(screen.getByTestId('verse-reference')).toHaveTextContent('Genesis 1:1');
});

it('recentres only at idle, onto a slot that already shows the same verse', async () => {
  const slot = await renderFeed('wicklight://verse/23.40.1');
  for (let count = 1; count <= 49; count += 1) await swipeToSlot(slot + count);
  expect(pagerCommands.setPageWithoutAnimation).not.toHaveBeenCalled();

  await sendPagerEvent('pageScrollStateChanged', { pageScrollState: 'idle' });
  expect(pagerCommands.setPageWithoutAnimation.mock.calls).toEqual([[slot - 1]]);
  expect(getSlot(slot - 1).getByTestId('verse-reference')).toHaveTextContent('Isaiah 41:19');
});

it('exposes one page to screen readers', async () => {
  await renderFeed();
  expect(screen.getAllByRole('article')).toHaveLength(1);
});

it("turns the page with a screen reader's next action", async () => {
  await renderFeed();
  fireEvent(screen.getByRole('article'), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });
  expect(pagerCommands.setPage.mock.calls).toEqual([[1]]);
});

it('moves the screen reader to the new page', async () => {
  await renderFeed();
  await swipeToSlot(1);
  expect(focusScreenReader).toHaveBeenCalledTimes(1);
});

it('ignores the scroll events that iOS sends after the target of a page turn', async () => {
  await renderFeed();
  await sendPagerEvent('pageSelected', { position: 1 });
  await sendPagerEvent('pageScroll', { position: 0, offset: 0.1 });
  expect(screen.getByTestId('verse-reference')).toHaveTextContent('Genesis 1:2');
});

it('opens the link of an activity that Android recreates in the same process', async () => {
  await renderFeed();
  screen.unmount();
  getInitialUrl.mockResolvedValue('wicklight://verse/43.11.35?origin=widget');
  render(<App />);
  expect(await screen.findByText('John 11:35')).toBeOnTheScreen();
});
