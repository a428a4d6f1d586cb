import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, useState } from 'react';
import type { DeviceServices } from '@/services/device/device-services';
import { createLauncher, type Launcher } from '@/services/runtime/launcher';
import { Root } from './Root';

/** Returns the root component. Nothing starts until it renders: a widget update never renders it. */
export function createApp(device: DeviceServices): ComponentType {
  void preventAutoHideAsync();
  let launcher: Launcher | undefined;

  function attachLauncher(): Launcher {
    // When Android recreates the activity in a live process, its link comes with no event.
    void launcher?.store.getState().runtime?.openInitialLink();
    launcher ??= createLauncher(device);
    return launcher;
  }

  return function App() {
    const [attachedLauncher] = useState(attachLauncher);
    return <Root launcher={attachedLauncher} />;
  };
}
