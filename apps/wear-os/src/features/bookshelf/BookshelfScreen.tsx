import { formatPercent } from '@reader/common/src/page/ProgressBar';
import type { IncomingTransfer, WatchBook } from '@reader/protocol';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks, useIncomingTransfer, useRuntime } from '../../runtime/RuntimeContext';
import type { ListItem } from '../../ui/listLayout';
import { ListScreen } from '../../ui/ListScreen';
import { IconRow, ProgressRow } from '../../ui/rows';
import { colors } from '../../ui/theme';
import { PhoneRow } from '../phone/PhoneRow';
import { getBookFraction } from '../reading/progress';
import { BOOK_CARD_HEIGHT, BookCard } from './BookCard';
import { EmptyBookshelf } from './EmptyBookshelf';
import { sortBooks } from './sortBooks';

export function BookshelfScreen(): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator, connection } = useRuntime();
  const books = sortBooks(useBooks());
  const transfer = useIncomingTransfer();
  if (books.length === 0 && !transfer) return <EmptyBookshelf />;

  function createArrivingItem({ title, fraction }: IncomingTransfer): ListItem {
    return {
      key: 'arriving',
      renderContent: () => (
        <ProgressRow
          title={title}
          fraction={fraction}
          caption={t('bookshelf.arriving')}
          backgroundColor={colors.accentContainer}
          onPress={() => navigator.pushRoute({ name: 'receiving' })}
        />
      ),
    };
  }

  function createBookItem(book: WatchBook, index: number): ListItem {
    const key = `book-${book.id}`;
    const handlers = {
      onPress: () => navigator.openBook(book.id),
      onLongPress: () => navigator.pushRoute({ name: 'deleteBook', bookId: book.id }),
    };
    if (index === 0) {
      const renderContent = (): ReactElement => <BookCard book={book} {...handlers} />;
      return { key, height: BOOK_CARD_HEIGHT, renderContent };
    }
    const fraction = getBookFraction(book);
    const caption = book.positionUpdatedAt === 0 ? t('bookshelf.unread') : formatPercent(fraction);
    return {
      key,
      renderContent: () => (
        <ProgressRow title={book.title} fraction={fraction} caption={caption} {...handlers} />
      ),
    };
  }

  const items = books.filter((book) => book.id !== transfer?.bookId).map(createBookItem);
  if (transfer) items.splice(1, 0, createArrivingItem(transfer));
  if (connection) {
    items.push({ key: 'phone', renderContent: () => <PhoneRow connection={connection} /> });
  }
  if (books.length > 0) {
    items.push({
      key: 'delete',
      renderContent: () => (
        <IconRow
          icon={Trash}
          iconColor={colors.secondaryText}
          label={t('bookshelf.deleteBooks')}
          onPress={() => navigator.pushRoute({ name: 'deleteBooks' })}
        />
      ),
    });
  }
  const hasCard = items[0]?.key !== 'arriving';
  return <ListScreen title={hasCard ? undefined : t('bookshelf.title')} items={items} />;
}
