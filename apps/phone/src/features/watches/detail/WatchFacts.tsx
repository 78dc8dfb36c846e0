import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRecentDate } from '../../../i18n/formatDates';
import { formatBytes } from '../../../i18n/formatQuantities';
import type { Watch } from '../../../storage/rows/watch';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';

export function WatchFacts({ watch }: { watch: Watch }): ReactNode {
  const { t, i18n } = useTranslation(['watches', 'common']);
  const { family, transport, lastSyncAt, info } = watch;
  return (
    <Group>
      <ListRow
        title={t('detail.freeSpace')}
        value={info ? formatBytes(info.freeBytes) : t('detail.unknownFreeSpace')}
      />
      <ListRow
        title={t('detail.lastSync')}
        value={lastSyncAt ? formatRecentDate(lastSyncAt, i18n) : t('neverSynced')}
      />
      <ListRow title={t('detail.family')} value={t(`common:families.${family}`)} />
      <ListRow title={t('detail.link')} value={t(`links.${transport}`)} />
    </Group>
  );
}
