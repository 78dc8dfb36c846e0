import { isUnfinished } from '../../../storage/rows/transfer';
import { getTransport } from '../../../transports/WatchTransport';
import { changeTransferState } from './changeTransferState';
import type { TransferContext } from './TransferContext';

/** Does nothing when the transfer has finished. */
export async function cancelTransfer(
  { database, transports }: TransferContext,
  transferId: string,
): Promise<void> {
  const transfer = database.transfers.findRow(transferId);
  if (!transfer || !isUnfinished(transfer)) return;
  changeTransferState(database, transferId, 'cancelled');
  const watch = database.watches.findRow(transfer.watchId);
  if (watch)
    await getTransport(transports, watch.family).cancelDelivery(watch.deviceId, transferId);
}
