import { useCallback, useMemo } from 'react';
import { useRow, useRows, useSingleton } from '../../../storage/databaseHooks';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { findLatestCopy } from '../../library/reading/findLatestCopy';
import { useRuntime } from '../../shell/RuntimeContext';
import type { ChapterCopyStatus } from '../../transfer/copies/WatchCopies';
import type { SelectionCandidates } from '../selection/ChapterSelection';
import type { ChaptersProps } from '../withRouteChapters';

export interface WatchChapters {
  /** Keyed by chapter id. */
  statuses: ReadonlyMap<string, ChapterCopyStatus> | undefined;
  readingChapterIndex: number | undefined;
  candidates: SelectionCandidates;
}

/** Describes the chapters for the watch on which the book was last read or saved. */
export function useWatchChapters({ book, chapters }: ChaptersProps): WatchChapters {
  const { database, watchCopies } = useRuntime();
  const settings = useSingleton(database.settings);
  const copies = useRows(database.watchCopies).filter(({ bookId }) => bookId === book.id);
  // `useRow` keeps the row's identity while other books' copies change.
  const copy = useRow(database.watchCopies, findLatestCopy(copies)?.id ?? '');
  const watch = useRow(database.watches, copy?.watchId ?? settings.lastUsedWatchId ?? '');
  const nextCount = watch?.chaptersPerSend ?? settings.defaultChaptersPerSend;

  const { value: copyChapters } = useAsyncValue(
    useCallback(async () => {
      if (!copy) return undefined;
      return {
        statuses: await watchCopies.loadChapterStatuses(copy.watchId, book.id),
        nextChapterIds: await watchCopies.findNextChapterIds(copy.watchId, book.id, nextCount),
      };
    }, [watchCopies, copy, book, nextCount]),
  );

  // A whole book takes many minutes to reach a Garmin watch.
  const prefersNext = copy !== undefined || watch?.family === 'fitness';
  const candidates = useMemo((): SelectionCandidates => {
    const allChapterIds = chapters.map(({ id }) => id);
    const nextChapterIds = copyChapters?.nextChapterIds ?? allChapterIds.slice(0, nextCount);
    const isNextPartial = nextChapterIds.length > 0 && nextChapterIds.length < chapters.length;
    const defaultMode = prefersNext && isNextPartial ? 'next' : 'all';
    return { allChapterIds, nextChapterIds, defaultMode };
  }, [chapters, copyChapters, nextCount, prefersNext]);

  return {
    statuses: copyChapters?.statuses,
    readingChapterIndex: copy?.position?.chapterIndex,
    candidates,
  };
}
