import { orderBy } from 'es-toolkit';
import { isUnfinished } from '../../../storage/rows/transfer';
import { cancelTransfer } from './cancelTransfer';
import type { TransferContext } from './TransferContext';

const MAX_FINISHED_TRANSFER_COUNT = 20;

/** Deletes old transfers, those of a deleted book or watch, and then the files that no row needs. */
export async function deleteUnusedRecords(context: TransferContext): Promise<void> {
  const { database, sentGroups, snapshots } = context;
  const { books, watches, transfers, watchCopies } = database;

  for (const { id, bookId, watchId } of transfers.getRows()) {
    if (books.findRow(bookId) && watches.findRow(watchId)) continue;
    await cancelTransfer(context, id);
    transfers.deleteRow(id);
  }
  const finishedTransfers = transfers.getRows().filter((transfer) => !isUnfinished(transfer));
  const oldestFirst = orderBy(finishedTransfers, ['finishedAt'], ['asc']);
  for (const { id } of oldestFirst.slice(0, -MAX_FINISHED_TRANSFER_COUNT)) transfers.deleteRow(id);

  // A failed or cancelled transfer keeps its groups, because a late `saved` can complete it.
  const unsavedTransfers = transfers.getRows().filter(({ state }) => state !== 'saved');
  const confirmedRanges = watchCopies.getRows().flatMap((copy) => copy.confirmedRanges);
  const contentHashes = [...transfers.getRows(), ...confirmedRanges].map((row) => row.contentHash);
  await database.flushChanges();
  await sentGroups.deleteGroupsExcept(unsavedTransfers.map(({ id }) => id));
  await snapshots.deleteSnapshotsExcept(contentHashes);
}
