import type { ReactNode } from 'react';
import { useRow, useRows } from '../../../storage/databaseHooks';
import type { Book } from '../../../storage/rows/book';
import { useRuntime } from '../../shell/RuntimeContext';
import { findLatestCopy } from './findLatestCopy';
import { ReadingCard } from './ReadingCard';
import { SendNextButton } from './SendNextButton';

/** The card of the book among `books` that was last read on a watch, if there is one. */
export function CurrentReading({ books }: { books: readonly Book[] }): ReactNode {
  const { database } = useRuntime();
  const booksById = new Map(books.map((book) => [book.id, book]));
  const copies = useRows(database.watchCopies).filter(({ bookId }) => booksById.has(bookId));
  const copy = findLatestCopy(copies);
  const watch = useRow(database.watches, copy?.watchId ?? '');
  const book = booksById.get(copy?.bookId ?? '');
  if (!copy?.position || !watch || !book) return null;

  const isComplete = copy.savedChapterCount === book.chapterCount && !copy.isOutdated;
  return (
    <ReadingCard book={book} watchName={watch.name} position={copy.position}>
      {!isComplete && <SendNextButton bookId={book.id} watch={watch} />}
    </ReadingCard>
  );
}
