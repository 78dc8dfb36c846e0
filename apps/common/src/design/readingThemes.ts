import type { ReadingPrefs } from '@reader/protocol';

export interface ReadingTheme {
  background: string;
  text: string;
  /** The clock and the footer. */
  secondaryText: string;
  /** The countdown ring and the bookmark. */
  accent: string;
}

export const READING_THEMES: Record<ReadingPrefs['theme'], ReadingTheme> = {
  dark: { background: '#000000', text: '#EAE5DC', secondaryText: '#A8A196', accent: '#8FD0BE' },
  sepia: { background: '#F1E8D0', text: '#4A392B', secondaryText: '#6F5D49', accent: '#1E5B4F' },
  light: { background: '#FFFFFF', text: '#211E1A', secondaryText: '#6A635A', accent: '#1E5B4F' },
};
