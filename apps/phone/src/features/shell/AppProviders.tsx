import { createI18n } from '@reader/common/src/i18n/createI18n';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { resources } from '../../i18n/resources';
import type { PhoneServices } from '../../services/PhoneServices';
import { ServicesContext } from '../../services/ServicesContext';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: PhoneServices }>): ReactNode {
  const { locale } = services.system;
  const i18nInstance = useMemo(() => createI18n(locale, resources), [locale]);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18nInstance}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
