import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FailureScreen } from '@/components/app/FailureScreen';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import type { Launcher } from '@/services/runtime/launcher';
import { RootNavigator } from './navigation/RootNavigator';

export function Root({ launcher }: { launcher: Launcher }) {
  const { runtime, failure, themePreference } = useStore(launcher.store);
  // The splash screen stays until the first frame can have the reader's own theme.
  const isReady = Boolean(runtime ?? failure);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isReady && (
        <ThemeProvider preference={themePreference}>
          {failure && <FailureScreen cause={failure} onRetry={launcher.retryLaunch} />}
          {runtime && (
            <ErrorBoundary crashReporter={runtime.device.crashReporter}>
              <RuntimeContext value={runtime}>
                <QueryClientProvider client={runtime.queryClient}>
                  <RootNavigator />
                  <ToastHost />
                </QueryClientProvider>
              </RuntimeContext>
            </ErrorBoundary>
          )}
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
