import { scheduler } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '@/__tests__/support/test-server';
import { openSocket, waitForEvent } from '@/__tests__/support/test-socket';

// In a file of its own, because the timers of any other running server would be counted too.
test('server.close() leaves no timer running', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const testServer = await startTestServer();
  await waitForEvent(openSocket(testServer.url, 'unknown'), 'connect_error');
  await testServer.stop();

  // `expect.poll` would advance the fake timers until they fire.
  for (let attempt = 0; attempt < 500 && vi.getTimerCount() > 0; attempt++) {
    await scheduler.wait(10);
  }
  expect(vi.getTimerCount()).toBe(0);
});
