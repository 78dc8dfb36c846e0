import { useMemo } from 'react';
import { useRows } from '../../../storage/databaseHooks';
import { useRuntime } from '../../shell/RuntimeContext';
import { summarizeWatches, type WatchSummary } from './summarizeWatches';

/** Keyed by book id. A book that is on no watch has no entry. */
export function useWatchSummaries(): Map<string, WatchSummary> {
  const { database } = useRuntime();
  const watches = useRows(database.watches);
  const copies = useRows(database.watchCopies);
  const transfers = useRows(database.transfers);
  return useMemo(
    () => summarizeWatches({ watches, copies, transfers }),
    [watches, copies, transfers],
  );
}
