import type { Unsubscribe } from '@reader/platform';
import { createSerialRunner } from '@reader/protocol';
import { isEqual, throttle } from 'es-toolkit';
import type { i18n } from 'i18next';
import type { TransferNotice, TransferNotifier } from '../../../services/TransferNotifier';
import type { Database } from '../../../storage/Database';
import { isUnfinished } from '../../../storage/rows/transfer';
import type { TransferQueue } from '../queue/TransferQueue';
import { createTransferNotice } from './createTransferNotice';

const PROGRESS_INTERVAL_MS = 1_000;

interface NoticeDependencies {
  database: Database;
  transferQueue: Pick<TransferQueue, 'progress' | 'cancelTransfer'>;
  transferNotifier: TransferNotifier;
  i18nInstance: i18n;
}

/** Mirrors transfers outside the app: state changes at once, and progress once per second. */
export function startTransferNotices({
  database,
  transferQueue,
  transferNotifier,
  i18nInstance,
}: NoticeDependencies): Unsubscribe {
  const shownNotices = new Map<string, TransferNotice>();
  const runInOrder = createSerialRunner();

  /** Calls run in order, so that an update cannot follow the end. A failure affects no transfer. */
  function enqueueCall(callNotifier: () => Promise<void>): void {
    runInOrder(callNotifier).catch(console.warn);
  }

  function updateNotice(transferId: string): void {
    const progress = transferQueue.progress.getState()[transferId];
    const notice = createTransferNotice(database, transferId, progress, i18nInstance);
    const shownNotice = shownNotices.get(transferId);
    if (notice && isUnfinished(database.transfers.getRow(transferId))) {
      if (isEqual(notice, shownNotice)) return;
      shownNotices.set(transferId, notice);
      enqueueCall(() => transferNotifier.showNotice(notice));
    } else if (shownNotice) {
      const finalNotice: TransferNotice = notice ?? { ...shownNotice, state: 'cancelled' };
      if (finalNotice.state === shownNotice.state) return;
      // A failure stays on the lock screen, and a late `saved` must remove it.
      if (finalNotice.state === 'failed') shownNotices.set(transferId, finalNotice);
      else shownNotices.delete(transferId);
      enqueueCall(() => transferNotifier.endNotice(finalNotice));
    }
  }

  const updateShownNotices = throttle(() => {
    for (const transferId of shownNotices.keys()) updateNotice(transferId);
  }, PROGRESS_INTERVAL_MS);

  enqueueCall(() => transferNotifier.endOrphanedNotices());
  for (const { id } of database.transfers.getRows().filter(isUnfinished)) updateNotice(id);

  const stopFunctions = [
    database.transfers.addRowListener(updateNotice),
    transferQueue.progress.subscribe(updateShownNotices),
    transferNotifier.addCancelListener((transferId) => {
      transferQueue.cancelTransfer(transferId).catch(console.warn);
    }),
    updateShownNotices.cancel,
  ];
  return () => {
    for (const stopFunction of stopFunctions) stopFunction();
  };
}
