import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import { PageLines } from '@reader/common/src/page/PageLines';
import { iteratePages, type PageLayout } from '@reader/pagination';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReaderState } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../ui/theme';

const INSETS = { top: 3, bottom: 3, edge: 10 };

interface TextPreviewProps {
  text: string;
  /** Keeps two lines in view where their distance is the subject. */
  maxFontSize?: number;
}

/** The first lines of `text` in the current reading options. */
export function TextPreview({ text, maxFontSize = Infinity }: TextPreviewProps): ReactElement {
  const { screen } = useServices();
  const prefs = useReaderState((state) => state.prefs);
  const size =
    screen.shape === 'round'
      ? { width: screen.width * 0.82, height: screen.height * 0.33 }
      : { width: screen.width * 0.9, height: screen.height * 0.42 };
  const fontSize = Math.min(prefs.fontSize, maxFontSize);
  const layout: PageLayout = {
    ...createPageLayout({ shape: 'square', ...size }, { ...prefs, fontSize }),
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
  preview: { borderRadius: 16, boxShadow: `0 0 0 1px ${colors.control}` },
});
