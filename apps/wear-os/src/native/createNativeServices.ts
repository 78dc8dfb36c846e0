import { createNativeLifecycle } from '@reader/common/src/native/createNativeLifecycle';
import { nativeCryptoProvider } from '@reader/common/src/native/nativeCryptoProvider';
import { nativeFileStore } from '@reader/common/src/native/nativeFileStore';
import { nativeHaptics } from '@reader/common/src/native/nativeHaptics';
import { nativeSecretStore } from '@reader/common/src/native/nativeSecretStore';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { BackHandler, Dimensions } from 'react-native';
import { watchPlatform } from '../../modules/watch-platform';
import type { WatchInput } from '../services/ReaderServices';
import type { WearServices } from '../services/WearServices';
import { createNativeBlePeripheral } from './createNativeBlePeripheral';
import { createNativeLanServer } from './createNativeLanServer';

const nativeInput: WatchInput = {
  addRotaryListener(listener) {
    const subscription = watchPlatform.addListener('onRotary', (event) =>
      listener(event.detentCount),
    );
    return () => subscription.remove();
  },

  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};

function setKeepAwake(isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
  request.catch(console.warn);
}

export function createNativeServices(): WearServices {
  const lifecycle = createNativeLifecycle();
  const { width, height } = Dimensions.get('screen');
  return {
    fileStore: nativeFileStore,
    secretStore: nativeSecretStore,
    cryptoProvider: nativeCryptoProvider,
    screen: { shape: watchPlatform.isScreenRound() ? 'round' : 'square', width, height },
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    input: nativeInput,
    haptics: nativeHaptics,
    lifecycle,
    blePeripheral: createNativeBlePeripheral(lifecycle),
    lanServer: createNativeLanServer(),
    getDeviceName: () => watchPlatform.getDeviceName(),
    setKeepAwake,
    exitApp: () => BackHandler.exitApp(),
  };
}
