import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';

/** Moves the screen reader to a page when it becomes the current one, unless Listen is speaking. */
export function useScreenReaderFocus(isCurrent: boolean) {
  const { device, listen } = useRuntime();
  const viewRef = useRef<View>(null);
  const wasCurrent = useRef(isCurrent);
  useEffect(() => {
    const isSpeaking = listen.store.getState().status === 'playing';
    if (isCurrent && !wasCurrent.current && !isSpeaking && viewRef.current) {
      device.focusScreenReader(viewRef.current);
    }
    wasCurrent.current = isCurrent;
  }, [isCurrent, device, listen]);
  return viewRef;
}
