import {
  findOverlappingRanges,
  mergeRanges,
  subtractRanges,
  type TextRange,
  type WatchChapter,
} from '@reader/protocol';
import { uniq } from 'es-toolkit';
import type { Transfer } from '../../../storage/rows/transfer';
import type { TransferContext } from './TransferContext';
import type { TransferRequest } from './TransferQueue';

/** Some chapters of one version of a book, for one watch. */
export interface Selection extends Pick<
  Transfer,
  'watchId' | 'bookId' | 'contentHash' | 'selectedRanges'
> {
  bookChapters: readonly WatchChapter[];
  chapters: readonly WatchChapter[];
}

/** Selects from the book's current chapters. */
export async function selectChapters(
  { database, bookRepository }: TransferContext,
  { watchId, bookId }: Pick<Transfer, 'watchId' | 'bookId'>,
  isSelected: (chapter: WatchChapter) => boolean,
): Promise<Selection> {
  const { contentHash } = database.books.getRow(bookId);
  const bookChapters = (await bookRepository.loadChapters(bookId)).map(
    ({ id, title, startOffset, endOffset }, index) => ({
      id,
      title,
      index,
      startOffset,
      endOffset,
    }),
  );
  const chapters = bookChapters.filter(isSelected);
  const selectedRanges = mergeRanges(chapters);
  return { watchId, bookId, contentHash, selectedRanges, bookChapters, chapters };
}

export function selectRequestedChapters(
  context: TransferContext,
  request: TransferRequest,
): Promise<Selection> {
  const chapterIds = new Set(request.chapterIds);
  return selectChapters(context, request, ({ id }) => chapterIds.has(id));
}

/** Returns the chapters of `transfer` as they were at its latest Send or Retry. */
export async function loadSelection(
  { snapshots }: TransferContext,
  transfer: Transfer,
): Promise<Selection> {
  const bookChapters = await snapshots.loadSnapshot(transfer.contentHash);
  const chapters = findChaptersInRanges(bookChapters, transfer.selectedRanges);
  return { ...transfer, bookChapters, chapters };
}

/** Returns the selected text that the watch has not confirmed in its present form. */
export async function findPendingRanges(
  { copyRecorder, copyComparator }: TransferContext,
  { watchId, bookId, contentHash, bookChapters, selectedRanges }: Omit<Selection, 'chapters'>,
  layoutKey: string | null,
): Promise<TextRange[]> {
  const copy = await copyRecorder.loadCopy(watchId, bookId);
  const bookVersion = { contentHash, chapters: bookChapters, layoutKey };
  return subtractRanges(selectedRanges, await copyComparator.findCurrentRanges(copy, bookVersion));
}

export function findChaptersInRanges(
  chapters: readonly WatchChapter[],
  ranges: readonly TextRange[],
): WatchChapter[] {
  return uniq(ranges.flatMap((range) => findOverlappingRanges(chapters, range)));
}
