import type { WatchBook } from '@reader/protocol';
import { orderBy, partition } from 'es-toolkit';

/** The book that was read last comes first, then the new ones, then the others by recency. */
export function sortBooks<Book extends Pick<WatchBook, 'title' | 'positionUpdatedAt'>>(
  books: readonly Book[],
): Book[] {
  const recentBooks = orderBy(books, ['positionUpdatedAt', 'title'], ['desc', 'asc']);
  const [newBooks, openedBooks] = partition(recentBooks, (book) => book.positionUpdatedAt === 0);
  return [...openedBooks.slice(0, 1), ...newBooks, ...openedBooks.slice(1)];
}
