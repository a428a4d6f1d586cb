import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { AccountScope } from '@/services/session/session';

export function useAccountScope(): AccountScope {
  return useStore(useRuntime().session.store, (state) => state.scope);
}
