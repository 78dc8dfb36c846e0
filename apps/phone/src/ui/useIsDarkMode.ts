import { Appearance } from 'react-native';
import { create } from 'zustand';

/** One subscription serves every component, and a render does not query the system. */
export const useIsDarkMode: () => boolean = create<boolean>((setIsDarkMode) => {
  Appearance.addChangeListener(({ colorScheme }) => setIsDarkMode(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});
