import { getEncodingName } from '@reader/book';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../../i18n/formatQuantities';
import { useServices } from '../../../services/ServicesContext';
import { Group } from '../../../ui/Group';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useLibrary } from '../LibraryContext';
import { type BookProps, withRouteBook } from '../withRouteBook';

function BookOptions({ book }: BookProps): ReactNode {
  const { t } = useTranslation(['library', 'bookDetail', 'bookImport', 'common']);
  const { dialogs } = useServices();
  const { bookDeletion } = useLibrary();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('deletion.question', { title: book.title }),
      message: t('deletion.explanation'),
      confirmLabel: t('deletion.action'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    bookDeletion.scheduleDeletion(book);
    router.dismissTo('/');
  }

  return (
    <Sheet title={book.title} subtitle={book.author ?? undefined}>
      <Group footer={`${book.sourceFileName} · ${formatBytes(book.sourceSizeBytes)}`}>
        <ListRow
          title={t('bookDetail:renameBook')}
          leading={<Icon icon={Pencil} size={20} />}
          onPress={() => router.replace(`/books/${book.id}/rename`)}
        />
        {book.format !== 'epub' && (
          <ListRow
            title={t('bookImport:encoding.title')}
            value={getEncodingName(book.encoding)}
            leading={<Icon icon={Languages} size={20} />}
            onPress={() => router.replace(`/books/${book.id}/encoding`)}
          />
        )}
        <ListRow
          title={t('deletion.deleteBook')}
          titleColor="destructive"
          leading={<Icon icon={Trash} size={20} color="destructive" />}
          trailing={null}
          onPress={() => void confirmDeletion()}
        />
      </Group>
    </Sheet>
  );
}

export const BookOptionsSheet = withRouteBook(BookOptions);
