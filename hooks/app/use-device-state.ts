import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { DeviceState } from '@/services/storage/schema';

/** Like `useState`, for a field that is stored on the device. */
export function useDeviceState<Field extends keyof DeviceState>(field: Field) {
  const { deviceStore } = useRuntime();
  const value = useStore(deviceStore, (state) => state[field]);
  const setValue = (nextValue: DeviceState[Field]) => deviceStore.setState({ [field]: nextValue });
  return [value, setValue] as const;
}
