import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { createI18n } from '@reader/common/src/i18n/createI18n';
import { useFonts } from 'expo-font';
import { type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resources } from '../i18n/resources';
import { RuntimeContext } from '../runtime/RuntimeContext';
import type { ReaderRuntime } from '../runtime/startReaderRuntime';
import type { ReaderServices } from '../services/ReaderServices';
import { ServicesContext } from '../services/ServicesContext';
import { LoadErrorScreen } from '../ui/LoadErrorScreen';
import { colors } from '../ui/theme';
import { useAsyncResource } from '../ui/useAsyncResource';
import { ScreenHost } from './ScreenHost';

interface AppShellProps {
  services: ReaderServices;
  /** A new function restarts the reader. */
  startRuntime: () => Promise<ReaderRuntime>;
}

function stopRuntime(runtime: ReaderRuntime): void {
  runtime.stopRuntime();
}

export function AppShell({ services, startRuntime }: AppShellProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ Literata_400Regular, Literata_600SemiBold });
  const i18n = useMemo(() => createI18n(services.locale, resources), [services.locale]);
  const { value: runtime, hasFailed, retryLoad } = useAsyncResource(startRuntime, stopRuntime);
  const { width, height } = services.screen;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <View style={[styles.root, { width, height }]}>
          {hasFailed && <LoadErrorScreen onRetry={retryLoad} />}
          {runtime && (areFontsLoaded || fontError) && (
            <RuntimeContext value={runtime}>
              <ScreenHost />
            </RuntimeContext>
          )}
        </View>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, overflow: 'hidden' },
});
