import type { PhoneServices } from '@reader/phone/src/services/PhoneServices';
import type { CryptoProvider, FileStore } from '@reader/platform';
import type { WatchFamily, WatchScreen } from '@reader/protocol';
import { createFakeAppleWatch } from './apple-watch/createFakeAppleWatch';
import { createWatchConditions, type FakeWatchOptions, type WatchConditions } from './conditions';
import { createFakePhone } from './createFakePhone';
import { createFakeSecretStore } from './createFakeSecretStore';
import { createFakeGarmin } from './garmin/createFakeGarmin';
import { MemoryFileStore } from './MemoryFileStore';
import { softwareCryptoProvider } from './softwareCryptoProvider';
import { createFakeWearLink } from './wear-os/createFakeWearLink';
import { createFakeReaderServices } from './wear-reader/createFakeReaderServices';
import { withFullStorage } from './withFullStorage';

export interface FakeDevicesOptions {
  locale?: string;
  /** An Android phone has no `watchSession`. */
  isAndroidPhone?: boolean;
  wearScreenSize?: number;
  watchConditions?: Partial<Record<WatchFamily, Partial<WatchConditions>>>;
  cryptoProvider?: CryptoProvider;
  openFileStore?: (deviceName: string) => FileStore;
}

/** One phone and one watch of each family, connected by fake radios. */
export async function createFakeDevices({
  locale = 'en-US',
  isAndroidPhone = false,
  wearScreenSize = 227,
  watchConditions = {},
  cryptoProvider = softwareCryptoProvider,
  openFileStore = () => new MemoryFileStore(),
}: FakeDevicesOptions = {}) {
  const phone = createFakePhone(openFileStore('phone'), locale);

  function createWatch(family: WatchFamily, screen: WatchScreen) {
    const conditions = createWatchConditions(watchConditions[family]);
    const baseFileStore = openFileStore(family);
    const fileStore = withFullStorage(baseFileStore, () => conditions.getState().isStorageFull);
    const linkOptions: FakeWatchOptions = {
      phoneConditions: phone.conditions,
      watchConditions: conditions,
      phoneStorage: phone.services,
      watchStorage: { fileStore, secretStore: createFakeSecretStore(baseFileStore) },
      cryptoProvider,
    };
    return { conditions, linkOptions, ...createFakeReaderServices({ fileStore, screen, locale }) };
  }

  const garmin = createWatch('fitness', { shape: 'round', width: 218, height: 218 });
  const appleWatch = createWatch('phoneMaker', { shape: 'square', width: 198, height: 242 });
  const wearOs = createWatch('openPlatform', {
    shape: 'round',
    width: wearScreenSize,
    height: wearScreenSize,
  });
  const garminLink = await createFakeGarmin(garmin.linkOptions);
  const appleLink = await createFakeAppleWatch(appleWatch.linkOptions);
  const wearLink = await createFakeWearLink(wearOs.linkOptions);

  const phoneServices = {
    ...phone.services,
    cryptoProvider,
    fitnessTransport: garminLink.fitnessTransport,
    watchSession: isAndroidPhone ? null : appleLink.watchSession,
    bleCentral: wearLink.bleCentral,
    lanClient: wearLink.lanClient,
  } satisfies PhoneServices;

  return {
    phone: { ...phone, services: phoneServices },
    watches: {
      fitness: { ...garmin, receiver: garminLink.receiver },
      phoneMaker: { ...appleWatch, receiver: appleLink.receiver },
      openPlatform: { ...wearOs, services: { ...wearLink.connectionServices, ...wearOs.services } },
    },
  };
}

export type FakeDevices = Awaited<ReturnType<typeof createFakeDevices>>;
