import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRows } from '../../storage/databaseHooks';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchBar } from '../../ui/SearchBar';
import { TabHeader } from '../../ui/TabHeader';
import { startImport } from '../import/startImport';
import { useDocumentPicker } from '../import/useDocumentPicker';
import { useRuntime } from '../shell/RuntimeContext';
import { UndoDeletionBar } from './deletion/UndoDeletionBar';
import { EmptyLibrary } from './EmptyLibrary';
import { useLibrary } from './LibraryContext';
import { BookList } from './list/BookList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { importQueue, bookDeletion } = useLibrary();
  const { pendingBook } = useStore(bookDeletion.state);
  const storedBooks = useRows(useRuntime().database.books);
  const books = useMemo(
    () => storedBooks.filter(({ id }) => id !== pendingBook?.id),
    [storedBooks, pendingBook],
  );
  // Null while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const openPicker = useDocumentPicker((documents) => startImport(importQueue, documents));

  return (
    <Screen>
      {query === null ? (
        <TabHeader title={t('common:tabs.library')}>
          {books.length > 0 && (
            <IconButton
              icon={Search}
              tone="neutral"
              label={t('search')}
              onPress={() => setQuery('')}
            />
          )}
          <IconButton icon={Plus} tone="primary" label={t('importBooks')} onPress={openPicker} />
        </TabHeader>
      ) : (
        <SearchBar
          label={t('search')}
          query={query}
          onChangeQuery={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      <View style={styles.body}>
        {books.length === 0 ? (
          <EmptyLibrary onImport={openPicker} />
        ) : (
          <BookList books={books} query={query ?? ''} />
        )}
        {pendingBook && (
          <UndoDeletionBar title={pendingBook.title} onUndo={() => bookDeletion.cancelDeletion()} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
