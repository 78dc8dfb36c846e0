import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { CryptoProvider, FileStore } from '@reader/platform';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BookRepository } from '../../../storage/BookRepository';
import type { Database } from '../../../storage/Database';
import type { WatchTransport } from '../../../transports/WatchTransport';
import { ChapterSnapshots } from '../copies/ChapterSnapshots';
import { CopyComparator } from '../copies/CopyComparator';
import { CopyRecorder } from '../copies/CopyRecorder';
import { SentGroupStore } from './SentGroupStore';
import type { TransferProgress } from './TransferQueue';

export interface TransferDependencies {
  database: Database;
  bookRepository: BookRepository;
  transports: readonly WatchTransport[];
  fileStore: FileStore;
  cryptoProvider: CryptoProvider;
  lifecycle: AppLifecycle;
}

/** What the functions of the queue share. */
export interface TransferContext extends TransferDependencies {
  snapshots: ChapterSnapshots;
  sentGroups: SentGroupStore;
  copyComparator: CopyComparator;
  copyRecorder: CopyRecorder;
  progress: StoreApi<Partial<Record<string, TransferProgress>>>;
}

export function createTransferContext(dependencies: TransferDependencies): TransferContext {
  const { database, bookRepository, transports, fileStore } = dependencies;
  const snapshots = new ChapterSnapshots(fileStore);
  const copyComparator = new CopyComparator(database, bookRepository, transports, snapshots);
  return {
    ...dependencies,
    snapshots,
    sentGroups: new SentGroupStore(fileStore),
    copyComparator,
    copyRecorder: new CopyRecorder(database, copyComparator),
    progress: createStore(() => ({})),
  };
}
