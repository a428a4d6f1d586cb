import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { formatLocalDate, type LocalDate } from '@/lib/dates/local-date';

const CHECK_INTERVAL_MS = 30_000;

function getToday(): LocalDate {
  return formatLocalDate(Date.now());
}

/** The local date. It is polled, which also catches a change of clock or time zone. */
export function useToday(): LocalDate {
  const { deviceStatus } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_INTERVAL_MS);
      const unsubscribe = deviceStatus.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [deviceStatus]
  );
  return useSyncExternalStore(subscribe, getToday);
}
