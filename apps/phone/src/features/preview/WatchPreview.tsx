import { PageFrame } from '@reader/common/src/page/PageFrame';
import { PageLines } from '@reader/common/src/page/PageLines';
import { iteratePages } from '@reader/pagination';
import type { ReadingPrefs } from '@reader/protocol';
import { type ReactNode, useMemo } from 'react';
import { createPreviewLayout, type PreviewWatch } from './createPreviewLayout';
import { GarminPageLines } from './GarminPageLines';
import { WatchBezel } from './WatchBezel';

const CLOCK_TEXT = '10:09';
/** A Garmin layout is in pixels, whereas `PageFrame` expects a screen of about this many points. */
const GARMIN_WIDTH_POINTS = 208;

interface WatchPreviewProps extends PreviewWatch {
  prefs: ReadingPrefs;
  /** The preview shows its first page. */
  text: string;
  /** The outer height. */
  size?: number;
  chapterFraction?: number;
  countdownFraction?: number;
}

export function WatchPreview({
  family,
  watchInfo,
  prefs,
  text,
  size = 248,
  chapterFraction = 0.02,
  countdownFraction,
}: WatchPreviewProps): ReactNode {
  const layout = useMemo(
    () => createPreviewLayout({ family, watchInfo }, prefs),
    [family, watchInfo, prefs],
  );
  const lines = useMemo(() => iteratePages(text, layout).next().value?.lines ?? [], [text, layout]);
  const isGarmin = family === 'fitness';
  const { shape, width, height } = layout.screen;
  const scale = isGarmin ? GARMIN_WIDTH_POINTS / width : 1;
  const screen = { shape, width: width * scale, height: height * scale };
  return (
    <WatchBezel screen={screen} size={size}>
      <PageFrame
        screen={screen}
        theme={prefs.theme}
        clockText={CLOCK_TEXT}
        chapterFraction={chapterFraction}
        countdownFraction={countdownFraction}
      >
        {isGarmin ? (
          <GarminPageLines lines={lines} layout={layout} prefs={prefs} scale={scale} />
        ) : (
          <PageLines lines={lines} layout={layout} prefs={prefs} />
        )}
      </PageFrame>
    </WatchBezel>
  );
}
