import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '../../../storage/databaseHooks';
import { RenameSheet } from '../../../ui/RenameSheet';
import { useRuntime } from '../../shell/RuntimeContext';

const MAX_NAME_LENGTH = 40;

export function RenameWatchSheet(): ReactNode {
  const { t } = useTranslation('watches');
  const { database, watchRegistry } = useRuntime();
  const { watchId } = useLocalSearchParams<{ watchId: string }>();
  const watch = useRow(database.watches, watchId);
  if (!watch) return <Redirect href="/watches" />;
  return (
    <RenameSheet
      title={t('rename.title')}
      label={t('rename.label')}
      initialName={watch.name}
      maxLength={MAX_NAME_LENGTH}
      onRename={(name) => watchRegistry.renameWatch(watchId, name)}
    />
  );
}
