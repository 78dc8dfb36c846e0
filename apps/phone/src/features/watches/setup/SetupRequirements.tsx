import type { WatchFamily } from '@reader/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { Group } from '../../../ui/Group';
import { IconCircle } from '../../../ui/IconCircle';
import { ListRow } from '../../../ui/ListRow';
import { type PermissionKey, SETUP_GUIDES } from './setupGuides';

const PERMISSION_ICONS: Record<PermissionKey, LucideIcon> = {
  bluetooth: Bluetooth,
  localNetwork: Wifi,
  location: MapPin,
  notifications: Bell,
  liveActivities: Bell,
};

/** The permissions that a family needs, each with its reason, and its supported models. */
export function SetupRequirements({ family }: { family: WatchFamily }): ReactNode {
  const { t } = useTranslation('setup');
  const phonePlatform = useServices().watchSession ? 'ios' : 'android';
  const { permissionKeys, modelKeys } = SETUP_GUIDES[family];
  return (
    <>
      <Group title={t('permissionsTitle')}>
        {permissionKeys[phonePlatform].map((key) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={PERMISSION_ICONS[key]} size={40} />}
            title={t(`permissions.${key}.title`)}
            subtitle={t(`permissions.${key}.text`)}
          />
        ))}
      </Group>
      <Group title={t('modelsTitle')} footer={t(`modelsFooter.${family}`)}>
        {modelKeys.map((key) => (
          <ListRow key={key} title={t(`models.${key}.title`)} subtitle={t(`models.${key}.text`)} />
        ))}
      </Group>
    </>
  );
}
