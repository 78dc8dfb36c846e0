import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { selectBookRecord } from '../../storage/ReaderStore';
import type { BookPage } from './PageSource';
import { getExcerpt } from './pageText';
import { containsOffset } from './progress';

const EXCERPT_LENGTH = 100;

export function usePageBookmark(
  bookId: string,
  page: BookPage,
): { isBookmarked: boolean; toggleBookmark: () => void } {
  const { services, store, showToast } = useRuntime();
  const bookmarks = useReaderState((state) => selectBookRecord(state, bookId).bookmarks);
  const bookmark = bookmarks.find(({ offset }) => containsOffset(page, offset));

  function toggleBookmark(): void {
    services.haptics.playEffect(bookmark ? 'selection' : 'success');
    showToast(bookmark ? 'bookmarkRemoved' : 'bookmarkAdded');
    if (bookmark) {
      store.removeBookmark(bookId, bookmark.offset);
    } else {
      store.addBookmark(bookId, {
        offset: page.startOffset,
        excerpt: getExcerpt(page, EXCERPT_LENGTH),
        createdAt: new Date().toISOString(),
      });
    }
    store.saveState().catch(() => showToast('saveFailed'));
  }

  return { isBookmarked: bookmark !== undefined, toggleBookmark };
}
