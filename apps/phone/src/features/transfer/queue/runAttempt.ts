import { TransferError, type TransferErrorCode } from '@reader/protocol';
import type { Database } from '../../../storage/Database';
import type { Transfer } from '../../../storage/rows/transfer';
import { waitForEvent } from '../../../transports/waitForEvent';
import { getTransport } from '../../../transports/WatchTransport';
import { changeTransferState } from './changeTransferState';
import { ProgressReporter } from './progress/ProgressReporter';
import type { TransferContext } from './TransferContext';
import { TransferDelivery } from './TransferDelivery';

const CONFIRM_TIMEOUT_MS = 60_000;

/** The system can close the connections of an app that is in the background. */
const BACKGROUND_ERROR_CODES: readonly TransferErrorCode[] = ['connectionLost', 'noReply'];

/**
 * Delivers a transfer and waits for its confirmation. `signal` aborts when the transfer finishes,
 * which includes `saved`. Afterwards the transfer is finished or queued; it never rejects.
 */
export async function runAttempt(
  context: TransferContext,
  transfer: Transfer,
  signal: AbortSignal,
): Promise<void> {
  const { database, transports, lifecycle } = context;
  const reporter = new ProgressReporter(context, transfer);
  const delivery = new TransferDelivery(context, transfer, signal, reporter);
  let wasInBackground = !lifecycle.getState().isForeground;
  const unsubscribe = lifecycle.subscribe(({ isForeground }) => {
    wasInBackground ||= !isForeground;
  });

  try {
    const { family, deviceId } = database.watches.getRow(transfer.watchId);
    do {
      await getTransport(transports, family).deliverGroups(deviceId, delivery);
      reporter.flushProgress();
      await waitForConfirmation(database, delivery);
    } while (!signal.aborted);
  } catch (error) {
    if (signal.aborted) return;
    const code = error instanceof TransferError ? error.code : 'phoneStorage';
    if (code === 'unreachable' || (wasInBackground && BACKGROUND_ERROR_CODES.includes(code))) {
      changeTransferState(database, transfer.id, 'queued');
    } else {
      changeTransferState(database, transfer.id, 'failed', code);
    }
  } finally {
    unsubscribe();
    reporter.endProgress();
  }
}

/**
 * Resolves when the transfer finishes, or returns it to `queued` when the watch reports that it
 * lacks text that the plan omitted. An Apple Watch can report that as late as with its `saved`.
 */
async function waitForConfirmation(database: Database, delivery: TransferDelivery): Promise<void> {
  const { transferId, signal } = delivery;
  if (signal.aborted) return;
  changeTransferState(database, transferId, 'awaitingConfirm');
  const hasUnsentText = await waitForUnsentText(database, delivery);
  if (delivery.signal.aborted) return;
  if (!hasUnsentText) throw new TransferError('noConfirmation');
  changeTransferState(database, transferId, 'queued');
}

/** Resolves with null after `CONFIRM_TIMEOUT_MS`, or when `delivery.signal` aborts. */
function waitForUnsentText(database: Database, delivery: TransferDelivery): Promise<true | null> {
  return waitForEvent({ timeoutMs: CONFIRM_TIMEOUT_MS, signal: delivery.signal }, (finishWait) => {
    async function checkCopy(): Promise<void> {
      if (await delivery.hasUnsentText()) finishWait(true);
    }
    const startCheck = (): void => void checkCopy().catch(console.warn);
    startCheck();
    return [database.watchCopies.addRowListener(startCheck)];
  });
}
