/** Advance widths in font units. A font that reports pixels sets `unitsPerEm` to its size. */
export interface FontMetrics {
  unitsPerEm: number;
  advanceByCodePoint: Readonly<Record<number, number>>;
  /** Inclusive ranges for the code points without an advance of their own; the first match wins. */
  fallbackRanges: readonly { firstCodePoint: number; lastCodePoint: number; advance: number }[];
  /** For every other code point. An overestimate shortens lines; an underestimate clips them. */
  defaultAdvance: number;
}

const LINE_FEED = 0x0a;
const MAX_BMP_CODE_POINT = 0xffff;

function getFallbackAdvance(metrics: FontMetrics, codePoint: number): number {
  for (const range of metrics.fallbackRanges) {
    if (codePoint >= range.firstCodePoint && codePoint <= range.lastCodePoint) return range.advance;
  }
  return metrics.defaultAdvance;
}

/** Returns the width of `text` in the unit of `fontSize`, without kerning or ligatures. */
export function measureText(text: string, metrics: FontMetrics, fontSize: number): number {
  let advance = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    if (codePoint > MAX_BMP_CODE_POINT) index++;
    advance += metrics.advanceByCodePoint[codePoint] ?? getFallbackAdvance(metrics, codePoint);
  }
  return (advance * fontSize) / metrics.unitsPerEm;
}

/**
 * Returns the offset of the first code point from `startOffset` that is a line feed or that ends
 * beyond `maxAdvance` font units, or else the length of `text`.
 */
export function findOverflowOffset(
  text: string,
  startOffset: number,
  maxAdvance: number,
  metrics: FontMetrics,
): number {
  let advance = 0;
  for (let offset = startOffset; offset < text.length; offset++) {
    const codePoint = text.codePointAt(offset) ?? 0;
    advance += metrics.advanceByCodePoint[codePoint] ?? getFallbackAdvance(metrics, codePoint);
    if (advance > maxAdvance || codePoint === LINE_FEED) return offset;
    if (codePoint > MAX_BMP_CODE_POINT) offset++;
  }
  return text.length;
}
