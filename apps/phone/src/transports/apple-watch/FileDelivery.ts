import type { CryptoProvider } from '@reader/platform';
import { type Delivery, TransferError, type TransferErrorCode } from '@reader/protocol';
import type { ActiveWatch, FileResult, WatchSession } from '../../services/WatchSession';
import { DeliveryFiles } from './DeliveryFiles';
import { DeliveryProgress } from './DeliveryProgress';
import { getWatchInfo } from './getWatchInfo';
import type { Outbox } from './Outbox';

const ERROR_CODES: Record<Exclude<FileResult['outcome'], 'delivered'>, TransferErrorCode> = {
  storageFull: 'storageFull',
  readerMissing: 'readerMissing',
  fileUnreadable: 'phoneStorage',
  failed: 'connectionLost',
};

interface FileDeliveryDependencies {
  watchSession: WatchSession;
  cryptoProvider: CryptoProvider;
  outbox: Outbox;
  /** Forwards the confirmations that have already arrived. */
  processInbox: () => Promise<void>;
}

/** One attempt to move the unconfirmed groups of a transfer through the system's file queue. */
export class FileDelivery {
  readonly files: DeliveryFiles;
  private readonly progress: DeliveryProgress;
  /** Null before `runDelivery` and after it has settled. */
  private resolvers: { resolve: () => void; reject: (error: TransferError) => void } | null = null;
  private areAllGroupsEnqueued = false;

  constructor(
    private readonly deviceId: string,
    readonly delivery: Delivery,
    private readonly dependencies: FileDeliveryDependencies,
  ) {
    this.progress = new DeliveryProgress(delivery);
    this.files = new DeliveryFiles({
      ...dependencies,
      deviceId,
      delivery,
      progress: this.progress,
    });
  }

  /** Resolves when the system has delivered every file, or when `delivery.signal` aborts. */
  async runDelivery(): Promise<void> {
    const { signal } = this.delivery;
    if (signal.aborted) return;
    const { watchSession, outbox } = this.dependencies;
    const stopDelivery = (): void => this.finishDelivery();
    const handleError = (error: unknown): void => this.failDelivery(error);

    signal.addEventListener('abort', stopDelivery);
    const removeResultListener = outbox.addResultListener((result) => this.handleResult(result));
    const removeSessionListener = watchSession.addListener({
      onWatchChange: () => void this.requireActiveWatch().catch(handleError),
      onFileProgress: ({ fileName, fraction }) => this.progress.setFraction(fileName, fraction),
    });
    try {
      await new Promise<void>((resolve, reject) => {
        this.resolvers = { resolve, reject };
        this.enqueueTransfer().catch(handleError);
      });
    } finally {
      signal.removeEventListener('abort', stopDelivery);
      removeResultListener();
      removeSessionListener();
    }
  }

  isRunning(): boolean {
    return this.resolvers !== null;
  }

  failDelivery(cause: unknown): void {
    const isKnownError = cause instanceof TransferError;
    this.resolvers?.reject(isKnownError ? cause : new TransferError('phoneStorage', { cause }));
    this.resolvers = null;
  }

  private finishDelivery(): void {
    this.resolvers?.resolve();
    this.resolvers = null;
  }

  private finishIfDelivered(): void {
    if (this.areAllGroupsEnqueued && this.progress.areAllGroupsDelivered()) this.finishDelivery();
  }

  private handleResult({ fileName, outcome }: FileResult): void {
    if (outcome === 'delivered') {
      this.progress.markDelivered(fileName);
      this.finishIfDelivered();
    } else if (this.files.fileNames.has(fileName)) {
      this.failDelivery(new TransferError(ERROR_CODES[outcome]));
    }
  }

  private async requireActiveWatch(): Promise<ActiveWatch> {
    const watch = await this.dependencies.watchSession.getActiveWatch();
    if (watch?.deviceId !== this.deviceId) throw new TransferError('unreachable');
    if (!watch.isReaderInstalled) throw new TransferError('readerMissing');
    return watch;
  }

  private async enqueueTransfer(): Promise<void> {
    const watch = await this.requireActiveWatch();
    await this.dependencies.processInbox();
    await this.files.adoptQueuedFiles();
    if (!this.isRunning()) return;

    for await (const group of this.delivery.readGroups(getWatchInfo(watch))) {
      if (!this.isRunning()) return;
      if (watch.isReachable) this.progress.reportStart();
      await this.files.addGroup(group);
    }
    if (!this.isRunning()) return;
    await this.files.finishEnqueueing();
    this.areAllGroupsEnqueued = true;
    this.finishIfDelivered();
  }
}
