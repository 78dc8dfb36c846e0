import type { i18n } from 'i18next';
import type { PhoneServices } from '../../services/PhoneServices';
import { BookRepository } from '../../storage/BookRepository';
import { type Database, openDatabase } from '../../storage/Database';
import { createTransports, type Transports } from '../../transports/createTransports';
import { EntitlementManager } from '../purchases/EntitlementManager';
import { startBackgroundScheduling } from '../transfer/background/startBackgroundScheduling';
import { startTransferNotices } from '../transfer/background/startTransferNotices';
import type { WatchCopies } from '../transfer/copies/WatchCopies';
import { startTransferSystem } from '../transfer/queue/startTransferSystem';
import type { TransferQueue } from '../transfer/queue/TransferQueue';
import type { WatchRegistry } from '../watches/registry/WatchRegistry';

/** The app without its screens. A background task runs it with no UI. */
export interface PhoneRuntime {
  database: Database;
  bookRepository: BookRepository;
  transports: Transports;
  transferQueue: TransferQueue;
  watchCopies: WatchCopies;
  watchRegistry: WatchRegistry;
  entitlementManager: EntitlementManager;
  stopRuntime: () => void;
}

/** Rejects, with nothing written, when the stored library cannot be read. */
export async function startPhoneRuntime(
  services: PhoneServices,
  i18nInstance: i18n,
): Promise<PhoneRuntime> {
  const { fileStore, cryptoProvider, lifecycle } = services;
  const database = await openDatabase(services.databaseStorage);
  const bookRepository = new BookRepository(database, fileStore, cryptoProvider);
  await bookRepository.deleteOrphanedFiles();

  const transports = createTransports(services);
  const { stopTransferSystem, ...transferSystem } = await startTransferSystem({
    database,
    bookRepository,
    transports: [transports.fitness, transports.phoneMaker, transports.openPlatform].filter(
      (transport) => transport !== null,
    ),
    fileStore,
    cryptoProvider,
    lifecycle,
  });
  const entitlementManager = new EntitlementManager(
    database.entitlement,
    services.purchaseProvider,
  );

  const stopFunctions = [
    stopTransferSystem,
    entitlementManager.startRefreshing(lifecycle),
    startBackgroundScheduling(database.transfers, services.backgroundScheduler),
    startTransferNotices({
      database,
      transferQueue: transferSystem.transferQueue,
      transferNotifier: services.transferNotifier,
      i18nInstance,
    }),
  ];
  return {
    database,
    bookRepository,
    transports,
    entitlementManager,
    ...transferSystem,
    stopRuntime() {
      for (const stopFunction of stopFunctions) stopFunction();
    },
  };
}
