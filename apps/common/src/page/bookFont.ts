import type { FontMetrics } from '@reader/pagination';
import literata from './literata.generated.json';

export const BOOK_FONT_FAMILY = 'Literata_400Regular';

/** Literata's advances, and upper estimates for the scripts that the system's fonts draw. */
export const BOOK_FONT_METRICS: FontMetrics = {
  ...literata,
  fallbackRanges: [
    // Combining marks
    { firstCodePoint: 0x0300, lastCodePoint: 0x036f, advance: 0 },
    // Armenian, Hebrew and Arabic
    { firstCodePoint: 0x0530, lastCodePoint: 0x06ff, advance: 750 },
    // Thai and Lao
    { firstCodePoint: 0x0e00, lastCodePoint: 0x0eff, advance: 750 },
    // Symbols and emoji
    { firstCodePoint: 0x2300, lastCodePoint: 0x2bff, advance: 1400 },
    { firstCodePoint: 0x1f000, lastCodePoint: 0x1faff, advance: 1400 },
  ],
  // One em, the width of Chinese, Japanese and Korean characters.
  defaultAdvance: 1000,
};
