import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmScreen } from '../../ui/ConfirmScreen';

export function ForgetPhoneScreen({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();

  async function forgetPhone(): Promise<void> {
    await connection.forgetPhone();
    navigator.resetStack();
  }

  return (
    <ConfirmScreen
      title={t('phone.forgetTitle')}
      body={t('phone.forgetBody')}
      confirmLabel={t('phone.forget')}
      confirmIcon={Unlink}
      onConfirm={forgetPhone}
    />
  );
}
