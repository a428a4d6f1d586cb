import { useEffect, useState } from 'react';

/** Whole seconds left until `deadline`. It reads the clock, so time in the background counts. */
export function useCountdown(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((deadline - now) / 1000));
}
