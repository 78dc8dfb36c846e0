import type { FontMetrics } from '@reader/pagination';
import { GARMIN_MEASURED_CHARACTERS, GARMIN_WIDTH_BIAS, type GarminFont } from '@reader/protocol';

/** Latin, Greek and Cyrillic letters, and the additional Latin ones that Vietnamese uses. */
const LETTER_RANGES = [
  [0x00a0, 0x04ff],
  [0x1e00, 0x1fff],
] as const;
const FULL_WIDTH_RANGES = [
  [0x2e80, 0xd7ff],
  [0xf900, 0x3ffff],
] as const;
const UPPER_CASE_WIDTH_RATIO = 1.3;

/** Extends the watch's measurements to accented and upper-case letters and to CJK characters. */
export function createFontMetrics(font: GarminFont, fontSize: number): FontMetrics {
  const advanceByCodePoint: Record<number, number> = {};
  for (let index = 0; index < GARMIN_MEASURED_CHARACTERS.length; index++) {
    const width = font.widths.charCodeAt(index) - GARMIN_WIDTH_BIAS;
    advanceByCodePoint[GARMIN_MEASURED_CHARACTERS.charCodeAt(index)] = width;
  }
  const getAdvance = (text: string): number | undefined => advanceByCodePoint[text.charCodeAt(0)];

  for (const [firstCodePoint, lastCodePoint] of LETTER_RANGES) {
    for (let codePoint: number = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      const decomposedLetter = String.fromCharCode(codePoint).normalize('NFD');
      const lowerCaseAdvance = getAdvance(decomposedLetter.toLowerCase()) ?? 0;
      const advance = getAdvance(decomposedLetter) ?? lowerCaseAdvance * UPPER_CASE_WIDTH_RATIO;
      if (advance > 0) advanceByCodePoint[codePoint] ??= advance;
    }
  }

  return {
    unitsPerEm: fontSize,
    advanceByCodePoint,
    fallbackRanges: FULL_WIDTH_RANGES.map(([firstCodePoint, lastCodePoint]) => ({
      firstCodePoint,
      lastCodePoint,
      advance: getAdvance('中') ?? fontSize,
    })),
    defaultAdvance: getAdvance('M') ?? fontSize,
  };
}
