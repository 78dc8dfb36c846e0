import type { Chapter } from '@reader/book';
import { type ComponentType, useCallback } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { type AsyncValue, useAsyncValue } from '../../ui/useAsyncValue';
import type { Book } from '../../storage/rows/book';
import { BookReadState } from '../library/BookReadState';
import { BookOptionsButton } from '../library/options/BookOptionsButton';
import { type BookProps, withRouteBook } from '../library/withRouteBook';
import { useRuntime } from '../shell/RuntimeContext';

export interface ChaptersProps extends BookProps {
  chapters: readonly Chapter[];
}

/** Loads the list again whenever the book's row changes, as it does after chapter edits. */
export function useChapters(book: Book): AsyncValue<Chapter[]> {
  const { bookRepository } = useRuntime();
  return useAsyncValue(
    useCallback(() => bookRepository.loadChapters(book.id), [bookRepository, book]),
  );
}

/** Like `withRouteBook`, for a screen that also needs the book's chapters. */
export function withRouteChapters(Content: ComponentType<ChaptersProps>): ComponentType {
  return withRouteBook(function ChaptersRoute({ book }) {
    const chapters = useChapters(book);
    if (chapters.value) return <Content book={book} chapters={chapters.value} />;
    return (
      <Screen>
        <ScreenHeader>{chapters.hasFailed && <BookOptionsButton bookId={book.id} />}</ScreenHeader>
        <BookReadState {...chapters} />
      </Screen>
    );
  });
}
