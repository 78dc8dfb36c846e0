import { startActiveTimer, TransferError, type TransferErrorCode } from '@reader/protocol';
import type { Transfer } from '../../../storage/rows/transfer';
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
    } while (!signal.aborted && (await delivery.hasUnsentText()));
    if (signal.aborted) return;
    reporter.flushProgress();
    changeTransferState(database, transfer.id, 'awaitingConfirm');
    await waitForConfirmation(signal);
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

function waitForConfirmation(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startActiveTimer(CONFIRM_TIMEOUT_MS, () =>
      reject(new TransferError('noConfirmation')),
    );
    signal.addEventListener('abort', () => {
      cancelTimer();
      resolve();
    });
  });
}
