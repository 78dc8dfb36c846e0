import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { isReadyToReceive, needsSetup, type WatchEntry } from './watchAvailability';

export function AvailabilityBadge({ watch }: { watch: WatchEntry }): ReactNode {
  const { t } = useTranslation('watches');
  const label = t(`availability.${watch.availability}`);
  if (isReadyToReceive(watch)) return <Badge label={label} icon={Check} />;
  if (needsSetup(watch)) return <Badge label={label} icon={TriangleAlert} tone="warning" />;
  return <Badge label={label} tone="neutral" />;
}
