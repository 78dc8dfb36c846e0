import { keyBy, sortBy } from 'es-toolkit';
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

interface WatchTables {
  watches: readonly Pick<Watch, 'id' | 'name'>[];
  copies: readonly WatchCopy[];
  transfers: readonly Transfer[];
}

export const EMPTY_WATCH_SUMMARY: WatchSummary = { copies: [], transfers: [] };

function getPairKey({ bookId, watchId }: WatchCopy | Transfer): string {
  return `${bookId}/${watchId}`;
}

/** Keyed by book id. Only the latest transfer to a watch counts; while it runs, it hides the copy. */
export function summarizeWatches({
  watches,
  copies,
  transfers,
}: WatchTables): Map<string, WatchSummary> {
  const latestTransfers = keyBy(sortBy(transfers, ['startedAt']), getPairKey);
  const summaries = new Map<string, WatchSummary>();

  function getSummary(bookId: string): WatchSummary {
    const summary = summaries.get(bookId) ?? { copies: [], transfers: [] };
    summaries.set(bookId, summary);
    return summary;
  }

  for (const { id: watchId, name: watchName } of watches) {
    for (const copy of copies.filter((row) => row.watchId === watchId)) {
      const { id, bookId, savedChapterCount, isOutdated } = copy;
      const transfer = latestTransfers[getPairKey(copy)];
      if (transfer && isUnfinished(transfer)) continue;
      getSummary(bookId).copies.push({ id, savedChapterCount, isOutdated, watchName });
    }
    const watchTransfers = Object.values(latestTransfers).filter((row) => row.watchId === watchId);
    for (const { id, bookId, state } of watchTransfers) {
      if (state === 'saved' || state === 'cancelled') continue;
      getSummary(bookId).transfers.push({ id, state, watchName });
    }
  }
  return summaries;
}
