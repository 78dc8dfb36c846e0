import { groupBy, orderBy } from 'es-toolkit';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';
import type { Watch } from '../../../storage/rows/watch';
import type { WatchCopy } from '../../../storage/rows/watchCopy';

export interface CopySummary extends Pick<WatchCopy, 'id' | 'savedChapterCount' | 'isOutdated'> {
  watchName: string;
}

export interface TransferSummary {
  id: string;
  state: Exclude<Transfer['state'], 'saved' | 'cancelled'>;
  watchName: string;
}

/** What the watches hold of one book, and its transfers that are unfinished or have failed. */
export interface WatchSummary {
  copies: CopySummary[];
  transfers: TransferSummary[];
}

type TransferRow = Pick<Transfer, 'id' | 'watchId' | 'bookId' | 'state' | 'startedAt'>;
type CopyRow = Pick<WatchCopy, 'id' | 'watchId' | 'bookId' | 'savedChapterCount' | 'isOutdated'>;

interface WatchTables {
  watches: readonly Pick<Watch, 'id' | 'name'>[];
  copies: readonly CopyRow[];
  transfers: readonly TransferRow[];
}

export const EMPTY_WATCH_SUMMARY: WatchSummary = { copies: [], transfers: [] };

/** Returns one transfer for each book: its oldest unfinished one, or else its latest. */
function selectCurrentTransfers(transfers: readonly TransferRow[]): TransferRow[] {
  const latestFirst = orderBy(transfers, ['startedAt'], ['desc']);
  return Object.values(groupBy(latestFirst, ({ bookId }) => bookId)).flatMap(
    (bookTransfers) => bookTransfers.findLast(isUnfinished) ?? bookTransfers.slice(0, 1),
  );
}

/** Keyed by book id. An unfinished transfer hides the copy that it is changing. */
export function summarizeWatches(tables: WatchTables): Map<string, WatchSummary> {
  const summaries = new Map<string, WatchSummary>();

  function getSummary(bookId: string): WatchSummary {
    const summary = summaries.get(bookId) ?? { copies: [], transfers: [] };
    summaries.set(bookId, summary);
    return summary;
  }

  for (const { id: watchId, name: watchName } of tables.watches) {
    const copies = tables.copies.filter((row) => row.watchId === watchId);
    const transfers = selectCurrentTransfers(
      tables.transfers.filter((row) => row.watchId === watchId),
    );
    const changingBookIds = transfers.filter(isUnfinished).map(({ bookId }) => bookId);
    for (const { id, bookId, savedChapterCount, isOutdated } of copies) {
      if (changingBookIds.includes(bookId) || (savedChapterCount === 0 && !isOutdated)) continue;
      getSummary(bookId).copies.push({ id, savedChapterCount, isOutdated, watchName });
    }
    for (const { id, bookId, state } of transfers) {
      if (state === 'saved' || state === 'cancelled') continue;
      getSummary(bookId).transfers.push({ id, state, watchName });
    }
  }
  return summaries;
}
