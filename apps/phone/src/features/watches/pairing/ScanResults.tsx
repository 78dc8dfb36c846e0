import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { Spinner } from '../../../ui/Spinner';
import { useIsOverdue } from '../../../ui/useIsOverdue';
import type { PairingCandidate } from '../../../transports/wear-os/WearOsTransport';

const HINT_DELAY_MS = 10_000;

interface ScanResultsProps {
  candidates: readonly PairingCandidate[];
  onSelect: (candidateId: string) => void;
}

export function ScanResults({ candidates, onSelect }: ScanResultsProps): ReactNode {
  const { t } = useTranslation('pairing');
  const isOverdue = useIsOverdue(candidates.length === 0, HINT_DELAY_MS);
  if (candidates.length === 0) {
    return (
      <>
        <Spinner />
        {isOverdue && <Banner tone="neutral" icon={Info} message={t('scanHint')} />}
      </>
    );
  }
  return (
    <Group>
      {candidates.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<DeviceIllustration device="openPlatform" height={40} />}
          title={name}
          onPress={() => onSelect(id)}
        />
      ))}
    </Group>
  );
}
