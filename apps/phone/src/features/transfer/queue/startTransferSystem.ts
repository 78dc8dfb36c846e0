import { createSerialRunner } from '@reader/protocol';
import { isUnfinished } from '../../../storage/rows/transfer';
import { startWatchRegistry } from '../../watches/registry/startWatchRegistry';
import type { WatchRegistry } from '../../watches/registry/WatchRegistry';
import type { WatchCopies } from '../copies/WatchCopies';
import { cancelTransfer } from './cancelTransfer';
import { changeTransferState } from './changeTransferState';
import { createTransportListener } from './createTransportListener';
import { deleteUnusedRecords } from './deleteUnusedRecords';
import { estimateSelection } from './estimateSelection';
import { loadSelection, selectRequestedChapters } from './selection';
import { enqueueTransfer, isPaywallRequired, retryTransfer } from './submitTransfer';
import { createTransferContext, type TransferDependencies } from './TransferContext';
import type { SendResult, TransferQueue } from './TransferQueue';
import { TransferScheduler } from './TransferScheduler';

export interface TransferSystem {
  transferQueue: TransferQueue;
  watchCopies: WatchCopies;
  watchRegistry: WatchRegistry;
  stopTransferSystem: () => void;
}

/** Starts the transports and continues the transfers that the previous process left unfinished. */
export async function startTransferSystem(
  dependencies: TransferDependencies,
): Promise<TransferSystem> {
  const { database, transports, lifecycle } = dependencies;
  const context = createTransferContext(dependencies);
  const scheduler = new TransferScheduler(context);
  // Commands do not interleave, so two Sends cannot both take the free sync, and the cleanup
  // cannot delete a chapter list whose transfer is about to be added.
  const runCommand = createSerialRunner();

  async function submitTransfer(command: () => Promise<SendResult>): Promise<SendResult> {
    const result = await runCommand(command);
    if (result.status === 'queued') void scheduler.resumeAllWatches();
    return result;
  }

  /** A failed cleanup is repeated after the next change. */
  async function cleanUpRecords(): Promise<void> {
    await context.copyRecorder.refreshCopies().catch(console.warn);
    await runCommand(() => deleteUnusedRecords(context)).catch(console.warn);
  }

  const transferQueue: TransferQueue = {
    progress: context.progress,
    isPaywallRequired: () => isPaywallRequired(database),
    estimateTransfer: async (request) =>
      estimateSelection(context, await selectRequestedChapters(context, request)),
    enqueueTransfer: (request) => submitTransfer(() => enqueueTransfer(context, request)),
    retryTransfer: (transferId) => submitTransfer(() => retryTransfer(context, transferId)),
    cancelTransfer: (transferId) => runCommand(() => cancelTransfer(context, transferId)),
    resumeTransfers: () => scheduler.resumeAllWatches(),
    async loadTransferChapters(transferId) {
      const { chapters } = await loadSelection(context, database.transfers.getRow(transferId));
      return chapters.map(({ id, title }) => ({ id, title }));
    },
  };

  for (const { id } of database.transfers.getRows().filter(isUnfinished)) {
    changeTransferState(database, id, 'queued');
  }
  const { watchRegistry, stopWatchRegistry } = startWatchRegistry({
    database,
    transports,
    cancelTransfer: (transferId) => transferQueue.cancelTransfer(transferId),
    onStatusChange: (watchId) => void scheduler.resumeWatch(watchId),
  });
  const handleChange = (): void => void cleanUpRecords();
  const stopFunctions = [
    () => scheduler.stopScheduler(),
    stopWatchRegistry,
    database.books.addRowListener(handleChange),
    database.watches.addRowListener(handleChange),
    database.settings.addChangeListener(handleChange),
    lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      void watchRegistry.refreshWatches();
      void scheduler.resumeAllWatches();
    }),
    ...transports.map((transport) =>
      transport.startTransport(createTransportListener(context, transport.family)),
    ),
  ];
  await cleanUpRecords();
  void scheduler.resumeAllWatches();

  return {
    transferQueue,
    watchCopies: context.copyComparator,
    watchRegistry,
    stopTransferSystem() {
      for (const stopFunction of stopFunctions) stopFunction();
    },
  };
}
