import { router, useLocalSearchParams } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '../../storage/databaseHooks';
import type { Book } from '../../storage/rows/book';
import { MessageScreen } from '../../ui/MessageScreen';
import { useRuntime } from '../shell/RuntimeContext';

export interface BookProps {
  book: Book;
}

function DeletedBookScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  return (
    <MessageScreen
      icon={BookX}
      title={t('deletedBook.title')}
      message={t('deletedBook.message')}
      actionLabel={t('common:openLibrary')}
      onAction={() => router.dismissTo('/')}
    />
  );
}

/** Returns a route component that renders `Content` with the book of its `bookId` parameter. */
export function withRouteBook(Content: ComponentType<BookProps>): ComponentType {
  return function BookRoute() {
    const { bookId } = useLocalSearchParams<{ bookId: string }>();
    const book = useRow(useRuntime().database.books, bookId);
    return book ? <Content key={bookId} book={book} /> : <DeletedBookScreen />;
  };
}
