import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ListScreen } from '../../ui/ListScreen';
import { IconRow } from '../../ui/rows';
import { colors } from '../../ui/theme';
import { getPhoneStatus } from './PhoneRow';

type RowProps = ComponentProps<typeof IconRow>;

export function PhoneScreen({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const state = useStore(connection.state);
  const { isPaired, link, bluetooth, isWifiConnected } = state;
  const statusText = t(`phone.status.${getPhoneStatus(state)}`);

  const statusRow: RowProps = {
    icon: Smartphone,
    iconColor: link ? colors.accent : colors.secondaryText,
    label: statusText,
    value: t(`phone.links.${link ?? 'none'}`),
  };
  const pairRow: RowProps = {
    icon: Smartphone,
    label: t('phone.pair'),
    value: statusText,
    backgroundColor: colors.accentContainer,
    onPress: () => navigator.pushRoute({ name: 'pairing' }),
  };
  const bluetoothRow: RowProps = {
    icon: bluetooth === 'ready' ? Bluetooth : BluetoothOff,
    iconColor: bluetooth === 'ready' ? colors.accent : colors.warning,
    label: t('phone.bluetooth'),
    value: t(`phone.bluetoothStates.${bluetooth}`),
    onPress:
      bluetooth === 'permissionDenied'
        ? () => void connection.requestPermissions({ canOpenSettings: true })
        : null,
  };
  const wifiRow: RowProps = {
    icon: isWifiConnected ? Wifi : WifiOff,
    iconColor: isWifiConnected ? colors.accent : colors.secondaryText,
    label: t('phone.wifi'),
    value: t(isWifiConnected ? 'phone.wifiOn' : 'phone.wifiOff'),
    onPress: () => connection.openWifiSettings(),
  };
  const forgetRow: RowProps = {
    icon: Unlink,
    iconColor: colors.destructive,
    label: t('phone.forget'),
    onPress: () => navigator.pushRoute({ name: 'forgetPhone' }),
  };

  const rows = isPaired
    ? [statusRow, bluetoothRow, wifiRow, forgetRow]
    : [pairRow, bluetoothRow, wifiRow];
  const items = rows.map((row) => ({ key: row.label, renderContent: () => <IconRow {...row} /> }));
  return <ListScreen title={t('phone.title')} items={items} />;
}
