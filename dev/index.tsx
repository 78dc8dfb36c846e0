import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { createBrowserDevices } from './src/services/createBrowserDevices';
import { Simulator } from './src/Simulator';

const devicesPromise = createBrowserDevices();

registerRootComponent(() => (
  <Suspense>
    <Simulator devicesPromise={devicesPromise} />
  </Suspense>
));
