import type { TransferErrorCode, WatchFamily } from '@reader/protocol';
import type { i18n } from 'i18next';
import { formatBytes, formatDuration } from '../../../i18n/formatQuantities';
import type { Transfer } from '../../../storage/rows/transfer';
import type { TransferFigures } from './TransferDetails';

type Translator = Pick<i18n, 't'>;

export interface DescribedTransfer {
  transfer: Pick<Transfer, 'state' | 'error' | 'chapterCount'>;
  watch: { family: WatchFamily };
  figures: TransferFigures;
  isBehindOtherTransfer: boolean;
}

export interface TransferDescription {
  title: string;
  message: string;
}

/** Says what is happening and what the user can do about it. */
export function describeTransfer(
  details: DescribedTransfer,
  { t }: Translator,
): TransferDescription {
  const { state, error, chapterCount } = details.transfer;
  switch (state) {
    case 'queued':
      return describeWait(details, { t });
    case 'sending':
      return describeSending(details, { t });
    case 'failed':
      return describeFailure(error ?? 'connectionLost', details.watch.family, { t });
    case 'saved':
      return {
        title: t('common:notice.saved'),
        message: t('transfer:saved', { count: chapterCount }),
      };
    case 'awaitingConfirm':
    case 'cancelled':
      return { title: t(`common:notice.${state}`), message: t(`transfer:${state}`) };
  }
}

/** Returns the byte counts and link of a running transfer, or the resume point of a stopped one. */
export function describeProgress(
  { transfer, figures }: DescribedTransfer,
  { t }: Translator,
): string | null {
  const { state, chapterCount } = transfer;
  const { ackedChapterCount, bytesSent, bytesAcked, bytesTotal, link } = figures;
  if (state === 'sending' || state === 'awaitingConfirm') {
    const [sent, acked, total] = [bytesSent, bytesAcked, bytesTotal].map(formatBytes);
    const byteCounts = t('transfer:bytes', { sent, acked, total });
    return link ? `${byteCounts} · ${t(`watches:links.${link}`)}` : byteCounts;
  }
  const isPartial = ackedChapterCount > 0 && ackedChapterCount < chapterCount;
  return isPartial ? t('transfer:resumePoint', { ackedChapterCount, chapterCount }) : null;
}

function describeWait(
  { watch, figures, isBehindOtherTransfer }: DescribedTransfer,
  { t }: Translator,
): TransferDescription {
  if (figures.isWaitingForReader) {
    return { title: t('common:notice.openReader'), message: t('transfer:queued.openReader') };
  }
  const reason = isBehindOtherTransfer ? 'otherTransfer' : watch.family;
  return { title: t('common:notice.queued'), message: t(`transfer:queued.${reason}`) };
}

function describeSending(
  { transfer, watch, figures }: DescribedTransfer,
  { t }: Translator,
): TransferDescription {
  const { chapterCount } = transfer;
  const chapterNumber = Math.min(figures.ackedChapterCount + 1, chapterCount);
  const title = t('common:notice.sending', { chapterNumber, chapterCount });
  const hint = t(watch.family === 'phoneMaker' ? 'transfer:canLeave' : 'transfer:keepReaderOpen');
  if (figures.secondsLeft === null) return { title, message: hint };
  const duration = formatDuration(figures.secondsLeft, { t });
  return { title, message: t('transfer:timeLeft', { duration, hint }) };
}

function describeFailure(
  code: TransferErrorCode,
  family: WatchFamily,
  { t }: Translator,
): TransferDescription {
  const textKey = code === 'noReply' && family === 'fitness' ? 'garminNoReply' : code;
  return {
    title: t(`transfer:errors.${textKey}.title`),
    message: t(`transfer:errors.${textKey}.message`),
  };
}
