import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { runWithLostResponses } from '@/__tests__/support/lost-responses';
import { createTestDevice, launchRuntime } from '@/__tests__/support/test-device';
import { startTestServer } from '@/__tests__/support/test-server';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 365 * 24 * HOUR_MS, -24 * HOUR_MS];

const backend = await startTestServer();
afterAll(backend.stop);
afterEach(() => vi.useRealTimers());

async function launchSignedIn(member) {
  const runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
  await runtime.signIn(member);
  return runtime;
}

it('ends with all three devices at the last reading, after any order of reads, outages and syncs', async () => {
  const steps = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom('read', 'read', 'disconnect', 'connect', 'sync', 'loseResponse'),
  });
  const finalSteps = [0, 1, 2, 0, 1].map((deviceIndex) => ({ deviceIndex, action: 'connect' }));
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  let now = Date.now();

  /** An hour passes. The database's clock cannot be advanced, so its rows age instead. */
  async function advanceClocks(deviceIndex) {
    now += HOUR_MS;
    vi.setSystemTime(now + CLOCK_OFFSETS_MS[deviceIndex]);
    await sql`update reading_position set updated_at = updated_at - interval '1 hour'`.execute(
      backend.database
    );
  }

  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 25, size: 'max' }), async (stepList) => {
      const member = await backend.signInMember();
      const devices = await Promise.all(CLOCK_OFFSETS_MS.map(() => launchSignedIn(member)));
      let lastReading = 'Genesis 1:1';

      for (const [stepIndex, { deviceIndex, action }] of [...stepList, ...finalSteps].entries()) {
        const device = devices[deviceIndex];
        await advanceClocks(deviceIndex);
        if (action === 'read') {
          // Few distinct verses, so that devices often read the same one.
          lastReading = `Psalm 23:${(stepIndex % 4) + 1}`;
          await device.goToVerse(lastReading);
          continue;
        }
        if (action.endsWith('connect'))
          device.deviceStatus.setState({ isOnline: action === 'connect' });
        await (action === 'loseResponse'
          ? runWithLostResponses(backend, device.runSync)
          : device.runSync());
      }
      expect(devices.map((device) => device.getVerseLabel())).toEqual([
        lastReading,
        lastReading,
        lastReading,
      ]);
    }),
    { numRuns: 25 }
  );
});

it('pushes reading from before the first sign-in when the account has no position', async () => {
  const member = await backend.signInMember();
  const runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
  await runtime.goToVerse('Psalm 23:4');
  await runtime.signIn(member);
  expect((await member.get('/place')).body).toMatchObject({ book: 19, chapter: 23, verse: 4 });
});

it("asks before one account's reading replaces another's on a shared phone", async () => {
  const [first, second] = [await backend.signInMember(), await backend.signInMember()];
  const otherDevice = await launchSignedIn(second);
  await otherDevice.goToVerse('Psalm 23:4');
  await otherDevice.runSync();

  const sharedDevice = await launchSignedIn(first);
  await sharedDevice.goToVerse('Ruth 1:16');
  await sharedDevice.session.signOut();
  await sharedDevice.signIn(second);
  expect(sharedDevice.positionSync.store.getState().conflict).toMatchObject({
    location: { book: 19 },
  });
});

it('asks again on a phone restored from a backup, which has the sync record but no token', async () => {
  const member = await backend.signInMember();
  const runtime = await launchSignedIn(member);
  await runtime.goToVerse('Psalm 23:4');
  await runtime.runSync();
  await runtime.device.tokenStore.deleteToken();

  const restored = await runtime.relaunch();
  await restored.runSync();
  await restored.goToVerse('Genesis 1:3');
  await restored.signIn(member);
  expect((await member.get('/place')).body).toMatchObject({ book: 19, chapter: 23, verse: 4 });
});

it("does not push one account's reading to the next account", async () => {
  const runtime = await launchSignedIn(await backend.signInMember());
  await runtime.goToVerse('Ruth 1:16');
  await runtime.runSync();
  await runtime.session.signOut();
  const nextMember = await backend.signInMember();
  await runtime.signIn(nextMember);
  expect((await nextMember.get('/place')).status).toBe(204);
});
