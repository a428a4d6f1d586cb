import { afterAll, expect, it, vi } from 'vitest';
import { createTestDevice, launchRuntime } from '@/__tests__/support/test-device';
import { startTestServer } from '@/__tests__/support/test-server';
import { getAccount } from '@/services/api/generated';

const backend = await startTestServer();
afterAll(backend.stop);

async function launchSignedIn() {
  const member = await backend.signInMember();
  const runtime = await launchRuntime(createTestDevice({ apiUrl: backend.url }));
  await runtime.signIn(member);
  return { member, runtime };
}

it('deletes a token that outlived a reinstall', async () => {
  const device = createTestDevice();
  await device.tokenStore.writeToken('from an earlier install');
  await (await launchRuntime(device)).storage.writeQueue.flush();
  expect(await device.tokenStore.readToken()).toBeNull();
});

it('keeps the token out of ordinary storage', async () => {
  const { member, runtime } = await launchSignedIn();
  expect([...runtime.storage.values.values()].join()).not.toContain(member.token);
});

it('stays signed in while the keychain is locked', async () => {
  const { member, runtime } = await launchSignedIn();
  vi.spyOn(runtime.device.tokenStore, 'readToken').mockRejectedValue(
    new Error('The keychain is locked')
  );
  const relaunched = await runtime.relaunch();
  await relaunched.runSync();
  expect(relaunched.getScope().accountId).toBe(member.account.id);
});

it("does not sign the next account out for the previous account's late 401", async () => {
  const { runtime } = await launchSignedIn();
  const { client: previousClient } = runtime.getScope();
  await runtime.session.signOut();
  const nextMember = await backend.signInMember();
  await runtime.signIn(nextMember);
  await expect(getAccount({ client: previousClient })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(runtime.getScope().accountId).toBe(nextMember.account.id);
});

it('leaves nothing of a deleted account on the device', async () => {
  const { member, runtime } = await launchSignedIn();
  runtime
    .getScope()
    .accountStore.setState({ drafts: { '1.1.1': { id: '1', body: 'A draft', nameShown: '' } } });
  await runtime.session.deleteAccount();
  await runtime.storage.writeQueue.flush();
  expect([...runtime.storage.values].join()).not.toContain(member.account.id);
});
