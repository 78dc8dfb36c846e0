import type { PhoneServices } from '../services/PhoneServices';
import { createAppleWatchTransport } from './apple-watch/createAppleWatchTransport';
import { createGarminTransport } from './garmin/createGarminTransport';
import type { GarminTransport } from './garmin/GarminTransport';
import type { WatchTransport } from './WatchTransport';
import { createWearOsTransport } from './wear-os/createWearOsTransport';
import type { WearOsTransport } from './wear-os/WearOsTransport';

export interface Transports {
  fitness: GarminTransport;
  /** Null on Android. */
  phoneMaker: WatchTransport | null;
  openPlatform: WearOsTransport;
}

export function createTransports(services: PhoneServices): Transports {
  const { watchSession } = services;
  return {
    fitness: createGarminTransport(services),
    phoneMaker: watchSession && createAppleWatchTransport({ ...services, watchSession }),
    openPlatform: createWearOsTransport(services),
  };
}
