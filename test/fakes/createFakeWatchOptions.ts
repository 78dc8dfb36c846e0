import {
  createPhoneConditions,
  createWatchConditions,
  type FakeWatchOptions,
  type PhoneConditions,
  type WatchConditions,
} from './conditions';
import { createFakeSecretStore } from './createFakeSecretStore';
import { MemoryFileStore } from './MemoryFileStore';
import { softwareCryptoProvider } from './softwareCryptoProvider';

export function createFakeStorage(fileStore = new MemoryFileStore()) {
  return { fileStore, secretStore: createFakeSecretStore(fileStore) };
}

/** A phone and a watch with empty storage. */
export function createFakeWatchOptions(
  watchOverrides?: Partial<WatchConditions>,
  phoneOverrides?: Partial<PhoneConditions>,
) {
  return {
    phoneConditions: createPhoneConditions(phoneOverrides),
    watchConditions: createWatchConditions(watchOverrides),
    phoneStorage: createFakeStorage(),
    watchStorage: createFakeStorage(),
    cryptoProvider: softwareCryptoProvider,
  } satisfies FakeWatchOptions;
}
