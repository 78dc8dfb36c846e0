import { createId, type CryptoProvider } from '@reader/platform';
import type { Delivery, TransferGroup } from '@reader/protocol';
import type { DeliveryProgress } from './DeliveryProgress';
import { encodeGroup, encodeTransferFile, listGroupRequests } from './jsonLines';
import { getFilePrefix, type Outbox } from './Outbox';

/** Each file costs a system round trip, and the watch holds a whole file in memory. */
const TARGET_FILE_LENGTH = 1_000_000;

interface FileDraft {
  fileName: string;
  encodedGroups: string[];
  length: number;
}

interface DeliveryFilesContext {
  deviceId: string;
  delivery: Delivery;
  progress: DeliveryProgress;
  outbox: Outbox;
  cryptoProvider: CryptoProvider;
}

/**
 * Packs the groups of one attempt into files. No file waits for the previous one, because the app
 * can be suspended while they move.
 */
export class DeliveryFiles {
  /** The files and requests whose failures concern this attempt. */
  readonly fileNames = new Set<string>();
  readonly requestIds = new Set<string>();
  private readonly adoptedFileNamesByHash = new Map<string, string>();
  private draft: FileDraft;

  constructor(private readonly context: DeliveryFilesContext) {
    this.draft = this.createDraft();
  }

  /** Takes over the files that an earlier attempt left in the system's queue. */
  async adoptQueuedFiles(): Promise<void> {
    const { deviceId, delivery, progress, outbox } = this.context;
    for (const { fileName, fraction } of await outbox.reconcileFiles()) {
      if (!fileName.startsWith(getFilePrefix(deviceId, delivery.transferId))) continue;
      this.fileNames.add(fileName);
      progress.setFraction(fileName, fraction);
      const content = await outbox.readFile(fileName);
      for (const { requestId, hash } of listGroupRequests(content ?? '')) {
        this.requestIds.add(requestId);
        this.adoptedFileNamesByHash.set(hash, fileName);
      }
    }
  }

  async addGroup(group: TransferGroup): Promise<void> {
    const { delivery, progress, cryptoProvider } = this.context;
    const adoptedFileName = this.adoptedFileNamesByHash.get(group.header.hash);
    progress.addGroup(adoptedFileName ?? this.draft.fileName, group);
    if (adoptedFileName) return;

    const requestId = createId(cryptoProvider);
    const encodedGroup = encodeGroup(group, requestId, delivery.getChunkSizeBytes());
    this.requestIds.add(requestId);
    this.draft.encodedGroups.push(encodedGroup);
    this.draft.length += encodedGroup.length;
    // The first file holds one group, so that the wearer can start to read early.
    if (group.index === 0 || this.draft.length >= TARGET_FILE_LENGTH) await this.enqueueDraft();
  }

  /** Enqueues the last file, and cancels the adopted files that hold none of the added groups. */
  async finishEnqueueing(): Promise<void> {
    if (this.draft.length > 0) await this.enqueueDraft();
    for (const fileName of this.fileNames) {
      if (this.context.progress.hasGroups(fileName)) continue;
      this.fileNames.delete(fileName);
      await this.context.outbox.cancelFiles(fileName);
    }
  }

  private createDraft(): FileDraft {
    const { deviceId, delivery, cryptoProvider } = this.context;
    const namePrefix = getFilePrefix(deviceId, delivery.transferId, createId(cryptoProvider));
    return { fileName: `${namePrefix}jsonl`, encodedGroups: [], length: 0 };
  }

  private async enqueueDraft(): Promise<void> {
    const { deviceId, outbox } = this.context;
    const { fileName, encodedGroups } = this.draft;
    this.draft = this.createDraft();
    this.fileNames.add(fileName);
    await outbox.enqueueFile(deviceId, fileName, encodeTransferFile(encodedGroups));
  }
}
