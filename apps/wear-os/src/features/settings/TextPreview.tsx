import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import { PageLines } from '@reader/common/src/page/PageLines';
import { iteratePages, type PageLayout } from '@reader/pagination';
import type { WatchScreen } from '@reader/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReaderState } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';

const INSETS = { top: 3, bottom: 3, edge: 8 };

/** The clock, the title, the controls and the gaps between them. */
const RESERVED_HEIGHT = 111;

function getPreviewSize({ shape, width, height }: WatchScreen): { width: number; height: number } {
  const usableFraction = shape === 'round' ? 0.86 : 0.92;
  return {
    width: width * (usableFraction - 0.02),
    height: height * usableFraction - RESERVED_HEIGHT,
  };
}

interface TextPreviewProps {
  text: string;
  /** Keeps two lines in view where their distance is the subject. */
  maxFontSize?: number;
}

/** The first lines of `text` in the current reading options. */
export function TextPreview({ text, maxFontSize = Infinity }: TextPreviewProps): ReactElement {
  const { screen } = useServices();
  const prefs = useReaderState((state) => state.prefs);
  const size = getPreviewSize(screen);
  const fontSize = Math.min(prefs.fontSize, maxFontSize);
  const layout: PageLayout = {
    ...createPageLayout({ ...screen, ...size }, { ...prefs, fontSize }),
    insets: INSETS,
  };
  const page = iteratePages(text, layout).next().value;

  return (
    <View
      style={[styles.preview, size, { backgroundColor: READING_THEMES[prefs.theme].background }]}
    >
      <PageLines lines={page?.lines ?? []} layout={layout} prefs={prefs} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: 16 },
});
