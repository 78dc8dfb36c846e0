import type { PhoneServices } from '@reader/phone/src/services/PhoneServices';
import type { FileStore } from '@reader/platform';
import { noop } from 'es-toolkit';
import { Fragment } from 'react';
import { createStore } from 'zustand/vanilla';
import { createPhoneConditions } from './conditions';
import { createFakeDatabaseStorage } from './createFakeDatabaseStorage';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakePurchaseProvider, createStoreConditions } from './createFakePurchaseProvider';
import { createFakeSecretStore } from './createFakeSecretStore';
import { createFakeTransferNotifier } from './createFakeTransferNotifier';
import { createFakeDocumentSource } from './documents/createFakeDocumentSource';
import { withFullStorage } from './withFullStorage';

/** The phone's operating system and store. `createFakeDevices` adds its links to the watches. */
export function createFakePhone(baseFileStore: FileStore, locale: string) {
  const conditions = createPhoneConditions();
  const storeConditions = createStoreConditions();
  const fileStore = withFullStorage(baseFileStore, () => conditions.getState().isStorageFull);
  const databaseStorage = createFakeDatabaseStorage(fileStore);
  /** Each settings page that the app has opened. */
  const openedPages = createStore<{ pages: string[] }>(() => ({ pages: [] }));

  async function openPage(page: string) {
    openedPages.setState(({ pages }) => ({ pages: [...pages, page] }));
  }

  const services = {
    fileStore,
    secretStore: createFakeSecretStore(baseFileStore),
    databaseStorage: {
      ...databaseStorage,
      async loadJson() {
        if (conditions.getState().isDatabaseUnreadable) throw new Error('Disk I/O error');
        return databaseStorage.loadJson();
      },
    },
    documentSource: createFakeDocumentSource(),
    dialogs: createFakeDialogs(),
    sheetPresenter: { screenOptions: { presentation: 'formSheet' }, Container: Fragment },
    haptics: { playEffect: noop },
    lifecycle: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    system: {
      locale,
      appVersion: '1.0.0',
      openAppSettings: () => openPage('App settings'),
      openBluetoothSettings: () => openPage('Bluetooth settings'),
      openLocationSettings: () => openPage('Location settings'),
    },
    purchaseProvider: {
      ...createFakePurchaseProvider(storeConditions),
      openSubscriptionManagement: () => openPage('Subscriptions'),
    },
    transferNotifier: createFakeTransferNotifier(),
    backgroundScheduler: { setResumeTaskEnabled: () => Promise.resolve() },
  } satisfies Partial<PhoneServices>;

  return { services, conditions, storeConditions, openedPages };
}
