import type { WatchFamily } from '@reader/protocol';
import { compact, uniq } from 'es-toolkit';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import type { TransportIssue } from '../../transports/WatchTransport';
import { Banner } from '../../ui/Banner';
import { useRuntime } from '../shell/RuntimeContext';

const ISSUE_ICONS = {
  bluetoothOff: BluetoothOff,
  locationOff: MapPinOff,
  permissionDenied: BluetoothOff,
  garminConnectMissing: undefined,
};

/** Shows each condition on the phone that currently affects one of `families`, with its remedy. */
export function TransportIssueBanners({ families }: { families: WatchFamily[] }): ReactNode {
  const { t } = useTranslation('watches');
  const { system } = useServices();
  const { transports, watchRegistry } = useRuntime();
  const { issues } = useStore(watchRegistry.state);
  const remedies: Record<TransportIssue, () => Promise<void>> = {
    bluetoothOff: () => system.openBluetoothSettings(),
    locationOff: () => system.openLocationSettings(),
    permissionDenied: () => system.openAppSettings(),
    garminConnectMissing: () => transports.fitness.openGarminConnectStorePage(),
  };

  return uniq(compact(families.map((family) => issues[family]))).map((issue) => (
    <Banner
      key={issue}
      icon={ISSUE_ICONS[issue]}
      message={t(`issues.${issue}.message`)}
      action={{
        label: t(`issues.${issue}.action`),
        onPress: () => void remedies[issue]().catch(console.warn),
      }}
    />
  ));
}
