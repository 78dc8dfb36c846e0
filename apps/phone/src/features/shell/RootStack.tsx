import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useColors } from '../../ui/tokens';
import { useIsDarkMode } from '../../ui/useIsDarkMode';
import { ROUTE_PRESENTATIONS } from './routePresentations';

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export function RootStack(): ReactNode {
  const { sheetPresenter } = useServices();
  const { accent, background, separator, text } = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  const colors = { primary: accent, background, card: background, border: separator, text };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {Object.entries(ROUTE_PRESENTATIONS).map(([name, presentation]) => (
          <Stack.Screen
            key={name}
            name={name}
            options={presentation === 'sheet' ? sheetPresenter.screenOptions : MODAL_OPTIONS}
          />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
