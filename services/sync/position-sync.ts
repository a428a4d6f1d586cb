import { createStore } from 'zustand/vanilla';
import { isSameLocation, type VerseLocation } from '@/lib/bible/verse';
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

/** A position from another device that waits for the reader's decision. */
interface PositionConflict {
  accountId: string;
  location: VerseLocation;
  /** `first_sign_in` is asked in a dialog, and `while_reading` is offered in a banner. */
  cause: 'first_sign_in' | 'while_reading';
}

interface PositionSyncDependencies {
  reading: Reading;
  deviceStore: DeviceStore;
  deviceStatus: DeviceStatusStore;
  isSwiping(): boolean;
}

export type PositionSync = ReturnType<typeof createPositionSync>;

const PUSH_DEBOUNCE_MS = 1500;

function createSyncRecord(accountId: string): SyncRecord {
  return { accountId, pushedReadAt: null, serverUpdatedAt: null, syncedAt: null };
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

  /** Shows `remote` unless the reader has moved since `sent`. Resolves to whether it is shown. */
  async function applyRemotePosition(
    remote: SyncedPosition,
    sent: ReadingPosition,
    signal: AbortSignal
  ): Promise<boolean> {
    if (isSameLocation(remote, reading.store.getState().position)) return true;
    return reading.applySyncedPosition(remote, () => {
      const { position, jumpOrigin } = reading.store.getState();
      return position.readAt === sent.readAt && !jumpOrigin && !isSwiping() && !signal.aborted;
    });
  }

  /** Pulls before anything is pushed: a few trial swipes must not replace the account's position. */
  async function reconcileFirstSignIn(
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
      store.setState({ conflict: { accountId, location: remote, cause: 'first_sign_in' } });
    }
  }

  async function exchangePositions(
    { accountId, client }: SignedInScope,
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
    if (isFromOtherDevice) {
      const isApplied = await applyRemotePosition(remote, position, signal);
      if (signal.aborted) return;
      store.setState({
        conflict: isApplied ? null : { accountId, location: remote, cause: 'while_reading' },
      });
      if (!isApplied) return;
    }
    if (signal.aborted) return;
    const serverUpdatedAt = remote?.updatedAt ?? null;
    deviceStore.setState({
      positionSync: { accountId, pushedReadAt: readAt, serverUpdatedAt, syncedAt: Date.now() },
    });
  }

  async function syncPosition(scope: SignedInScope, signal: AbortSignal): Promise<void> {
    if (!findSyncRecord(scope.accountId)) await reconcileFirstSignIn(scope, signal);
    const record = findSyncRecord(scope.accountId);
    if (record) await exchangePositions(scope, record, signal);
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
      store.setState({ conflict: null });
    };
  }

  return {
    store,

    /** Syncs with the account of `scope` until `stop` is called. */
    start: (scope: SignedInScope) =>
      startNetworkTask(deviceStatus, (signal) => syncPosition(scope, signal), syncAfterReading),

    /** The chosen position becomes the newest one. */
    async resolveConflict(choice: 'remote' | 'local'): Promise<void> {
      const { conflict } = store.getState();
      if (!conflict) return;
      if (choice === 'remote') await reading.goToLocation(conflict.location);
      else reading.keepCurrentVerse();
      if (conflict.cause === 'first_sign_in') {
        deviceStore.setState({ positionSync: createSyncRecord(conflict.accountId) });
      }
      store.setState({ conflict: null });
    },
  };
}
