import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { MessageScreen } from '../../ui/MessageScreen';
import { AppBannerContext } from '../../ui/Screen';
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
  const isReady = (areFontsLoaded || fontError !== null) && !runtime.isLoading;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!runtime.value) {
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
  return (
    <RuntimeContext value={runtime.value}>
      <StatusBar style="auto" />
      <AppBannerContext value={<SaveFailureBanner />}>
        <LibraryProviders>
          <RootStack />
        </LibraryProviders>
      </AppBannerContext>
    </RuntimeContext>
  );
}
