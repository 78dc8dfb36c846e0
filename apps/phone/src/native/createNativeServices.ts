import { createNativeLifecycle } from '@reader/common/src/native/createNativeLifecycle';
import { nativeCryptoProvider } from '@reader/common/src/native/nativeCryptoProvider';
import { nativeFileStore } from '@reader/common/src/native/nativeFileStore';
import { nativeHaptics } from '@reader/common/src/native/nativeHaptics';
import { nativeSecretStore } from '@reader/common/src/native/nativeSecretStore';
import { Platform } from 'react-native';
import type { PhoneServices } from '../services/PhoneServices';
import { createLiveActivityNotifier } from './apple-watch/createLiveActivityNotifier';
import { createNativeWatchSession } from './apple-watch/createNativeWatchSession';
import { createAndroidNotifier } from './android-notifier/createAndroidNotifier';
import { createNativeDocumentSource } from './documents/createNativeDocumentSource';
import { createNativeFitnessTransport } from './garmin/createNativeFitnessTransport';
import { nativeBackgroundScheduler } from './nativeBackgroundScheduler';
import { nativeDatabaseStorage } from './nativeDatabaseStorage';
import { nativeDialogs } from './nativeDialogs';
import { nativeSheetPresenter } from './nativeSheetPresenter';
import { nativeSystemService } from './nativeSystemService';
import { nativePurchaseProvider } from './purchases/nativePurchaseProvider';
import { createNativeBleCentral } from './wear-os/createNativeBleCentral';
import { createNativeLanClient } from './wear-os/createNativeLanClient';

export function createNativeServices(): PhoneServices {
  const isIos = Platform.OS === 'ios';
  return {
    fileStore: nativeFileStore,
    databaseStorage: nativeDatabaseStorage,
    secretStore: nativeSecretStore,
    cryptoProvider: nativeCryptoProvider,
    documentSource: createNativeDocumentSource(),
    dialogs: nativeDialogs,
    sheetPresenter: nativeSheetPresenter,
    haptics: nativeHaptics,
    lifecycle: createNativeLifecycle(),
    system: nativeSystemService,
    purchaseProvider: nativePurchaseProvider,
    transferNotifier: isIos ? createLiveActivityNotifier() : createAndroidNotifier(),
    backgroundScheduler: nativeBackgroundScheduler,
    fitnessTransport: createNativeFitnessTransport(),
    watchSession: isIos ? createNativeWatchSession() : null,
    bleCentral: createNativeBleCentral(),
    lanClient: createNativeLanClient(),
  };
}
