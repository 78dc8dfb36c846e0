import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { TextButton } from '../../ui/buttons';
import { MessageScreen } from '../../ui/MessageScreen';
import { colors } from '../../ui/theme';

/** Says what to do on the phone, or why the phone cannot find this watch. */
export function PairingInstructions({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { bluetooth, isWifiConnected } = useStore(connection.state);

  if (bluetooth === 'ready') {
    return (
      <MessageScreen
        icon={SmartphoneNfc}
        title={t('pairing.waitingTitle')}
        body={t('pairing.waitingBody')}
      />
    );
  }

  const title = t(`pairing.bluetoothProblems.${bluetooth}`);
  const warning = { icon: BluetoothOff, iconColor: colors.warning, title };
  if (bluetooth === 'permissionDenied') {
    return (
      <MessageScreen {...warning} body={t('pairing.permissionBody')}>
        <TextButton
          label={t('pairing.allow')}
          onPress={() => void connection.requestPermissions({ canOpenSettings: true })}
        />
      </MessageScreen>
    );
  }
  if (isWifiConnected) {
    return <MessageScreen icon={Wifi} title={title} body={t('pairing.wifiOnlyBody')} />;
  }
  return (
    <MessageScreen {...warning} body={t('pairing.joinWifiBody')}>
      <TextButton label={t('pairing.useWifi')} onPress={() => connection.openWifiSettings()} />
    </MessageScreen>
  );
}
