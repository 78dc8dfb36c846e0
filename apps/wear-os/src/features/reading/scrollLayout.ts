import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import type { Page, PageLayout } from '@reader/pagination';
import type { ReadingPrefs, WatchScreen } from '@reader/protocol';

/**
 * Continuous scrolling moves by lines. Its layout is a square page that is one line high, so the
 * reading position is always the line at the top of the screen.
 */
export function createScrollLayout(screen: WatchScreen, prefs: ReadingPrefs): PageLayout {
  const layout = createPageLayout(screen, prefs, 'square');
  return { ...layout, screen: { ...layout.screen, height: 0 } };
}

/** Returns the number of lines that `screen` shows at once, which counts as one page. */
export function countVisibleLines(screen: WatchScreen, { insets, lineHeight }: PageLayout): number {
  return Math.max(Math.floor((screen.height - insets.top - insets.bottom) / lineHeight), 1);
}

/** Returns how many of the one-line `pages` fit on `screen`, with their paragraph spacing. */
export function countFittingLines(
  pages: readonly Page[],
  screen: WatchScreen,
  { insets }: PageLayout,
): number {
  let freeHeight = screen.height - insets.top - insets.bottom;
  let lineCount = 0;
  for (const { height } of pages) {
    freeHeight -= height;
    if (freeHeight >= 0) lineCount++;
  }
  return Math.max(lineCount, 1);
}
