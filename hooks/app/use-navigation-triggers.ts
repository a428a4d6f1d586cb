import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';
import type { StackRoutes } from './use-app-navigation';

/** Returns the container's ref, through which a jump opens the feed and a 401 opens sign-in. */
export function useNavigationTriggers() {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const jumpCount = useReading((state) => state.jumpCount);
  const isSessionExpired = useStore(
    useRuntime().session.store,
    (state) => state.expiredEmail !== null
  );

  useEffect(() => {
    if (jumpCount > 0 && navigationRef.getRootState()?.routeNames.includes('Tabs')) {
      navigationRef.navigate('Tabs', { screen: 'Read' }, { pop: true });
    }
  }, [jumpCount, navigationRef]);

  useEffect(() => {
    if (isSessionExpired) navigationRef.navigate('SignIn');
  }, [isSessionExpired, navigationRef]);

  return navigationRef;
}
