import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleton } from '../../../storage/databaseHooks';
import { settingsSchema } from '../../../storage/rows/settings';
import { closeScreen } from '../../../ui/closeScreen';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useRuntime } from '../../shell/RuntimeContext';
import type { LibrarySort } from './arrangeBooks';

export function SortSheet(): ReactNode {
  const { t } = useTranslation('library');
  const { settings } = useRuntime().database;
  const { librarySort } = useSingleton(settings);

  function selectSort(sort: LibrarySort): void {
    settings.updateValue({ librarySort: sort });
    closeScreen();
  }

  return (
    <Sheet title={t('sort.title')}>
      <Group>
        {settingsSchema.shape.librarySort.options.map((sort) => (
          <ListRow
            key={sort}
            title={t(`sort.orders.${sort}`)}
            isSelected={sort === librarySort}
            onPress={() => selectSort(sort)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
