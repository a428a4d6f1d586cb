import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type AccountState,
  accountStateSchema,
  DEFAULT_ACCOUNT_STATE,
  DEFAULT_DEVICE_STATE,
  type DeviceState,
  deviceStateSchema,
} from './schema';
import type { WriteQueue } from './write-queue';

export type DeviceStore = StoreApi<DeviceState>;
export type AccountStore = StoreApi<AccountState>;

export interface Storage {
  keyValueStore: Pick<AsyncStorageStatic, 'multiGet' | 'setItem' | 'removeItem'>;
  writeQueue: WriteQueue;
}

const KEY_PREFIX = 'wicklight/v1';

function parseJson(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/** Returns a store that persists each change. A damaged field gets its default; others are kept. */
async function loadStore<State extends object>(
  { keyValueStore, writeQueue }: Storage,
  scope: string,
  schema: { is(value: unknown): value is State },
  defaults: State
): Promise<StoreApi<State>> {
  const fields = Object.keys(defaults) as (keyof State & string)[];
  const getKey = (field: string) => `${KEY_PREFIX}/${scope}/${field}`;
  const storedValues = new Map(await keyValueStore.multiGet(fields.map(getKey)));

  let loadedState = defaults;
  for (const field of fields) {
    const candidate = { ...loadedState, [field]: parseJson(storedValues.get(getKey(field))) };
    if (candidate[field] !== undefined && schema.is(candidate)) loadedState = candidate;
  }

  const store = createStore(() => loadedState);
  store.subscribe((state, previousState) => {
    for (const field of fields.filter((name) => state[name] !== previousState[name])) {
      const key = getKey(field);
      writeQueue.enqueue(key, () =>
        state[field] === defaults[field]
          ? keyValueStore.removeItem(key)
          : keyValueStore.setItem(key, JSON.stringify(state[field]))
      );
    }
  });
  return store;
}

export function loadDeviceStore(storage: Storage): Promise<DeviceStore> {
  return loadStore(storage, 'device', deviceStateSchema, DEFAULT_DEVICE_STATE);
}

/** A null `accountId` selects the signed-out reader's store. */
export function loadAccountStore(
  storage: Storage,
  accountId: string | null
): Promise<AccountStore> {
  const scope = accountId ? `account/${accountId}` : 'guest';
  return loadStore(storage, scope, accountStateSchema, DEFAULT_ACCOUNT_STATE);
}
