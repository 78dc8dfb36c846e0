import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { AppText } from '../../ui/AppText';
import { IconButton, TextButton } from '../../ui/buttons';
import { CenteredScrollView } from '../../ui/CenteredScrollView';
import { Screen } from '../../ui/Screen';

interface PairingCodeProps {
  connection: PhoneConnection;
  code: string;
  /** The wearer has confirmed, and the phone has not yet. */
  isConfirmed: boolean;
}

export function PairingCode({ connection, code, isConfirmed }: PairingCodeProps): ReactElement {
  const { t } = useTranslation('wear');
  const rejectCode = (): void => connection.rejectCode();
  return (
    <Screen>
      <CenteredScrollView>
        <AppText role="heading" aria-live="polite" variant="label" isCentered style={styles.prompt}>
          {t(isConfirmed ? 'pairing.awaitingPhone' : 'pairing.compare')}
        </AppText>
        <AppText testID="pairing-code" variant="display" style={styles.code}>
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </AppText>
        {isConfirmed ? (
          <TextButton label={t('cancel')} tone="neutral" onPress={rejectCode} />
        ) : (
          <View style={styles.buttons}>
            <IconButton label={t('pairing.reject')} icon={X} onPress={rejectCode} />
            <IconButton
              label={t('pairing.confirm')}
              icon={Check}
              tone="primary"
              onPress={() => connection.confirmCode()}
            />
          </View>
        )}
      </CenteredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: 136 },
  code: { marginVertical: 6, letterSpacing: 1 },
  buttons: { flexDirection: 'row', gap: 12 },
});
