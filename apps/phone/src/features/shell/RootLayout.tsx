import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { MessageScreen } from '../../ui/MessageScreen';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { LibraryProviders } from '../library/LibraryProviders';
import { getPhoneRuntime } from './getPhoneRuntime';
import { RootStack } from './RootStack';
import { RuntimeContext } from './RuntimeContext';
import { SaveFailureBanner } from './SaveFailureBanner';

export function RootLayout(): ReactNode {
  const { t } = useTranslation('common');
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ Literata_400Regular, Literata_600SemiBold });
  const runtime = useAsyncValue(useCallback(() => getPhoneRuntime(services), [services]));

  if (!areFontsLoaded && !fontError) return null;
  if (runtime.hasFailed) {
    return (
      <MessageScreen
        icon={DatabaseZap}
        tone="warning"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
        actionLabel={t('tryAgain')}
        onAction={runtime.reload}
      />
    );
  }
  if (!runtime.value) return null;
  return (
    <RuntimeContext value={runtime.value}>
      <StatusBar style="auto" />
      <LibraryProviders>
        <RootStack />
      </LibraryProviders>
      <SaveFailureBanner />
    </RuntimeContext>
  );
}
