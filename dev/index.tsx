import '@expo/metro-runtime';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { createBrowserDevices } from './src/services/createBrowserDevices';
import { Simulator } from './src/Simulator';

// expo-font declares no weight on the web, so the browser would embolden this font a second time.
const TITLE_FONT_RULE = `@font-face {
  font-family: Literata_600SemiBold;
  font-weight: 600;
  src: url("${Literata_600SemiBold}");
}`;

const devicesPromise = createBrowserDevices();

registerRootComponent(() => (
  <Suspense>
    <style>{TITLE_FONT_RULE}</style>
    <Simulator devicesPromise={devicesPromise} />
  </Suspense>
));
