import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Watch } from '../../storage/rows/watch';
import { Separator } from '../../ui/Separator';
import { useRuntime } from '../shell/RuntimeContext';
import type { TransferSettings } from './registry/WatchRegistry';
import { ChaptersPerSendRow, ChunkSizeRow } from './transferSettingRows';

/** The two rows that edit the transfer settings of one watch. Each change is saved at once. */
export const WatchTransferSettings = memo(function WatchTransferSettings({
  watch,
}: {
  watch: Watch;
}): ReactNode {
  const { t } = useTranslation('watches');
  const { watchRegistry } = useRuntime();

  function updateSettings(settings: Partial<TransferSettings>): void {
    watchRegistry.updateTransferSettings(watch.id, settings);
  }

  return (
    <>
      <ChunkSizeRow
        label={t('chunkSize')}
        family={watch.family}
        value={watch.chunkSizeBytes}
        onChange={(chunkSizeBytes) => updateSettings({ chunkSizeBytes })}
      />
      <Separator />
      <ChaptersPerSendRow
        value={watch.chaptersPerSend}
        onChange={(chaptersPerSend) => updateSettings({ chaptersPerSend })}
      />
    </>
  );
});
