import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { closeScreen } from '../../ui/closeScreen';
import { MessageScreen } from '../../ui/MessageScreen';

const AUTO_CLOSE_DELAY_MS = 1_800;

/** After an interrupted Send or Retry, it closes by itself so that the transfer starts. */
export function PurchaseSuccess(): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { haptics } = useServices();
  const hasInterruptedSend = useLocalSearchParams().origin === 'send';

  useEffect(() => haptics.playEffect('success'), [haptics]);
  useFocusEffect(
    useCallback(() => {
      if (!hasInterruptedSend) return;
      const timer = setTimeout(closeScreen, AUTO_CLOSE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [hasInterruptedSend]),
  );

  return (
    <MessageScreen
      icon={Check}
      tone="primary"
      title={t('success.title')}
      message={t(hasInterruptedSend ? 'success.continuing' : 'success.message')}
      actionLabel={t(hasInterruptedSend ? 'success.continue' : 'common:done')}
      onAction={closeScreen}
    />
  );
}
