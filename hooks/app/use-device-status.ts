import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStatus, (status) => status.isOnline);
}

/** Whether the reader can see the calling screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useStore(useRuntime().deviceStatus, (status) => status.isForeground);
  return isFocused && isForeground;
}
