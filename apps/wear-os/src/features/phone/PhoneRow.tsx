import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhoneConnection, PhoneConnectionState } from '../../connection/PhoneConnection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IconRow } from '../../ui/rows';
import { colors } from '../../ui/theme';

export function getPhoneStatus(state: PhoneConnectionState): 'notPaired' | 'idle' | 'connected' {
  if (!state.isPaired) return 'notPaired';
  return state.link ? 'connected' : 'idle';
}

export function PhoneRow({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const status = useStore(connection.state, getPhoneStatus);
  return (
    <IconRow
      icon={Smartphone}
      iconColor={status === 'connected' ? colors.accent : colors.secondaryText}
      label={t('phone.title')}
      value={t(`phone.status.${status}`)}
      onPress={() => navigator.pushRoute({ name: 'phone' })}
    />
  );
}
