import { sortBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks, useRuntime } from '../../runtime/RuntimeContext';
import { ListScreen } from '../../ui/ListScreen';
import { IconRow } from '../../ui/rows';
import { colors } from '../../ui/theme';

export function DeleteBooksScreen(): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const items = sortBy(useBooks(), ['title']).map((book) => ({
    key: `book-${book.id}`,
    renderContent: () => (
      <IconRow
        icon={Trash}
        iconColor={colors.destructive}
        label={book.title}
        onPress={() => navigator.pushRoute({ name: 'deleteBook', bookId: book.id })}
      />
    ),
  }));
  return <ListScreen title={t('bookshelf.deleteBooks')} items={items} />;
}
