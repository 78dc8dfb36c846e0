import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '../../storage/databaseHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { BookCover } from '../library/BookCover';
import { useRuntime } from '../shell/RuntimeContext';
import { useOpenImportedBook } from './useOpenImportedBook';

export function DuplicateImport({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation('bookImport');
  const book = useRow(useRuntime().database.books, bookId);
  const openBook = useOpenImportedBook();
  if (!book) return null;
  return (
    <>
      <ScreenContent hasFooter>
        <EmptyState
          picture={<BookCover book={book} width={120} />}
          title={t('duplicate.title')}
          message={t('duplicate.message', { title: book.title })}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('duplicate.openBook')} onPress={() => openBook(bookId)} />
      </ScreenFooter>
    </>
  );
}
