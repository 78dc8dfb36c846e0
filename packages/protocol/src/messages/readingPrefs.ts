import { z } from 'zod';

export const FONT_SIZE_RANGE = { min: 12, max: 32, step: 1 };
export const LINE_SPACING_RANGE = { min: 1, max: 2, step: 0.1 };
export const BRIGHTNESS_RANGE = { min: 0.2, max: 1, step: 0.1 };
export const AUTO_PAGE_SECONDS_RANGE = { min: 3, max: 60, step: 1 };

export const readingPrefsSchema = z.object({
  fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  lineSpacing: z.number().min(LINE_SPACING_RANGE.min).max(LINE_SPACING_RANGE.max),
  theme: z.enum(['dark', 'sepia', 'light']),
  brightness: z.number().min(BRIGHTNESS_RANGE.min).max(BRIGHTNESS_RANGE.max),
  autoPageMode: z.enum(['off', 'page', 'scroll']),
  autoPageSeconds: z.int().min(AUTO_PAGE_SECONDS_RANGE.min).max(AUTO_PAGE_SECONDS_RANGE.max),
});
export type ReadingPrefs = z.infer<typeof readingPrefsSchema>;

export const DEFAULT_READING_PREFS: ReadingPrefs = {
  fontSize: 15,
  lineSpacing: 1.3,
  theme: 'dark',
  brightness: 1,
  autoPageMode: 'off',
  autoPageSeconds: 10,
};
