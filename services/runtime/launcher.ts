import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { ThemePreference } from '@/lib/settings/preferences';
import { DatabaseInUseError } from '@/services/database/sql-database';
import type { DeviceServices } from '@/services/device/device-services';
import { watchDeviceStatus } from '@/services/device/device-status';
import { initializeI18n } from '@/services/language/i18n';
import { loadDeviceStore } from '@/services/storage/stored-state';
import { createWriteQueue } from '@/services/storage/write-queue';
import { showToast } from '@/services/toast/toasts';
import { startWidgetUpdates } from '@/services/widgets/widget-updates';
import { loadFonts } from '@/theme/load-fonts';
import { createRuntime, type Runtime } from './runtime';

interface LaunchState {
  runtime?: Runtime;
  failure?: 'database_in_use' | 'error';
  /** Known before `runtime`, so that a failed launch is themed too. */
  themePreference: ThemePreference;
}

export type Launcher = ReturnType<typeof createLauncher>;

// Runs the widgets' queries after those of the first verse.
const WIDGET_DELAY_MS = 2000;

/** Starts loading the runtime. The process has one launcher, even if Android recreates the activity. */
export function createLauncher(device: DeviceServices) {
  const store = createStore<LaunchState>(() => ({ themePreference: 'system' }));
  store.subscribe(({ themePreference }, previous) => {
    if (themePreference !== previous.themePreference) device.setSystemTheme(themePreference);
  });
  const language = initializeI18n();
  const deviceStatus = watchDeviceStatus();
  deviceStatus.subscribe(({ isOnline, isForeground }) => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
  });
  const writeQueue = createWriteQueue((error) => {
    device.crashReporter.reportError(error, 'write');
    showToast(t('errors.writeFailed'));
  });
  const storage = { keyValueStore: AsyncStorage, writeQueue };
  let isStarted = false;

  async function loadRuntime(): Promise<Runtime> {
    // Without its fonts the app is still readable in the system's.
    const fonts = loadFonts().catch((error) => device.crashReporter.reportError(error, 'launch'));
    const deviceStore = await loadDeviceStore(storage);
    store.setState({ themePreference: deviceStore.getState().theme });
    deviceStore.subscribe(({ theme }) => store.setState({ themePreference: theme }));
    const runtime = await createRuntime({ device, language, storage, deviceStore, deviceStatus });
    setTimeout(() => startWidgetUpdates({ ...runtime, widgets: device.widgets }), WIDGET_DELAY_MS);
    await fonts;
    return runtime;
  }

  async function launchRuntime(): Promise<void> {
    if (isStarted) return;
    isStarted = true;
    try {
      store.setState({ runtime: await loadRuntime(), failure: undefined });
    } catch (error) {
      isStarted = false;
      const isInUse = error instanceof DatabaseInUseError;
      if (!isInUse) device.crashReporter.reportError(error, 'launch');
      store.setState({ failure: isInUse ? 'database_in_use' : 'error' });
    }
  }

  void launchRuntime();
  return { store, retryLaunch: launchRuntime };
}
