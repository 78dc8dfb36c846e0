import { createId, type CryptoProvider } from '@reader/platform';
import {
  type Delivery,
  TransferError,
  type TransferErrorCode,
  type TransferGroup,
} from '@reader/protocol';
import type { ActiveWatch, FileResult, WatchSession } from '../../services/WatchSession';
import { DeliveryProgress } from './DeliveryProgress';
import { getWatchInfo } from './getWatchInfo';
import { encodeGroup, encodeTransferFile, listGroupRequests } from './jsonLines';
import { getFilePrefix, type Outbox } from './Outbox';

/** Each file costs a system round trip, and the watch holds a whole file in memory. */
const TARGET_FILE_LENGTH = 1_000_000;

const ERROR_CODES: Record<Exclude<FileResult['outcome'], 'delivered'>, TransferErrorCode> = {
  storageFull: 'storageFull',
  readerMissing: 'readerMissing',
  fileUnreadable: 'phoneStorage',
  failed: 'connectionLost',
};

interface FileDraft {
  name: string;
  encodedGroups: string[];
  length: number;
}

interface FileDeliveryDependencies {
  watchSession: WatchSession;
  cryptoProvider: CryptoProvider;
  outbox: Outbox;
  /** Forwards the confirmations that have already arrived. */
  processInbox: () => Promise<void>;
}

/** One attempt to move the unconfirmed groups of a transfer through the system's file queue. */
export class FileDelivery {
  /** The requests whose `error` messages concern this attempt. */
  readonly requestIds = new Set<string>();
  /** The files whose failure fails this attempt. */
  private readonly fileNames = new Set<string>();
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
    } else if (this.fileNames.has(fileName)) {
      this.failDelivery(new TransferError(ERROR_CODES[outcome]));
    }
  }

  private async requireActiveWatch(): Promise<ActiveWatch> {
    const watch = await this.dependencies.watchSession.getActiveWatch();
    if (watch?.deviceId !== this.deviceId) throw new TransferError('unreachable');
    if (!watch.isReaderInstalled) throw new TransferError('readerMissing');
    return watch;
  }

  /** Enqueues everything at once, because the app can be suspended while the files move. */
  private async enqueueTransfer(): Promise<void> {
    const watch = await this.requireActiveWatch();
    await this.dependencies.processInbox();
    const queuedFileNames = await this.adoptQueuedFiles();
    if (!this.isRunning()) return;

    const groups = this.delivery.readGroups(getWatchInfo(watch));
    if (watch.isReachable) this.progress.reportStart();
    await this.enqueueGroups(groups, queuedFileNames);
    if (!this.isRunning()) return;

    for (const fileName of new Set(queuedFileNames.values())) {
      if (this.progress.hasGroups(fileName)) continue;
      this.fileNames.delete(fileName);
      await this.dependencies.outbox.cancelFiles(fileName);
    }
    this.areAllGroupsEnqueued = true;
    this.finishIfDelivered();
  }

  /** Returns, by group hash, the files that an earlier attempt left in the system's queue. */
  private async adoptQueuedFiles(): Promise<Map<string, string>> {
    const { outbox } = this.dependencies;
    const queuedFileNames = new Map<string, string>();
    for (const { fileName, fraction } of await outbox.reconcileFiles()) {
      if (!fileName.startsWith(getFilePrefix(this.deviceId, this.delivery.transferId))) continue;
      this.fileNames.add(fileName);
      this.progress.setFraction(fileName, fraction);
      const content = (await outbox.readFile(fileName)) ?? '';
      for (const { requestId, hash } of listGroupRequests(content)) {
        this.requestIds.add(requestId);
        queuedFileNames.set(hash, fileName);
      }
    }
    return queuedFileNames;
  }

  private async enqueueGroups(
    groups: AsyncIterable<TransferGroup>,
    queuedFileNames: Map<string, string>,
  ): Promise<void> {
    let file = this.createFile();
    for await (const group of groups) {
      if (!this.isRunning()) return;
      const queuedFileName = queuedFileNames.get(group.header.hash);
      this.progress.addGroup(queuedFileName ?? file.name, group);
      if (queuedFileName) continue;

      const requestId = createId(this.dependencies.cryptoProvider);
      const encodedGroup = encodeGroup(group, requestId, this.delivery.getChunkSizeBytes());
      this.requestIds.add(requestId);
      file.encodedGroups.push(encodedGroup);
      file.length += encodedGroup.length;
      // The first file holds one group, so that the wearer can start to read early.
      if (group.index === 0 || file.length >= TARGET_FILE_LENGTH) {
        await this.enqueueFile(file);
        file = this.createFile();
      }
    }
    if (file.length > 0 && this.isRunning()) await this.enqueueFile(file);
  }

  private createFile(): FileDraft {
    const fileId = createId(this.dependencies.cryptoProvider);
    const name = `${getFilePrefix(this.deviceId, this.delivery.transferId, fileId)}jsonl`;
    return { name, encodedGroups: [], length: 0 };
  }

  private async enqueueFile({ name, encodedGroups }: FileDraft): Promise<void> {
    this.fileNames.add(name);
    const content = encodeTransferFile(encodedGroups);
    await this.dependencies.outbox.enqueueFile(this.deviceId, name, content);
  }
}
