import { type ReactNode, useCallback } from 'react';
import type { Book } from '../../storage/rows/book';
import { Cover, type CoverProps } from '../../ui/cover/Cover';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useRuntime } from '../shell/RuntimeContext';

function ImageCover({ fileName, ...coverProps }: CoverProps & { fileName: string }): ReactNode {
  const { bookRepository } = useRuntime();
  const { bookId } = coverProps;
  const { value: imageUri, isLoading } = useAsyncValue(
    useCallback(
      () => bookRepository.getCoverUri(bookId, fileName),
      [bookRepository, bookId, fileName],
    ),
  );
  // While a recycled row loads, `imageUri` is still the previous book's.
  return <Cover {...coverProps} imageUri={isLoading ? undefined : imageUri} />;
}

export function BookCover({ book, width }: { book: Book; width: number }): ReactNode {
  const coverProps = { bookId: book.id, title: book.title, width };
  if (book.coverFileName === null) return <Cover {...coverProps} />;
  return <ImageCover {...coverProps} fileName={book.coverFileName} />;
}
