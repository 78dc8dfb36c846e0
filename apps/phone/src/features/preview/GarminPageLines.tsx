import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import type { Line, PageLayout } from '@reader/pagination';
import type { ReadingPrefs } from '@reader/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

interface GarminPageLinesProps {
  lines: readonly Line[];
  layout: PageLayout;
  prefs: ReadingPrefs;
  /** Points per pixel of `layout`. */
  scale: number;
}

/** The lines that a Garmin watch receives, in the phone's system font instead of the watch's. */
export function GarminPageLines({ lines, layout, prefs, scale }: GarminPageLinesProps): ReactNode {
  const isRound = layout.screen.shape === 'round';
  const lineStyle: TextStyle = {
    left: isRound ? 0 : layout.insets.edge * scale,
    textAlign: isRound ? 'center' : 'left',
    color: READING_THEMES[prefs.theme].text,
    fontSize: layout.fontSize * scale,
    lineHeight: layout.glyphHeight * scale,
  };
  return (
    <View style={[StyleSheet.absoluteFill, { opacity: prefs.brightness }]}>
      {lines.map(({ text, startOffset, top }) => (
        <Text
          key={startOffset}
          testID="page-line"
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[styles.line, lineStyle, { top: top * scale }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', right: 0, includeFontPadding: false },
});
