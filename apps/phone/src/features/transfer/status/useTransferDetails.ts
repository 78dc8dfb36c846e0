import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';
import { useRow, useRows } from '../../../storage/databaseHooks';
import { isUnfinished } from '../../../storage/rows/transfer';
import { useRuntime } from '../../shell/RuntimeContext';
import { getTransferFigures, type TransferDetails } from './TransferDetails';

/** Follows the transfer of the current route. Returns null when it has been deleted. */
export function useTransferDetails(): TransferDetails | null {
  const { database, transferQueue } = useRuntime();
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const transfers = useRows(database.transfers);
  const transfer = transfers.find(({ id }) => id === transferId);
  const book = useRow(database.books, transfer?.bookId ?? '');
  const watch = useRow(database.watches, transfer?.watchId ?? '');
  const progress = useStore(transferQueue.progress, (progressById) => progressById[transferId]);
  if (!transfer || !book || !watch) return null;

  const isBehindOtherTransfer = transfers.some(
    (other) =>
      other.watchId === watch.id && isUnfinished(other) && other.startedAt < transfer.startedAt,
  );
  return {
    transfer,
    book,
    watch,
    figures: getTransferFigures(transfer, progress),
    isBehindOtherTransfer,
  };
}
