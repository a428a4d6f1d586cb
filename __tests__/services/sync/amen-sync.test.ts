import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { runWithLostResponses } from '@/__tests__/support/lost-responses';
import { createTestDevice, launchRuntime } from '@/__tests__/support/test-device';
import { startTestServer } from '@/__tests__/support/test-server';
import { toggleAmen } from '@/services/community/amens';
import { createCountsQuery } from '@/services/community/verse-counts';

const backend = await startTestServer();
afterAll(backend.stop);

it('leaves the server at the last intent, however taps overlap requests and outages', async () => {
  const actions = fc.array(
    fc.constantFrom('tap', 'tap', 'yield', 'toggleNetwork', 'loseResponse', 'relaunch'),
    {
      maxLength: 12,
    }
  );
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
        if (action === 'loseResponse') await runWithLostResponses(backend, runtime.runSync);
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

it("keeps an account's Amen that a signed-out reader tapped on and off", async () => {
  const member = await backend.signInMember();
  await member.put('/amen/1.1.1', { amen: true });
  const runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
  runtime.getScope().accountStore.setState({ pendingAmens: { '1.1.1': false } });
  await runtime.signIn(member);
  expect((await member.get('/counts?refs=1.1.1')).body.items[0].amen).toBe(true);
});

it('replaces the stored Amens with those in a counts response', async () => {
  const member = await backend.signInMember();
  await member.put('/amen/1.1.2', { amen: true });
  const runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
  await runtime.signIn(member);
  const scope = runtime.getScope();
  scope.accountStore.setState({ confirmedAmens: ['1.1.1', '43.3.16'] });
  await scope.queryClient.fetchQuery(
    createCountsQuery(scope, await runtime.library.getBible('kjv'), 0)
  );
  expect(scope.accountStore.getState().confirmedAmens).toEqual(['43.3.16', '1.1.2']);
});
