import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import type { PageLayout } from '@reader/pagination';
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
