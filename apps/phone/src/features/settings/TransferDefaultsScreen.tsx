import { type WatchFamily, watchFamilySchema } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleton } from '../../storage/databaseHooks';
import { AppText } from '../../ui/AppText';
import { Group } from '../../ui/Group';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useRuntime } from '../shell/RuntimeContext';
import { ChaptersPerSendRow, ChunkSizeRow } from '../watches/transferSettingRows';

export function TransferDefaultsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'watches']);
  const { database, transports } = useRuntime();
  const { settings } = database;
  const { defaultChunkSizeBytes, defaultChaptersPerSend } = useSingleton(settings);
  const families = watchFamilySchema.options.filter((family) => transports[family] !== null);

  function updateChunkSize(family: WatchFamily, chunkSizeBytes: number): void {
    settings.updateValue({
      defaultChunkSizeBytes: { ...defaultChunkSizeBytes, [family]: chunkSizeBytes },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('defaults.title')} />
      <ScreenContent>
        <AppText color="secondaryText">{t('defaults.intro')}</AppText>
        <Group title={t('watches:chunkSize')} footer={t('defaults.chunkSizeFooter')}>
          {families.map((family) => (
            <ChunkSizeRow
              key={family}
              label={t(`common:families.${family}`)}
              family={family}
              value={defaultChunkSizeBytes[family]}
              onChange={(chunkSizeBytes) => updateChunkSize(family, chunkSizeBytes)}
            />
          ))}
        </Group>
        <Group footer={t('defaults.chaptersFooter')}>
          <ChaptersPerSendRow
            value={defaultChaptersPerSend}
            onChange={(value) => settings.updateValue({ defaultChaptersPerSend: value })}
          />
        </Group>
      </ScreenContent>
    </Screen>
  );
}
