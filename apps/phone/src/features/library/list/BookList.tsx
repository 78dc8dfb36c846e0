import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSingleton } from '../../../storage/databaseHooks';
import type { Book } from '../../../storage/rows/book';
import { NoSearchResults } from '../../../ui/NoSearchResults';
import { useRuntime } from '../../shell/RuntimeContext';
import { EMPTY_WATCH_SUMMARY } from '../badges/summarizeWatches';
import { useWatchSummaries } from '../badges/useWatchSummaries';
import { CurrentReading } from '../reading/CurrentReading';
import { searchBooks, sortBooks } from './arrangeBooks';
import { BookRow } from './BookRow';
import { SortBar } from './SortBar';

/** Lets the last row scroll clear of the undo bar. */
const BOTTOM_PADDING = 88;

export function BookList({ books, query }: { books: readonly Book[]; query: string }): ReactNode {
  const { t, i18n } = useTranslation('library');
  const { librarySort } = useSingleton(useRuntime().database.settings);
  const watchSummaries = useWatchSummaries();
  const sortedBooks = useMemo(
    () => sortBooks(books, librarySort, i18n.language),
    [books, librarySort, i18n.language],
  );
  const matchingBooks = useMemo(() => searchBooks(sortedBooks, query), [sortedBooks, query]);

  const header = (
    <>
      <CurrentReading books={books} />
      {books.length > 1 && <SortBar bookCount={books.length} sort={librarySort} />}
    </>
  );
  return (
    <FlashList
      // A search starts at the top, wherever the full list was scrolled to.
      key={query === '' ? 'library' : 'search'}
      data={matchingBooks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <BookRow book={item} watchSummary={watchSummaries.get(item.id) ?? EMPTY_WATCH_SUMMARY} />
      )}
      ListHeaderComponent={query === '' ? header : null}
      ListEmptyComponent={
        <NoSearchResults title={t('noResults.title')} message={t('noResults.message', { query })} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
});
