import { type ReactNode, useCallback } from 'react';
import type { Book } from '../../storage/rows/book';
import { Cover } from '../../ui/cover/Cover';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useRuntime } from '../shell/RuntimeContext';

export function BookCover({ book, width }: { book: Book; width: number }): ReactNode {
  const { bookRepository } = useRuntime();
  const { id, title, coverFileName } = book;
  const { value: imageUri, isLoading } = useAsyncValue(
    useCallback(
      async () => (coverFileName ? bookRepository.getCoverUri(id, coverFileName) : undefined),
      [bookRepository, id, coverFileName],
    ),
  );
  return (
    <Cover bookId={id} title={title} width={width} imageUri={isLoading ? undefined : imageUri} />
  );
}
