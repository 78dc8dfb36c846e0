import type { Transfer } from '../../../storage/rows/transfer';
import type { TransferQueue, TransferRequest } from '../queue/TransferQueue';

/** Returns the leading chapters that fit on a full watch, unless they have all arrived already. */
export async function findFittingRequest(
  transferQueue: TransferQueue,
  { id, watchId, bookId, error, ackedChapterCount }: Transfer,
): Promise<TransferRequest | null> {
  if (error !== 'storageFull') return null;
  const chapterIds = (await transferQueue.loadTransferChapters(id)).map((chapter) => chapter.id);
  const { fittingChapterCount } = await transferQueue.estimateTransfer({
    watchId,
    bookId,
    chapterIds,
  });
  if (fittingChapterCount <= ackedChapterCount || fittingChapterCount === chapterIds.length)
    return null;
  return { watchId, bookId, chapterIds: chapterIds.slice(0, fittingChapterCount) };
}
