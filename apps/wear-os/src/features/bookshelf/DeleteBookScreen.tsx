import type { WatchBook } from '@reader/protocol';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmScreen } from '../../ui/ConfirmScreen';

export function DeleteBookScreen({ book }: { book: WatchBook }): ReactElement {
  const { t } = useTranslation('wear');
  const { receiver, store, navigator } = useRuntime();

  async function deleteBook(): Promise<void> {
    await receiver.library.deleteBook(book.id);
    store.removeBook(book.id);
    navigator.resetStack();
  }

  return (
    <ConfirmScreen
      title={t('bookshelf.deleteTitle')}
      body={book.title}
      confirmLabel={t('bookshelf.delete')}
      confirmIcon={Trash}
      onConfirm={deleteBook}
    />
  );
}
