import { getCoverColor } from '@reader/common/src/design/coverColors';
import { type ReactNode, useCallback } from 'react';
import type { Book } from '../../storage/rows/book';
import { CoverArt, type CoverArtProps } from '../../ui/cover/CoverArt';
import { getCoverPattern } from '../../ui/cover/coverPatterns';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useRuntime } from '../shell/RuntimeContext';

interface ImageCoverProps extends CoverArtProps {
  bookId: string;
  fileName: string;
}

function ImageCover({ bookId, fileName, ...artProps }: ImageCoverProps): ReactNode {
  const { bookRepository } = useRuntime();
  const { value: imageUri, isLoading } = useAsyncValue(
    useCallback(
      () => bookRepository.getCoverUri(bookId, fileName),
      [bookRepository, bookId, fileName],
    ),
  );
  // While a recycled row loads, `imageUri` is still the previous book's.
  return <CoverArt {...artProps} imageUri={isLoading ? undefined : imageUri} />;
}

export function BookCover({ book, width }: { book: Book; width: number }): ReactNode {
  const { id, title, coverFileName } = book;
  const artProps = { title, width, color: getCoverColor(id), pattern: getCoverPattern(id) };
  if (coverFileName === null) return <CoverArt {...artProps} />;
  return <ImageCover {...artProps} bookId={id} fileName={coverFileName} />;
}
