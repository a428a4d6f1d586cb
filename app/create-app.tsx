import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import type { DeviceServices } from '@/services/device/device-services';
import { createLauncher, type Launcher } from '@/services/runtime/launcher';
import { Root } from './Root';

/** Returns the root component. Nothing starts until it renders: a widget update never renders it. */
export function createApp(device: DeviceServices): ComponentType {
  void preventAutoHideAsync();
  let launcher: Launcher | undefined;

  function getLauncher(): Launcher {
    launcher ??= createLauncher(device);
    return launcher;
  }

  return function App() {
    return <Root launcher={getLauncher()} />;
  };
}
