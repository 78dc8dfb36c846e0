import type { PageLayout } from '@reader/pagination';
import type { ReadingPrefs, WatchScreen } from '@reader/protocol';
import { BOOK_FONT_METRICS } from './bookFont';

export type PageShape = WatchScreen['shape'];

/** Height of the clock and of the footer. */
export const STATUS_LINE_HEIGHT = 14;
/** Distance from the rim of a round screen to the inner edge of the countdown ring. */
export const RING_INNER_INSET = 4;
/** Also leaves room for kerning, which the metrics omit. */
const EDGE_INSET = RING_INNER_INSET + 3;
const GLYPH_HEIGHT_EM = 1.15;
const PARAGRAPH_SPACING_EM = 0.4;
const BLANK_LINE_SPACING_EM = 0.5;

/** Returns the distance of the clock from the top edge, and of the footer from the bottom edge. */
export function getStatusLineMargin(screen: WatchScreen): number {
  return screen.shape === 'round' ? Math.round(screen.height * 0.052) : 10;
}

function getInsets(screen: WatchScreen, pageShape: PageShape): PageLayout['insets'] {
  const statusInset = getStatusLineMargin(screen) + STATUS_LINE_HEIGHT;
  if (screen.shape === 'square') return { top: statusInset + 3, bottom: statusInset + 3, edge: 11 };
  if (pageShape === 'round') return { top: statusInset, bottom: statusInset, edge: EDGE_INSET };

  const inscribedSquareSize = (screen.width - 2 * EDGE_INSET) * Math.SQRT1_2;
  const inset = (screen.width - inscribedSquareSize) / 2;
  return { top: inset, bottom: inset, edge: inset };
}

/** A square page on a round screen is the largest square inside the countdown ring. */
export function createPageLayout(
  screen: WatchScreen,
  { fontSize, lineSpacing }: Pick<ReadingPrefs, 'fontSize' | 'lineSpacing'>,
  pageShape: PageShape = screen.shape,
): PageLayout {
  return {
    screen: { ...screen, shape: screen.shape === 'round' ? pageShape : 'square' },
    insets: getInsets(screen, pageShape),
    metrics: BOOK_FONT_METRICS,
    fontSize,
    glyphHeight: fontSize * GLYPH_HEIGHT_EM,
    lineHeight: fontSize * lineSpacing,
    paragraphSpacing: fontSize * PARAGRAPH_SPACING_EM,
    blankLineSpacing: fontSize * BLANK_LINE_SPACING_EM,
  };
}
