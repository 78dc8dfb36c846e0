import '@expo/metro-runtime';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { createBrowserDevices } from './src/services/createBrowserDevices';
import { Simulator } from './src/Simulator';

// expo-font declares no weight on the web, so the browser would embolden this font a second time.
document.fonts.add(
  new FontFace('Literata_600SemiBold', `url("${Literata_600SemiBold}")`, { weight: '600' }),
);

const devicesPromise = createBrowserDevices();

registerRootComponent(() => (
  <Suspense>
    <Simulator devicesPromise={devicesPromise} />
  </Suspense>
));
