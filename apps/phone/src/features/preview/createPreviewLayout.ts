import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import type { PageLayout } from '@reader/pagination';
import type { ReadingPrefs, WatchFamily, WatchInfoMessage, WatchScreen } from '@reader/protocol';
import { createGarminPageLayout } from '../../transports/garmin/pages/createGarminPageLayout';

const TYPICAL_SCREENS: Record<WatchFamily, WatchScreen> = {
  fitness: { shape: 'round', width: 208, height: 208 },
  phoneMaker: { shape: 'square', width: 198, height: 242 },
  openPlatform: { shape: 'round', width: 227, height: 227 },
};

export interface PreviewWatch {
  family: WatchFamily;
  /** Absent until the watch has reported it; the preview then has a typical screen. */
  watchInfo?: WatchInfoMessage | null;
}

/** Returns the layout that the watch's pages have. Only a Garmin watch reports `fonts`. */
export function createPreviewLayout(
  { family, watchInfo }: PreviewWatch,
  prefs: ReadingPrefs,
): PageLayout {
  const screen = watchInfo?.screen ?? TYPICAL_SCREENS[family];
  const fonts = watchInfo?.fonts;
  return fonts ? createGarminPageLayout({ screen, fonts }, prefs) : createPageLayout(screen, prefs);
}
