import type { FontMetrics } from './FontMetrics';

/** All lengths share one unit: dp, points or pixels. */
export interface PageLayout {
  screen: { shape: 'round' | 'square'; width: number; height: number };
  /** `edge` is the distance from the rim of a round screen, or from both sides of a square one. */
  insets: { top: number; bottom: number; edge: number };
  metrics: FontMetrics;
  fontSize: number;
  /** Height of the box around one line's glyphs. This box stays inside the insets. */
  glyphHeight: number;
  /** Distance between consecutive lines of a paragraph. */
  lineHeight: number;
  /** Added to `lineHeight` after a single line feed. */
  paragraphSpacing: number;
  /** Added to `lineHeight` in place of a blank line. */
  blankLineSpacing: number;
}

/**
 * Returns the bounds of `Line.top`. A page without paragraph breaks is centered between the
 * insets, and a page has room for one line however small it is.
 */
export function getLineTopRange(layout: PageLayout): { minTop: number; maxTop: number } {
  const { screen, insets, glyphHeight, lineHeight } = layout;
  const freeHeight = Math.max(screen.height - insets.top - insets.bottom - glyphHeight, 0);
  return { minTop: insets.top + (freeHeight % lineHeight) / 2, maxTop: insets.top + freeHeight };
}

/** Returns the width available to the line at `top`: on a round screen, its shortest chord. */
export function getLineWidth({ screen, insets, glyphHeight }: PageLayout, top: number): number {
  const maxWidth = screen.width - 2 * insets.edge;
  if (screen.shape === 'square') return maxWidth;
  const centerY = screen.height / 2;
  const distanceFromCenter = Math.max(centerY - top, top + glyphHeight - centerY);
  return 2 * Math.sqrt(Math.max((maxWidth / 2) ** 2 - distanceFromCenter ** 2, 0));
}

/** Returns the width of the widest line of a page without paragraph breaks. */
export function getMaxLineWidth(layout: PageLayout): number {
  const { minTop, maxTop } = getLineTopRange(layout);
  let maxWidth = 0;
  for (let top = minTop; top <= maxTop; top += layout.lineHeight) {
    maxWidth = Math.max(maxWidth, getLineWidth(layout, top));
  }
  return maxWidth;
}
