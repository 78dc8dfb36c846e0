import type { WatchLibrary } from '@reader/protocol';
import type { ReaderStore } from '../../storage/ReaderStore';
import type { BookPage } from './PageSource';
import type { ReadingPosition } from './ReadingSession';

export function isChapterEnd(page: BookPage): boolean {
  return page.endOffset >= page.part.chapter.endOffset;
}

/** Stores the reading offset, and marks the chapter as read up to it. */
export function savePosition(
  { library, store, bookId }: { library: WatchLibrary; store: ReaderStore; bookId: string },
  { offset, page }: ReadingPosition,
): Promise<void> {
  if (page) {
    const { chapter } = page.part;
    const endOffset = isChapterEnd(page) ? chapter.endOffset : offset;
    if (endOffset > chapter.startOffset) {
      store.addReadRange(bookId, { startOffset: chapter.startOffset, endOffset });
    }
  }
  return library.saveReadingOffset(bookId, offset);
}
