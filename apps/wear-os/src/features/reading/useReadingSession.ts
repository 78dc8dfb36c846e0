import type { PageLayout } from '@reader/pagination';
import type { WatchBook } from '@reader/protocol';
import { useEffect, useMemo } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { containsOffset } from './progress';
import { ReadingSession } from './ReadingSession';

/** Opens `book` at its stored position. */
export function useReadingSession(
  book: WatchBook,
  layout: PageLayout,
  neighborCount: number,
): ReadingSession {
  const { library } = useRuntime().receiver;
  const bookId = book.id;
  const session = useMemo(
    () => new ReadingSession({ library, bookId, layout, neighborCount }),
    [library, bookId, layout, neighborCount],
  );

  // A missing chapter opens as soon as it arrives.
  const isStored = book.storedRanges.some((range) => containsOffset(range, book.readingOffset));
  useEffect(() => void session.loadPosition(), [session, isStored]);

  return session;
}
