import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { useRuntime, useWakeLock } from '../../runtime/RuntimeContext';
import { TextButton } from '../../ui/buttons';
import { MessageScreen } from '../../ui/MessageScreen';
import { colors } from '../../ui/theme';
import { PairingCode } from './PairingCode';
import { PairingInstructions } from './PairingInstructions';

/** The watch accepts pairing attempts only while this screen is mounted. */
export function PairingScreen({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { services, navigator } = useRuntime();
  const pairing = useStore(connection.state, (state) => state.pairing);
  const { step } = pairing;
  useWakeLock(step !== 'paired' && step !== 'failed');

  useEffect(() => {
    void connection.requestPermissions();
    connection.openPairing();
    return () => connection.closePairing();
  }, [connection]);

  useEffect(() => {
    if (step === 'comparing' || step === 'paired') services.haptics.playEffect('success');
    if (step === 'failed') services.haptics.playEffect('error');
  }, [services, step]);

  switch (pairing.step) {
    case 'closed':
    case 'waiting':
      return <PairingInstructions connection={connection} />;
    case 'comparing':
    case 'awaitingPhone':
      return (
        <PairingCode
          connection={connection}
          code={pairing.code}
          isConfirmed={step === 'awaitingPhone'}
        />
      );
    case 'paired':
      return (
        <MessageScreen
          icon={CircleCheck}
          title={t('pairing.pairedTitle')}
          body={t('pairing.pairedBody')}
        >
          <TextButton label={t('done')} onPress={() => navigator.resetStack()} />
        </MessageScreen>
      );
    case 'failed':
      return (
        <MessageScreen
          icon={TriangleAlert}
          iconColor={colors.warning}
          title={t('pairing.failedTitle')}
          body={t(`pairing.failures.${pairing.reason}`)}
        >
          <TextButton label={t('tryAgain')} onPress={() => connection.openPairing()} />
        </MessageScreen>
      );
  }
}
