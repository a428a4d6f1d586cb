import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

/** The store notifies only when a value changes. */
export function watchDeviceStatus(): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));
  function setStatus(name: keyof DeviceStatus, value: boolean): void {
    if (store.getState()[name] !== value) store.setState({ [name]: value });
  }

  // On iOS the probe would call a Google host. A failed request is retried in any case.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setStatus('isOnline', isConnected !== false));
  AppState.addEventListener('change', (state) => setStatus('isForeground', state !== 'background'));
  return store;
}
