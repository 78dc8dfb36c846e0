import type { CryptoProvider, FileStore, SecretStore } from '@reader/platform';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PhoneConditions {
  isBluetoothOn: boolean;
  /** Wear OS only. It prevents Bluetooth scans, as on Android 11 and earlier. */
  isLocationOff: boolean;
  isPermissionDenied: boolean;
  isGarminConnectMissing: boolean;
  isStorageFull: boolean;
  isDatabaseUnreadable: boolean;
}

export interface WatchConditions {
  isPaired: boolean;
  isInRange: boolean;
  isReaderInstalled: boolean;
  /** Garmin only. */
  isReaderOpen: boolean;
  /** Wear OS only. */
  isOnSameWifi: boolean;
  /** Probability in [0, 1] that a message is lost. */
  lossRate: number;
  /** With false, the watch acknowledges every chunk and never sends `saved`. */
  sendsSaved: boolean;
  isStorageFull: boolean;
  /** One-way delay of each message. */
  latencyMs: number;
  /** Additional delay of each `saved`. */
  confirmDelayMs: number;
  bytesPerSecond: number;
}

export function createPhoneConditions(overrides: Partial<PhoneConditions> = {}) {
  return createStore<PhoneConditions>(() => ({
    isBluetoothOn: true,
    isLocationOff: false,
    isPermissionDenied: false,
    isGarminConnectMissing: false,
    isStorageFull: false,
    isDatabaseUnreadable: false,
    ...overrides,
  }));
}

export function createWatchConditions(overrides: Partial<WatchConditions> = {}) {
  return createStore<WatchConditions>(() => ({
    isPaired: true,
    isInRange: true,
    isReaderInstalled: true,
    isReaderOpen: true,
    isOnSameWifi: true,
    lossRate: 0,
    sendsSaved: true,
    isStorageFull: false,
    latencyMs: 10,
    confirmDelayMs: 500,
    bytesPerSecond: 1_000_000,
    ...overrides,
  }));
}

/** The storage of one fake device. It outlives a restart of the app on that device. */
interface FakeDeviceStorage {
  fileStore: FileStore;
  secretStore: SecretStore;
}

/** What each family's fake receives. It follows changes of both condition stores. */
export interface FakeWatchOptions {
  phoneConditions: StoreApi<PhoneConditions>;
  watchConditions: StoreApi<WatchConditions>;
  phoneStorage: FakeDeviceStorage;
  /** Its `fileStore` already follows `isStorageFull`. */
  watchStorage: FakeDeviceStorage;
  cryptoProvider: CryptoProvider;
}
