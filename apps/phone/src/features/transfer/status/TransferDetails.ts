import type { Book } from '../../../storage/rows/book';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';
import type { Watch } from '../../../storage/rows/watch';
import type { TransferProgress } from '../queue/TransferQueue';

export type TransferFigures = Omit<TransferProgress, 'groupIndex' | 'groupCount'>;

/** Everything that the Transfer screen shows. */
export interface TransferDetails {
  transfer: Transfer;
  book: Book;
  watch: Watch;
  figures: TransferFigures;
  /** An earlier transfer to the same watch is unfinished. */
  isBehindOtherTransfer: boolean;
}

/** Returns the live figures while an attempt runs, and those of the row otherwise. */
export function getTransferFigures(
  transfer: Pick<
    Transfer,
    'state' | 'chapterCount' | 'ackedChapterCount' | 'bytesTotal' | 'bytesAcked'
  >,
  progress: TransferProgress | undefined,
): TransferFigures {
  if (progress && isUnfinished(transfer)) return progress;
  const { state, chapterCount, ackedChapterCount, bytesTotal, bytesAcked } = transfer;
  const isSaved = state === 'saved';
  return {
    bytesTotal,
    bytesSent: bytesAcked,
    bytesAcked,
    fraction: isSaved ? 1 : bytesAcked / Math.max(bytesTotal, 1),
    ackedChapterCount: isSaved ? chapterCount : ackedChapterCount,
    chapterFraction: 0,
    secondsLeft: null,
    link: null,
    isWaitingForReader: false,
  };
}
