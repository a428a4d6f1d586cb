import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ReadingState } from '@/services/reading/reading-state';

export function useReading<Selected>(selector: (state: ReadingState) => Selected): Selected {
  return useStore(useRuntime().reading.store, selector);
}
