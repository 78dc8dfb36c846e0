import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { BOOK_FONT_FAMILY } from '@reader/common/src/page/bookFont';
import type { TextStyle } from 'react-native';

/** Everything but the page is drawn on black, as Wear OS requires. */
export const colors = {
  ...READING_THEMES.dark,
  surface: '#211F1C',
  nestedSurface: '#151412',
  control: '#33302B',
  outline: '#57524A',
  onAccent: '#10241F',
  accentContainer: '#1D332D',
  onCover: '#F6F1E7',
  warning: '#EDBB72',
  destructive: '#F2B8B5',
  onDestructive: '#3B0F0C',
};

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '600', fontVariant: ['tabular-nums'] },
  value: { fontSize: 17, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
  title: { fontSize: 15, lineHeight: 19, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  body: { fontSize: 13, lineHeight: 16 },
  caption: { fontSize: 12, lineHeight: 15, fontVariant: ['tabular-nums'] },
  bookDisplay: { fontSize: 20, lineHeight: 27, fontFamily: 'Literata_600SemiBold' },
  bookHeading: { fontSize: 15, lineHeight: 19, fontFamily: 'Literata_600SemiBold' },
  bookTitle: { fontSize: 14, lineHeight: 20, fontFamily: BOOK_FONT_FAMILY },
  excerpt: { fontSize: 12, lineHeight: 16, fontFamily: BOOK_FONT_FAMILY },
} satisfies Record<string, TextStyle>;

export const TOUCH_TARGET_SIZE = 48;
export const ROW_HEIGHT = 52;
export const PRESSED_STYLE = { opacity: 0.6 };
/** The largest font scale of the Wear OS settings. */
export const MAX_FONT_SCALE = 1.24;
