import type { Ref } from '@/lib/bible/ref';
import { putAmen } from '@/services/api/generated';
import { hasErrorCode } from '@/services/api/request-error';
import {
  COUNTS_QUERY,
  recordConfirmedAmens,
  type VerseCounts,
} from '@/services/community/verse-counts';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { SignedInScope } from '@/services/session/run-while-signed-in';
import { showErrorToast } from '@/services/toast/toasts';
import { type SyncWorker, startNetworkTask } from './network-task';

/** Sends the last Amen intent for each verse. */
export function startAmenSync(
  { client, queryClient, accountStore }: SignedInScope,
  deviceStatus: DeviceStatusStore
): SyncWorker {
  async function sendAmen(ref: Ref, amen: boolean, signal: AbortSignal): Promise<void> {
    const { data } = await putAmen({ client, path: { ref }, body: { amen } });
    if (signal.aborted) return;
    recordConfirmedAmens(accountStore, [{ ref, amen }]);

    // A counts response in flight may predate this Amen, so it is requested again.
    const wasFetching = queryClient.isFetching(COUNTS_QUERY) > 0;
    await queryClient.cancelQueries(COUNTS_QUERY);
    queryClient.setQueriesData<VerseCounts[]>(COUNTS_QUERY, (counts) =>
      counts?.map((item) => (item.ref === ref ? { ...item, amen, amenCount: data.count } : item))
    );
    if (wasFetching) void queryClient.invalidateQueries(COUNTS_QUERY);
  }

  async function sendPendingAmens(signal: AbortSignal): Promise<void> {
    for (const [ref, amen] of Object.entries(accountStore.getState().pendingAmens)) {
      await sendAmen(ref, amen, signal).catch((error: unknown) => {
        // This refusal is final, and retrying it would block the rest of the queue.
        if (!hasErrorCode(error, 'invalid_request')) throw error;
        showErrorToast(error);
      });
      if (signal.aborted) return;
      const { [ref]: latestIntent, ...otherIntents } = accountStore.getState().pendingAmens;
      if (latestIntent === amen) accountStore.setState({ pendingAmens: otherIntents });
    }
  }

  return startNetworkTask(deviceStatus, sendPendingAmens, (task) =>
    accountStore.subscribe((state, previous) => {
      if (state.pendingAmens !== previous.pendingAmens) void task.run();
    })
  );
}
