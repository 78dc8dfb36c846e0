import type { SavedMessage } from '@reader/protocol';
import { changeTransferState } from './changeTransferState';
import { findPendingRanges } from './selection';
import type { TransferContext } from './TransferContext';

/**
 * Records a `saved` whose hash matches a sent group, and completes the transfer when all its text
 * is confirmed. Resolves when the result is durable.
 */
export async function confirmGroup(
  context: TransferContext,
  watchId: string,
  message: SavedMessage,
): Promise<void> {
  const { database, sentGroups, snapshots, copyRecorder } = context;
  const group = await sentGroups.findGroup(message.transferId, message.hash);
  const transfer = database.transfers.findRow(message.transferId);
  if (!group || transfer?.watchId !== watchId || transfer.bookId !== message.bookId) return;

  await copyRecorder.recordSavedGroup(watchId, message, group);
  const selection = {
    ...transfer,
    bookChapters: await snapshots.loadSnapshot(transfer.contentHash),
  };
  const pendingRanges = await findPendingRanges(context, selection, group.textVersion.layoutKey);
  if (pendingRanges.length === 0) changeTransferState(database, transfer.id, 'saved');
  await database.flushChanges();
}
