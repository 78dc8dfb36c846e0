import type { Unsubscribe } from '@reader/platform';
import { minBy, uniq } from 'es-toolkit';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';
import { runAttempt } from './runAttempt';
import type { TransferContext } from './TransferContext';

/** Runs one attempt at a time for each watch, and aborts it when its transfer finishes. */
export class TransferScheduler {
  private readonly workersByWatchId = new Map<string, Promise<void>>();
  private readonly controllersByTransferId = new Map<string, AbortController>();
  /** A watch can reconnect while an attempt is about to report it as unreachable. */
  private readonly readyWatchIds = new Set<string>();
  private readonly removeRowListener: Unsubscribe;
  private isStopped = false;

  constructor(private readonly context: TransferContext) {
    const { transfers } = context.database;
    this.removeRowListener = transfers.addRowListener((transferId) => {
      const transfer = transfers.findRow(transferId);
      if (!transfer || !isUnfinished(transfer))
        this.controllersByTransferId.get(transferId)?.abort();
    });
  }

  /** Resolves when the watch has no unfinished transfer or is unreachable. */
  resumeWatch(watchId: string): Promise<void> {
    this.readyWatchIds.add(watchId);
    const worker =
      this.workersByWatchId.get(watchId) ?? Promise.resolve().then(() => this.runWorker(watchId));
    this.workersByWatchId.set(watchId, worker);
    return worker;
  }

  async resumeAllWatches(): Promise<void> {
    const watchIds = uniq(this.getUnfinishedTransfers().map(({ watchId }) => watchId));
    await Promise.all(watchIds.map((watchId) => this.resumeWatch(watchId)));
  }

  /** Leaves the rows unchanged, so that the next launch continues the transfers. */
  stopScheduler(): void {
    this.isStopped = true;
    this.removeRowListener();
    for (const controller of this.controllersByTransferId.values()) controller.abort();
  }

  private async runWorker(watchId: string): Promise<void> {
    while (!this.isStopped && this.readyWatchIds.has(watchId)) {
      this.readyWatchIds.delete(watchId);
      const transfer = this.findOldestTransfer(watchId);
      if (!transfer) break;
      const controller = new AbortController();
      this.controllersByTransferId.set(transfer.id, controller);
      await runAttempt(this.context, transfer, controller.signal);
      this.controllersByTransferId.delete(transfer.id);
      const hasTransferFinished = controller.signal.aborted;
      if (hasTransferFinished) this.readyWatchIds.add(watchId);
    }
    this.workersByWatchId.delete(watchId);
  }

  private findOldestTransfer(watchId: string): Transfer | undefined {
    const transfers = this.getUnfinishedTransfers().filter((row) => row.watchId === watchId);
    return minBy(transfers, ({ startedAt }) => Date.parse(startedAt));
  }

  private getUnfinishedTransfers(): Transfer[] {
    return this.context.database.transfers.getRows().filter(isUnfinished);
  }
}
