import type { FileStore, Unsubscribe } from '@reader/platform';
import { createSerialRunner, TransferError } from '@reader/protocol';
import type { FileProgress, FileResult, WatchSession } from '../../services/WatchSession';

const OUTBOX_DIRECTORY = 'apple-watch-outbox';
const MAX_RETRY_COUNT = 3;

/** A file is named `DEVICE_ID.TRANSFER_ID.FILE_ID.jsonl`; this returns the start of that name. */
export function getFilePrefix(...ids: string[]): string {
  return `${ids.join('.')}.`;
}

function getFilePath(fileName: string): string {
  return `${OUTBOX_DIRECTORY}/${fileName}`;
}

/** Keeps the files on disk and the system's queue consistent: a file exists while it is queued. */
export class Outbox {
  /** Prevents a reconciliation between the write of a file and its enqueueing. */
  private readonly runExclusively = createSerialRunner();
  /** Has an entry for each file that this process enqueued, until the file finishes. */
  private readonly retryCounts = new Map<string, number>();
  private readonly resultListeners = new Set<(result: FileResult) => void>();

  constructor(
    private readonly watchSession: WatchSession,
    private readonly fileStore: FileStore,
  ) {}

  /** The listener receives the final result of each file, after any retries. */
  addResultListener(listener: (result: FileResult) => void): Unsubscribe {
    this.resultListeners.add(listener);
    return () => this.resultListeners.delete(listener);
  }

  enqueueFile(deviceId: string, fileName: string, content: string): Promise<void> {
    const path = getFilePath(fileName);
    return this.runExclusively(async () => {
      await this.fileStore.writeFile(path, content);
      this.retryCounts.set(fileName, 0);
      try {
        await this.watchSession.transferFile(deviceId, path);
      } catch (cause) {
        await this.deleteFile(fileName);
        throw new TransferError('unreachable', { cause });
      }
    });
  }

  /** Resolves with null when the file has finished. */
  readFile(fileName: string): Promise<string | null> {
    return this.fileStore.readText(getFilePath(fileName));
  }

  /**
   * Deletes the active watch's files that finished while no JavaScript ran, and dequeues those
   * that were cancelled while another watch was active. Returns the files that remain queued.
   */
  reconcileFiles(): Promise<FileProgress[]> {
    return this.runExclusively(async () => {
      const watch = await this.watchSession.getActiveWatch();
      if (!watch) return [];
      const queuedFiles = await this.watchSession.getOutstandingFiles();
      const queuedNames = queuedFiles.map(({ fileName }) => fileName);
      const storedNames = await this.listFileNames(getFilePrefix(watch.deviceId));
      for (const fileName of storedNames) {
        const isResultExpected = queuedNames.includes(fileName) || this.retryCounts.has(fileName);
        if (!isResultExpected) await this.deleteFile(fileName);
      }
      for (const fileName of queuedNames) {
        if (!storedNames.includes(fileName)) await this.watchSession.cancelFile(fileName);
      }
      return queuedFiles.filter(({ fileName }) => storedNames.includes(fileName));
    });
  }

  cancelFiles(namePrefix: string): Promise<void> {
    return this.runExclusively(async () => {
      for (const fileName of await this.listFileNames(namePrefix)) {
        await this.watchSession.cancelFile(fileName);
        await this.deleteFile(fileName);
      }
    });
  }

  handleFileResult(result: FileResult): Promise<void> {
    return this.runExclusively(async () => {
      if (result.outcome === 'failed' && (await this.retryFile(result.fileName))) return;
      for (const listener of this.resultListeners) listener(result);
      await this.deleteFile(result.fileName);
    });
  }

  /** Resolves with whether the file is queued again. A cancelled file also reports `failed`. */
  private async retryFile(fileName: string): Promise<boolean> {
    const retryCount = this.retryCounts.get(fileName) ?? 0;
    const isCancelled = (await this.listFileNames(fileName)).length === 0;
    if (isCancelled || retryCount === MAX_RETRY_COUNT) return false;

    this.retryCounts.set(fileName, retryCount + 1);
    const [deviceId = ''] = fileName.split('.');
    try {
      await this.watchSession.transferFile(deviceId, getFilePath(fileName));
      return true;
    } catch {
      return false;
    }
  }

  private async listFileNames(namePrefix: string): Promise<string[]> {
    const fileNames = await this.fileStore.listDirectory(OUTBOX_DIRECTORY);
    return fileNames.filter((fileName) => fileName.startsWith(namePrefix));
  }

  private async deleteFile(fileName: string): Promise<void> {
    this.retryCounts.delete(fileName);
    await this.fileStore.deletePath(getFilePath(fileName));
  }
}
