import { createStore } from 'zustand/vanilla';
import { isSameLocation, pickLocation, type VerseLocation } from '@/lib/bible/verse';
import type { SyncedPosition } from '@/services/api/generated';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { Reading } from '@/services/reading/reading';
import type { ReadingPosition } from '@/services/reading/stored-position';
import type { SignedInScope } from '@/services/session/run-while-signed-in';
import type { DeviceState } from '@/services/storage/schema';
import type { DeviceStore } from '@/services/storage/stored-state';
import { startNetworkTask } from './network-task';
import { pullPosition, pushPosition } from './position-api';
import type { RetryingTask } from './retrying-task';

type SyncRecord = NonNullable<DeviceState['positionSync']>;

/** The account's position at a sign-in, while the reader chooses between it and this device's. */
interface PositionConflict {
  accountId: string;
  location: VerseLocation;
}

interface PositionSyncDependencies {
  reading: Reading;
  deviceStore: DeviceStore;
  deviceStatus: DeviceStatusStore;
  isSwiping(): boolean;
}

const PUSH_DEBOUNCE_MS = 1500;

function createSyncRecord(accountId: string): SyncRecord {
  return { accountId, pushedReadAt: null, serverUpdatedAt: null, syncedAt: null, offer: null };
}

/** The server decides which position is newest. This side never compares two clocks. */
export function createPositionSync({
  reading,
  deviceStore,
  deviceStatus,
  isSwiping,
}: PositionSyncDependencies) {
  const store = createStore<{ conflict: PositionConflict | null }>(() => ({ conflict: null }));

  function findSyncRecord(accountId: string): SyncRecord | undefined {
    const record = deviceStore.getState().positionSync;
    return record?.accountId === accountId ? record : undefined;
  }

  function updateSyncRecord(changes: Partial<SyncRecord>): void {
    deviceStore.setState(({ positionSync }) => ({
      positionSync: positionSync && { ...positionSync, ...changes },
    }));
  }

  /** Shows `remote` unless the reader has moved since the request. Resolves to whether it is shown. */
  async function applyRemotePosition(
    remote: SyncedPosition,
    positionAtRequest: ReadingPosition,
    signal: AbortSignal
  ): Promise<boolean> {
    if (isSameLocation(remote, reading.store.getState().position)) return true;
    return reading.applySyncedPosition(remote, () => {
      const { position, jumpOrigin } = reading.store.getState();
      return (
        position.readAt === positionAtRequest.readAt &&
        !jumpOrigin &&
        !isSwiping() &&
        !signal.aborted
      );
    });
  }

  /** Pulls before anything is pushed: a few trial swipes must not replace the account's position. */
  async function reconcileAfterSignIn(
    { accountId, client }: SignedInScope,
    signal: AbortSignal
  ): Promise<void> {
    const remote = await pullPosition(client);
    const { position, jumpOrigin } = reading.store.getState();
    const isUnread = position.readAt === null;
    if (remote && isUnread) await applyRemotePosition(remote, position, signal);
    // The reader may have answered an earlier question during this request.
    if (signal.aborted || findSyncRecord(accountId)) return;

    if (!remote || isSameLocation(remote, reading.store.getState().position)) {
      deviceStore.setState({ positionSync: createSyncRecord(accountId) });
      store.setState({ conflict: null });
    } else if (!jumpOrigin) {
      store.setState({ conflict: { accountId, location: remote } });
    }
  }

  async function exchangePositions(
    { client }: SignedInScope,
    record: SyncRecord,
    signal: AbortSignal
  ): Promise<void> {
    const { position, jumpOrigin } = reading.store.getState();
    const { readAt } = position;
    const shouldPush = readAt !== null && readAt !== record.pushedReadAt;
    if (jumpOrigin && !shouldPush) return;

    const remote = shouldPush
      ? await pushPosition(client, position, readAt)
      : await pullPosition(client);
    const isFromOtherDevice =
      remote !== null &&
      remote.updatedAt !== record.serverUpdatedAt &&
      !isSameLocation(remote, position);
    const isApplied = isFromOtherDevice && (await applyRemotePosition(remote, position, signal));
    if (signal.aborted) return;

    if (isFromOtherDevice && !isApplied) {
      updateSyncRecord({ offer: pickLocation(remote) });
      return;
    }
    const serverUpdatedAt = remote?.updatedAt ?? null;
    updateSyncRecord({ pushedReadAt: readAt, serverUpdatedAt, syncedAt: Date.now() });
    if (isApplied) updateSyncRecord({ offer: null });
  }

  async function syncPosition(scope: SignedInScope, signal: AbortSignal): Promise<void> {
    if (!findSyncRecord(scope.accountId)) await reconcileAfterSignIn(scope, signal);
    const record = findSyncRecord(scope.accountId);
    if (record) await exchangePositions(scope, record, signal);
  }

  /** The next sign-in reconciles again, and receives none of the reading that this account has. */
  function detachFromAccount(): void {
    const { readAt } = reading.store.getState().position;
    if (deviceStore.getState().positionSync?.pushedReadAt === readAt) reading.clearReadAt();
    deviceStore.setState({ positionSync: null });
    store.setState({ conflict: null });
  }

  function syncAfterReading(task: RetryingTask): () => void {
    const unsubscribe = reading.store.subscribe(({ position, jumpOrigin }, previous) => {
      const hasRead = position.readAt !== null && position.readAt !== previous.position.readAt;
      const hasEndedJump = previous.jumpOrigin && !jumpOrigin;
      // No debounce in the background, where Listen keeps reading and Android stops timers.
      if (hasRead && deviceStatus.getState().isForeground) task.schedule(PUSH_DEBOUNCE_MS);
      else if (hasRead || hasEndedJump) void task.run();
    });
    return () => {
      unsubscribe();
      detachFromAccount();
    };
  }

  return {
    store,

    /** Syncs with the account of `scope` until `stop` is called. */
    start: (scope: SignedInScope) =>
      startNetworkTask(deviceStatus, (signal) => syncPosition(scope, signal), syncAfterReading),

    /** Answers a conflict or an offer. The chosen position becomes the newest one. */
    async choosePosition(choice: 'remote' | 'local'): Promise<void> {
      const { conflict } = store.getState();
      const remoteLocation = conflict?.location ?? deviceStore.getState().positionSync?.offer;
      if (!remoteLocation) return;
      if (choice === 'remote') await reading.goToLocation(remoteLocation);
      else reading.keepCurrentVerse();
      if (conflict) deviceStore.setState({ positionSync: createSyncRecord(conflict.accountId) });
      else updateSyncRecord({ offer: null });
      store.setState({ conflict: null });
    },
  };
}
