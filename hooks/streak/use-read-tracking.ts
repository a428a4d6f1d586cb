import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsScreenVisible } from '@/hooks/app/use-device-status';

const READ_THRESHOLD_MS = 2000;

/** Records each verse that stays on the calling screen for two seconds. */
export function useReadTracking(): void {
  const { reading, readingLog } = useRuntime();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    let timer = setTimeout(readingLog.recordVerseRead, READ_THRESHOLD_MS);
    const unsubscribe = reading.store.subscribe((state, previous) => {
      if (state.verse === previous.verse) return;
      clearTimeout(timer);
      timer = setTimeout(readingLog.recordVerseRead, READ_THRESHOLD_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isVisible, reading, readingLog]);
}
