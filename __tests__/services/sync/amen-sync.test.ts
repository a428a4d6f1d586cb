import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createTestDevice, launchRuntime } from '@/__tests__/support/test-device';
import { startTestServer } from '@/__tests__/support/test-server';
import { toggleAmen } from '@/services/community/amens';

const backend = await startTestServer();
afterAll(backend.stop);

it('leaves the server at the last intent, however taps overlap requests and outages', async () => {
  const actions = fc.array(fc.constantFrom('tap', 'tap', 'yield', 'toggleNetwork', 'relaunch'), {
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(actions, async (actionList) => {
      const member = await backend.signInMember();
      let runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
      await runtime.signIn(member);
      const verse = await runtime.findVerse('John 3:16');

      for (const action of actionList) {
        if (action === 'tap') toggleAmen(runtime.getScope().accountStore, verse, []);
        if (action === 'yield') await new Promise(setImmediate);
        if (action === 'toggleNetwork')
          runtime.deviceStatus.setState(({ isOnline }) => ({ isOnline: !isOnline }));
        if (action === 'relaunch') runtime = await runtime.relaunch();
      }
      runtime.deviceStatus.setState({ isOnline: true });
      await runtime.runSync();

      const tapCount = actionList.filter((action) => action === 'tap').length;
      expect((await member.get('/counts?refs=43.3.16')).body.items[0].amen).toBe(
        tapCount % 2 === 1
      );
    }),
    { numRuns: 30 }
  );
});
