import { createId } from '@reader/platform';
import { findOverlappingRanges } from '@reader/protocol';
import type { Database } from '../../../storage/Database';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';
import { changeTransferState } from './changeTransferState';
import { estimateSelection } from './estimateSelection';
import { selectChapters, type Selection, selectRequestedChapters } from './selection';
import type { TransferContext } from './TransferContext';
import type { SendResult, TransferRequest } from './TransferQueue';

type SendFields = Pick<
  Transfer,
  'contentHash' | 'revision' | 'selectedRanges' | 'chapterCount' | 'startedAt'
>;

export function isPaywallRequired(database: Database): boolean {
  const { tier, syncsUsed } = database.entitlement.getValue();
  return tier === 'free' && (syncsUsed > 0 || database.transfers.getRows().some(isUnfinished));
}

export async function enqueueTransfer(
  context: TransferContext,
  request: TransferRequest,
): Promise<SendResult> {
  const { database, cryptoProvider } = context;
  const { watchId, bookId } = request;
  if (isPaywallRequired(database)) return { status: 'paywall' };

  const selection = await selectRequestedChapters(context, request);
  if (selection.chapters.length === 0) {
    throw new RangeError(`chapterIds must name at least one chapter of bookId "${bookId}"`);
  }
  const { payloadBytes, fittingChapterCount } = await estimateSelection(context, selection);
  if (fittingChapterCount < selection.chapters.length) {
    return { status: 'storageFull', fittingChapterCount };
  }

  const transferId = createId(cryptoProvider);
  database.transfers.setRow({
    ...(await startRevision(context, selection)),
    id: transferId,
    watchId,
    bookId,
    state: 'queued',
    bytesTotal: payloadBytes,
    bytesAcked: 0,
    ackedChapterCount: 0,
    error: null,
    finishedAt: null,
  });
  database.settings.updateValue({ lastUsedWatchId: watchId });
  return { status: 'queued', transferId };
}

/** Sends the same text with the book's current chapters, so that a retry undoes no later edit. */
export async function retryTransfer(
  context: TransferContext,
  transferId: string,
): Promise<SendResult> {
  const { database } = context;
  const transfer = database.transfers.getRow(transferId);
  if (transfer.state === 'failed' || transfer.state === 'cancelled') {
    if (isPaywallRequired(database)) return { status: 'paywall' };
    const selection = await selectChapters(
      context,
      transfer,
      (chapter) => findOverlappingRanges(transfer.selectedRanges, chapter).length > 0,
    );
    database.transfers.updateRow(transferId, await startRevision(context, selection));
    changeTransferState(database, transferId, 'queued');
  }
  return { status: 'queued', transferId };
}

/** Stores the chapter list, so that an edit does not affect the transfer. */
async function startRevision(
  { database, snapshots }: TransferContext,
  { bookId, contentHash, selectedRanges, bookChapters, chapters }: Selection,
): Promise<SendFields> {
  await snapshots.saveSnapshot(contentHash, bookChapters);
  const revision = database.books.getRow(bookId).revision + 1;
  database.books.updateRow(bookId, { revision });
  const startedAt = new Date().toISOString();
  return { contentHash, revision, selectedRanges, chapterCount: chapters.length, startedAt };
}
