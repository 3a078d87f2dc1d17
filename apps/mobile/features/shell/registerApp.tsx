import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { DeviceAdapters } from '@/lib/device/adapters';
import { DeviceContext } from '@/lib/device/DeviceContext';

/** Starts the app on the adapters of an entry point. */
export function registerApp(adapters: DeviceAdapters): void {
  const routes = require.context('../../app');

  function App(): ReactElement {
    return (
      <DeviceContext value={adapters}>
        <ExpoRoot context={routes} />
      </DeviceContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
