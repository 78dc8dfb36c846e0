import type { Unsubscribe } from '@reader/platform';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

function subscribeToAppearance(listener: () => void): Unsubscribe {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDarkMode(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}
