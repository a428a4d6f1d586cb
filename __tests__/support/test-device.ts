import { createStore } from 'zustand/vanilla';
import { formatLocationLabel } from '@/lib/bible/verse';
import { findTypedReference } from '@/services/bible/find-typed-reference';
import { createRuntime } from '@/services/runtime/runtime';
import { loadDeviceStore } from '@/services/storage/stored-state';
import { createWriteQueue } from '@/services/storage/write-queue';
import { createTestOpener } from './sqlite';

export function createMemoryStorage(values = new Map()) {
  return {
    values,
    writeQueue: createWriteQueue(console.error),
    keyValueStore: {
      multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      setItem: async (key, value) => values.set(key, value),
      removeItem: async (key) => values.delete(key),
    },
  };
}

/** The device services that need no screen. Their data lasts across launches. */
export function createTestDevice(overrides = {}) {
  let token = null;
  return {
    databases: createTestOpener(),
    billing: null,
    links: { getInitialUrl: async () => null, subscribe() {} },
    tokenStore: {
      readToken: async () => token,
      async writeToken(value) {
        token = value;
      },
      async deleteToken() {
        token = null;
      },
    },
    ...overrides,
  };
}

/** Launches the app's real runtime, without its screens. */
export async function launchRuntime(device = createTestDevice(), storage = createMemoryStorage()) {
  const runtime = await createRuntime({
    device,
    language: 'en',
    storage,
    deviceStore: await loadDeviceStore(storage),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
  });

  async function findVerse(reference, translationId = 'kjv') {
    return (await findTypedReference(await runtime.library.getBible(translationId), reference))
      .verse;
  }

  return {
    ...runtime,
    storage,
    findVerse,
    getVerseLabel: () => formatLocationLabel(runtime.reading.store.getState().verse),
    getPosition: () => runtime.reading.store.getState().position,
    getScope: () => runtime.session.store.getState().scope,
    goToVerse: async (reference, translationId?) =>
      runtime.reading.goToLocation(await findVerse(reference, translationId)),

    async signIn({ token, account }) {
      await runtime.session.signIn({ token, user: account });
      await runtime.runSync();
    },

    async relaunch() {
      runtime.deviceStatus.setState({ isOnline: false });
      await runtime.runSync();
      await storage.writeQueue.flush();
      return launchRuntime(device, storage);
    },
  };
}
