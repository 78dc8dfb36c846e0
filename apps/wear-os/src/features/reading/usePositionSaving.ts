import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadingPosition, ReadingSession } from './ReadingSession';
import { isChapterEnd, savePosition } from './savePosition';

/** Continuous scroll moves about once a second, and each save writes two files. */
const SCROLL_SAVE_INTERVAL_MS = 15_000;

/** Saves each page at once. A scroll is saved periodically, at a chapter's end and on exit. */
export function usePositionSaving(
  bookId: string,
  session: ReadingSession,
  isScrolling: boolean,
): void {
  const { services, receiver, store, reportSaveError } = useRuntime();

  useEffect(() => {
    const { library } = receiver;
    const scheduleSave = throttle(
      (position: ReadingPosition) => {
        savePosition({ library, store, bookId }, position).catch(reportSaveError);
      },
      isScrolling ? SCROLL_SAVE_INTERVAL_MS : 0,
    );
    const removeLifecycleListener = services.lifecycle.subscribe(scheduleSave.flush);
    const removePositionListener = session.state.subscribe(({ position }) => {
      if (!position) return;
      library.setReadingOffset(bookId, position.offset);
      scheduleSave(position);
      if (position.page && isChapterEnd(position.page)) scheduleSave.flush();
    });

    return () => {
      removeLifecycleListener();
      removePositionListener();
      scheduleSave.flush();
      scheduleSave.cancel();
    };
  }, [services, receiver, store, reportSaveError, bookId, session, isScrolling]);
}
