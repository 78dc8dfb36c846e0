/** Advance widths in font units. A font that reports pixels sets `unitsPerEm` to its size. */
export interface FontMetrics {
  unitsPerEm: number;
  advanceByCodePoint: Readonly<Record<number, number>>;
  /** Inclusive ranges for the code points without an advance of their own; the first match wins. */
  fallbackRanges: readonly { firstCodePoint: number; lastCodePoint: number; advance: number }[];
  /** For every other code point. An overestimate shortens lines; an underestimate clips them. */
  defaultAdvance: number;
}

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
