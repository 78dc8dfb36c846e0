import type { PageLayout } from '@reader/pagination';
import type { GarminFonts, ReadingPrefs, WatchScreen } from '@reader/protocol';
import { minBy } from 'es-toolkit';
import { createFontMetrics } from './createFontMetrics';

/** The fields of a Garmin watch's `watchInfo` that its pages depend on. */
export interface GarminDisplay {
  screen: WatchScreen;
  fonts: GarminFonts;
}

/** In pixels. */
export interface GarminPageLayout extends PageLayout {
  /** Index into `GarminFonts.sizes`. */
  fontIndex: number;
}

/** `ReadingPrefs.fontSize` refers to a screen of this width. */
const REFERENCE_SCREEN_WIDTH = 208;
const FONT_HEIGHT_EM = 1.17;
const PARAGRAPH_SPACING_EM = 0.4;
/** Leaves room for the countdown ring. */
const EDGE_INSET_RATIO = 0.05;
/** The distance of the clock's and the footer's centers from the edge, as in `PageDrawing.mc`. */
const STATUS_CENTER_RATIO = 0.1;

/** Uses the watch's font that is closest to `prefs.fontSize`. */
export function createGarminPageLayout(
  { screen, fonts }: GarminDisplay,
  prefs: Pick<ReadingPrefs, 'fontSize' | 'lineSpacing'>,
): GarminPageLayout {
  const requestedHeight = (prefs.fontSize * FONT_HEIGHT_EM * screen.width) / REFERENCE_SCREEN_WIDTH;
  const font = minBy(fonts.sizes, ({ height }) => Math.abs(height - requestedHeight));
  const fontSize = font.height / FONT_HEIGHT_EM;
  const statusInset = screen.height * STATUS_CENTER_RATIO + fonts.sizes[0].height / 2;
  const paragraphSpacing = Math.round(fontSize * PARAGRAPH_SPACING_EM);

  return {
    screen,
    insets: {
      top: statusInset,
      bottom: statusInset,
      edge: Math.ceil(screen.width * EDGE_INSET_RATIO),
    },
    fontIndex: fonts.sizes.indexOf(font),
    metrics: createFontMetrics(font, fontSize),
    fontSize,
    glyphHeight: font.height,
    lineHeight: Math.round(fontSize * prefs.lineSpacing),
    paragraphSpacing,
    blankLineSpacing: paragraphSpacing,
  };
}
