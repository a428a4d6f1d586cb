import type { AccountScope, Session } from './session';

export type SignedInScope = AccountScope & { accountId: string };

/** Calls `start` for each signed-in scope, and the function it returns when that scope ends. */
export function runWhileSignedIn(
  session: Session,
  start: (scope: SignedInScope) => () => void
): void {
  let stop: (() => void) | undefined;
  function restart(): void {
    stop?.();
    const { scope } = session.store.getState();
    stop = scope.accountId === null ? undefined : start({ ...scope, accountId: scope.accountId });
  }
  session.store.subscribe((state, previous) => {
    if (state.scope !== previous.scope) restart();
  });
  restart();
}
