import { COVER_COLORS, sumCodeUnits } from '@reader/common/src/design/coverColors';
import { range } from 'es-toolkit';

export const COVER_VIEW_BOX = { width: 100, height: 146 };
/** Height divided by width. */
export const COVER_ASPECT_RATIO = COVER_VIEW_BOX.height / COVER_VIEW_BOX.width;

function repeatPath(count: number, createPath: (index: number) => string): string {
  return range(count).map(createPath).join(' ');
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0`;
}

/** SVG paths in the lower part of `COVER_VIEW_BOX`. */
export const COVER_PATTERNS = {
  waves: repeatPath(5, (row) => `M-6 ${104 + row * 10} q14 -13 28 0 t28 0 t28 0 t28 0`),
  chevrons: repeatPath(6, (row) => `M8 ${126 + row * 10} l46 -38 l46 38`),
  arches: repeatPath(6, (index) => createCirclePath(54, 146, 10 + index * 9)),
  rings: repeatPath(8, (index) =>
    createCirclePath(14 + (index % 4) * 26, 108 + Math.floor(index / 4) * 26, 18),
  ),
  diamonds: repeatPath(9, (index) => `M${index * 20 - 56} 96 l50 50 m0 -50 l-50 50`),
};

export function getCoverPattern(bookId: string): string {
  const patterns = Object.values(COVER_PATTERNS);
  const patternIndex = Math.floor(sumCodeUnits(bookId) / COVER_COLORS.length) % patterns.length;
  return patterns[patternIndex] ?? COVER_PATTERNS.waves;
}
