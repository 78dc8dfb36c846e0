import type { Line, PageLayout } from '@reader/pagination';
import type { ReadingPrefs } from '@reader/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { READING_THEMES } from '../design/readingThemes';
import { BOOK_FONT_FAMILY } from './bookFont';

/** Literata's full height. Android clips glyphs to the text box, so it ignores line spacing. */
const TEXT_BOX_HEIGHT_EM = 1.5;
/** The part of the text box above the glyph box. */
const TEXT_BOX_ASCENT_EM = 0.28;

interface PageLinesProps {
  lines: readonly Line[];
  layout: PageLayout;
  prefs: Pick<ReadingPrefs, 'theme' | 'brightness'>;
  /** The lines that start before this offset are drawn as a heading. */
  headingEndOffset?: number;
}

/** Draws each line where pagination placed it, so the platform never breaks lines itself. */
export const PageLines = memo(function PageLines({
  lines,
  layout,
  prefs,
  headingEndOffset = 0,
}: PageLinesProps): ReactElement {
  const { fontSize, insets, screen } = layout;
  const isRound = screen.shape === 'round';
  const visibleLines = lines.filter((line) => line.text !== '');
  const colors = READING_THEMES[prefs.theme];
  const lineStyle: TextStyle = {
    left: isRound ? 0 : insets.edge,
    // Half of the inset remains for kerning, which the metrics omit.
    right: isRound ? 0 : insets.edge / 2,
    textAlign: isRound ? 'center' : 'left',
    fontSize,
    lineHeight: fontSize * TEXT_BOX_HEIGHT_EM,
  };

  return (
    <View style={[StyleSheet.absoluteFill, { opacity: prefs.brightness }]}>
      {visibleLines.map((line) => (
        <Text
          key={line.startOffset}
          testID="page-line"
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[
            styles.line,
            lineStyle,
            {
              top: line.top - fontSize * TEXT_BOX_ASCENT_EM,
              color: line.startOffset < headingEndOffset ? colors.accent : colors.text,
            },
          ]}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', fontFamily: BOOK_FONT_FAMILY, includeFontPadding: false },
});
