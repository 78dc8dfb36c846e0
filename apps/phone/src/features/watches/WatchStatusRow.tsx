import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceIllustration } from '../../ui/devices/DeviceIllustration';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import type { ColorName } from '../../ui/tokens';
import { isReadyToReceive, needsSetup, type WatchEntry } from './watchAvailability';

interface WatchStatusRowProps extends Pick<ListRowProps, 'trailing' | 'isSelected' | 'onPress'> {
  watch: WatchEntry;
}

function getStatusColor(watch: WatchEntry): ColorName {
  if (needsSetup(watch)) return 'warning';
  return isReadyToReceive(watch) ? 'accent' : 'secondaryText';
}

export function WatchStatusRow({ watch, ...rowProps }: WatchStatusRowProps): ReactNode {
  const { t } = useTranslation('watches');
  return (
    <ListRow
      {...rowProps}
      leading={<DeviceIllustration device={watch.family} height={46} />}
      title={watch.name}
      subtitle={t(`availability.${watch.availability}`)}
      subtitleColor={getStatusColor(watch)}
    />
  );
}
