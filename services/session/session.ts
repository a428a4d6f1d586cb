import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import {
  type ApiClient,
  type ApiConnection,
  type Credentials,
  createApiClient,
} from '@/services/api/api-client';
import { type Account, deleteAccount, type SignInResult, signOut } from '@/services/api/generated';
import { createQueryClient } from '@/services/api/query-client';
import { RequestError } from '@/services/api/request-error';
import { DEFAULT_ACCOUNT_STATE } from '@/services/storage/schema';
import {
  type AccountStore,
  type DeviceStore,
  loadAccountStore,
  type Storage,
} from '@/services/storage/stored-state';
import type { TokenStore } from './token-store';

/**
 * Everything that belongs to one account, or to the signed-out reader. Work that outlives a
 * sign-out still holds the old scope, so it cannot write to the next account or use its token.
 */
export interface AccountScope {
  accountId: string | null;
  credentials: Credentials | undefined;
  client: ApiClient;
  queryClient: QueryClient;
  accountStore: AccountStore;
}

interface SessionState {
  scope: AccountScope;
  /** The address of the account whose token the server rejected, until the next sign-in. */
  expiredEmail: string | null;
}

interface SessionDependencies {
  connection: ApiConnection;
  tokenStore: TokenStore;
  storage: Storage;
  deviceStore: DeviceStore;
}

export type Session = Awaited<ReturnType<typeof loadSession>>;

export async function loadSession({
  connection,
  tokenStore,
  storage,
  deviceStore,
}: SessionDependencies) {
  const guestScope: AccountScope = {
    accountId: null,
    credentials: undefined,
    client: createApiClient(connection),
    queryClient: createQueryClient(),
    accountStore: await loadAccountStore(storage, null),
  };
  const store = createStore<SessionState>(() => ({ scope: guestScope, expiredEmail: null }));
  // Reused at the next sign-in, because memory is ahead of storage while a write is failing.
  const accountStores = new Map<string, AccountStore>();

  async function createScope(account: Account, initialToken: string | null): Promise<AccountScope> {
    const accountStore =
      accountStores.get(account.id) ?? (await loadAccountStore(storage, account.id));
    accountStores.set(account.id, accountStore);
    let token = initialToken;
    const credentials: Credentials = {
      async getToken() {
        if (store.getState().scope.credentials === credentials)
          token ??= await tokenStore.readToken();
        if (token) return token;
        credentials.onUnauthenticated();
        throw new RequestError('unauthenticated');
      },
      onUnauthenticated() {
        if (store.getState().scope.credentials === credentials) endSession(account.email);
      },
    };
    return {
      accountId: account.id,
      credentials,
      client: createApiClient(connection, credentials),
      queryClient: createQueryClient(),
      accountStore,
    };
  }

  function endSession(expiredEmail: string | null): void {
    store.getState().scope.queryClient.clear();
    deviceStore.setState({ account: null });
    store.setState({ scope: guestScope, expiredEmail });
    storage.writeQueue.enqueue('token', tokenStore.deleteToken);
  }

  /** Unlike an expired token, a sign-out or deletion also removes the account's known plan. */
  function leaveAccount(): void {
    deviceStore.setState({ serverPlan: null });
    endSession(null);
  }

  const { account } = deviceStore.getState();
  if (account) store.setState({ scope: await createScope(account, null) });
  // The iOS keychain outlives a reinstall.
  else storage.writeQueue.enqueue('token', tokenStore.deleteToken);

  return {
    store,
    publicClient: guestScope.client,

    async signIn({ token, user }: SignInResult): Promise<void> {
      const scope = await createScope(user, token);
      // Amens said while signed out go to the account that signs in next.
      const guestIntents = Object.entries(guestScope.accountStore.getState().pendingAmens);
      const pendingAmens = Object.fromEntries(guestIntents.filter(([, amen]) => amen));
      scope.accountStore.setState((state) => ({
        pendingAmens: { ...state.pendingAmens, ...pendingAmens },
      }));
      guestScope.accountStore.setState(DEFAULT_ACCOUNT_STATE);

      storage.writeQueue.enqueue('token', () => tokenStore.writeToken(token));
      deviceStore.setState(({ serverPlan }) => ({
        account: user,
        serverPlan: serverPlan?.accountId === user.id ? serverPlan : null,
      }));
      store.setState({ scope, expiredEmail: null });
    },

    setAccount(updatedAccount: Account): void {
      if (store.getState().scope.accountId === updatedAccount.id)
        deviceStore.setState({ account: updatedAccount });
    },

    async signOut(): Promise<void> {
      // Offline, the token is only deleted here, and expires on the server unused.
      await signOut({ client: store.getState().scope.client }).catch(() => {});
      leaveAccount();
    },

    async deleteAccount(): Promise<void> {
      const { client, accountStore } = store.getState().scope;
      await deleteAccount({ client });
      leaveAccount();
      accountStore.setState(DEFAULT_ACCOUNT_STATE);
    },
  };
}
