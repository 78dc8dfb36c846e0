import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { Haptics } from '@reader/common/src/services/Haptics';
import type { CryptoProvider, FileStore, SecretStore } from '@reader/platform';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { BleCentral } from './BleCentral';
import type { DatabaseStorage } from './DatabaseStorage';
import type { DialogService } from './DialogService';
import type { DocumentSource } from './DocumentSource';
import type { FitnessTransport } from './FitnessTransport';
import type { LanClient } from './LanClient';
import type { PurchaseProvider } from './PurchaseProvider';
import type { SheetPresenter } from './SheetPresenter';
import type { SystemService } from './SystemService';
import type { TransferNotifier } from './TransferNotifier';
import type { WatchSession } from './WatchSession';

/** Everything that the phone app needs from the device. An entry point implements it. */
export interface PhoneServices {
  fileStore: FileStore;
  databaseStorage: DatabaseStorage;
  secretStore: SecretStore;
  cryptoProvider: CryptoProvider;
  documentSource: DocumentSource;
  dialogs: DialogService;
  sheetPresenter: SheetPresenter;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  system: SystemService;
  purchaseProvider: PurchaseProvider;
  transferNotifier: TransferNotifier;
  backgroundScheduler: BackgroundScheduler;
  fitnessTransport: FitnessTransport;
  /** Null on Android, which cannot pair with an Apple Watch. */
  watchSession: WatchSession | null;
  bleCentral: BleCentral;
  lanClient: LanClient;
}
