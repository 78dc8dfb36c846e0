import { clamp } from 'es-toolkit';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';

export type ChapterStatus = 'received' | 'sending' | 'queued' | 'notSent';

export function getChapterStatus(
  index: number,
  ackedChapterCount: number,
  state: Transfer['state'],
): ChapterStatus {
  if (index < ackedChapterCount) return 'received';
  if (!isUnfinished({ state })) return 'notSent';
  return state === 'sending' && index === ackedChapterCount ? 'sending' : 'queued';
}

/** Returns the first of `rowCount` chapters to show, so that the current one is second. */
export function getWindowStartIndex(
  ackedChapterCount: number,
  chapterCount: number,
  rowCount: number,
): number {
  return clamp(ackedChapterCount - 1, 0, Math.max(chapterCount - rowCount, 0));
}
