import type { SyncWorker } from '@/services/sync/network-task';
import type { AccountScope, Session } from './session';

export type SignedInScope = AccountScope & { accountId: string };

/**
 * Starts workers for each signed-in scope, and stops them when that scope ends. Returns a function
 * that runs the current workers once.
 */
export function runWhileSignedIn(
  session: Session,
  startWorkers: (scope: SignedInScope) => SyncWorker[]
): () => Promise<void> {
  let workers: SyncWorker[] = [];
  function restartWorkers(): void {
    for (const worker of workers) worker.stop();
    const { scope } = session.store.getState();
    workers =
      scope.accountId === null ? [] : startWorkers({ ...scope, accountId: scope.accountId });
  }
  session.store.subscribe((state, previous) => {
    if (state.scope !== previous.scope) restartWorkers();
  });
  restartWorkers();

  return async () => {
    await Promise.all(workers.map((worker) => worker.run()));
  };
}
