import { claimPurchase, getAccount, getEntitlement } from '@/services/api/generated';
import { hasErrorCode } from '@/services/api/request-error';
import type { Access } from '@/services/billing/access';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { SignedInScope } from '@/services/session/run-while-signed-in';
import type { Session } from '@/services/session/session';
import { type SyncWorker, startNetworkTask } from './network-task';

interface AccountSyncDependencies {
  session: Session;
  access: Access;
  deviceStatus: DeviceStatusStore;
}

/** Keeps the profile and the server's plan current, and delivers each new proof of purchase. */
export function startAccountSync(
  { accountId, client }: SignedInScope,
  { session, access, deviceStatus }: AccountSyncDependencies
): SyncWorker {
  let deliveredProof: string | undefined;
  access.store.setState({ isClaimedElsewhere: false });

  async function deliverProof(): Promise<void> {
    const { purchase } = access.store.getState();
    if (!purchase || purchase.proof === deliveredProof) return;
    try {
      await claimPurchase({ client, body: { store: purchase.store, proof: purchase.proof } });
    } catch (error) {
      if (!hasErrorCode(error, 'purchase_claimed', 'proof_rejected')) throw error;
      access.store.setState({ isClaimedElsewhere: hasErrorCode(error, 'purchase_claimed') });
    }
    deliveredProof = purchase.proof;
  }

  async function syncAccount(signal: AbortSignal): Promise<void> {
    try {
      await deliverProof();
    } finally {
      const [account, entitlement] = await Promise.all([
        getAccount({ client }),
        getEntitlement({ client }),
      ]);
      if (!signal.aborted) {
        session.setAccount(account.data);
        access.applyServerResponse(accountId, entitlement.data);
      }
    }
  }

  return startNetworkTask(deviceStatus, syncAccount, (task) =>
    access.store.subscribe((state, previous) => {
      if (state.purchase?.proof !== previous.purchase?.proof) void task.run();
    })
  );
}
