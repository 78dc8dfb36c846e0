import type { TextStyle } from 'react-native';
import { useIsDarkMode } from './useIsDarkMode';

export const lightColors = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  fill: '#EFEAE0',
  text: '#211E1A',
  secondaryText: '#6A635A',
  separator: '#E4DED2',
  accent: '#1E5B4F',
  onAccent: '#FFFFFF',
  accentContainer: '#E1EDE7',
  warning: '#8A5410',
  warningContainer: '#F8EBD3',
  destructive: '#B3261E',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#151412',
  surface: '#211F1C',
  fill: '#2C2A26',
  text: '#EFEAE1',
  secondaryText: '#A8A196',
  separator: '#33302B',
  accent: '#8FD0BE',
  onAccent: '#10241F',
  accentContainer: '#1D332D',
  warning: '#EDBB72',
  warningContainer: '#3A2C14',
  destructive: '#F2B8B5',
};

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 40 };
export const radii = { field: 12, group: 16, sheet: 28, pill: 999 };

/** Android's minimum, which also exceeds the 44 points of iOS. */
export const MIN_TARGET_SIZE = 48;

export const MAX_FONT_SCALE = 2;

export const fonts = {
  book: { fontFamily: 'Literata_400Regular' },
  // The weight is for the fallback font, which draws Chinese. From 700, Android would drop Literata.
  title: { fontFamily: 'Literata_600SemiBold', fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const typography = {
  largeTitle: { ...fonts.title, fontSize: 32, lineHeight: 40 },
  title: { ...fonts.title, fontSize: 24, lineHeight: 30 },
  headline: { ...fonts.title, fontSize: 18, lineHeight: 24 },
  bookText: { ...fonts.book, fontSize: 18, lineHeight: 28 },
  chapterTitle: { ...fonts.book, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionLabel: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
