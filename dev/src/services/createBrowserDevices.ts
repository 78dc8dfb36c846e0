import type { PhoneServices } from '@reader/phone/src/services/PhoneServices';
import { mapValues } from 'es-toolkit';
import type { WatchConditions } from '../../../test/fakes/conditions';
import { createFakeDevices, type FakeDevices } from '../../../test/fakes/createFakeDevices';
import { pageOptions } from '../pageOptions';
import { browserSheetPresenter } from '../phone/browserSheetPresenter';
import { browserCryptoProvider } from './browserCryptoProvider';
import { createBrowserFileStore } from './createBrowserFileStore';
import { CONFIRM_DELAY_MS, LINK_SPEEDS } from './linkSpeeds';
import { pickBrowserDocuments } from './pickBrowserDocuments';
import { loadConditions, persistConditions } from './savedConditions';

export interface BrowserDevices extends FakeDevices {
  phoneServices: PhoneServices;
}

/** The tests' fakes, with visible delays, browser storage and the browser's file picker. */
export async function createBrowserDevices(): Promise<BrowserDevices> {
  const { phone, watches } = await createFakeDevices({
    ...pageOptions,
    locale: navigator.language,
    cryptoProvider: browserCryptoProvider,
    openFileStore: createBrowserFileStore,
    watchConditions: mapValues(LINK_SPEEDS, (linkSpeed, family) => ({
      ...linkSpeed,
      confirmDelayMs: CONFIRM_DELAY_MS,
      ...loadConditions<WatchConditions>(family),
    })),
  });

  persistConditions('phone', phone.conditions);
  persistConditions('store', phone.storeConditions);
  for (const [family, { conditions }] of Object.entries(watches)) {
    persistConditions(family, conditions);
  }

  const phoneServices: PhoneServices = {
    ...phone.services,
    documentSource: { ...phone.services.documentSource, pickDocuments: pickBrowserDocuments },
    sheetPresenter: browserSheetPresenter,
  };
  return { phone, watches, phoneServices };
}
