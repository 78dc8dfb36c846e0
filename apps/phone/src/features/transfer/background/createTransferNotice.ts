import type { i18n } from 'i18next';
import type { TransferNotice } from '../../../services/TransferNotifier';
import type { Database } from '../../../storage/Database';
import type { TransferProgress } from '../queue/TransferQueue';

/** Returns null when the transfer, its book or its watch has been deleted. */
export function createTransferNotice(
  database: Database,
  transferId: string,
  progress: TransferProgress | undefined,
  i18nInstance: i18n,
): TransferNotice | null {
  const transfer = database.transfers.findRow(transferId);
  if (!transfer) return null;
  const book = database.books.findRow(transfer.bookId);
  const watch = database.watches.findRow(transfer.watchId);
  if (!book || !watch) return null;

  const t = i18nInstance.getFixedT(null, 'common');
  const { state, chapterCount, bytesAcked, bytesTotal } = transfer;
  const chapterNumber = Math.min((progress ?? transfer).ackedChapterCount + 1, chapterCount);
  const fraction = progress?.fraction ?? bytesAcked / Math.max(bytesTotal, 1);
  return {
    transferId,
    bookId: book.id,
    family: watch.family,
    state,
    fraction: state === 'saved' ? 1 : fraction,
    bookTitle: book.title,
    watchName: watch.name,
    statusText: progress?.isWaitingForReader
      ? t('notice.openReader')
      : t(`notice.${state}`, { chapterNumber, chapterCount }),
    staleText: t('notice.stale'),
    cancelLabel: t('cancel'),
    channelName: t('notice.channelName'),
  };
}
