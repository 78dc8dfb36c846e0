import { orderBy, partition } from 'es-toolkit';
import type { Book } from '../../../storage/rows/book';
import type { Settings } from '../../../storage/rows/settings';
import { createTextMatcher } from '../createTextMatcher';

export type LibrarySort = Settings['librarySort'];
type ListedBook = Pick<Book, 'title' | 'author' | 'importedAt'>;

/** Numbers in titles sort by value, and books without an author follow those with one. */
export function sortBooks<Item extends ListedBook>(
  books: readonly Item[],
  sort: LibrarySort,
  locale: string,
): Item[] {
  if (sort === 'recent') return orderBy(books, ['importedAt'], ['desc']);
  const collator = new Intl.Collator(locale, { numeric: true });
  const booksByTitle = [...books].sort((left, right) => collator.compare(left.title, right.title));
  if (sort === 'title') return booksByTitle;

  const [anonymousBooks, authoredBooks] = partition(booksByTitle, ({ author }) => author === null);
  authoredBooks.sort((left, right) => collator.compare(left.author ?? '', right.author ?? ''));
  return [...authoredBooks, ...anonymousBooks];
}

export function searchBooks<Item extends ListedBook>(
  books: readonly Item[],
  query: string,
): Item[] {
  const matchesQuery = createTextMatcher(query);
  return books.filter(({ title, author }) => matchesQuery(title) || matchesQuery(author ?? ''));
}
