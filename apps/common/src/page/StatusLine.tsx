import type { WatchScreen } from '@reader/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getStatusLineMargin, STATUS_LINE_HEIGHT } from './createPageLayout';

/** The clock is narrower than the footer, so it can move toward the rim and away from the text. */
const CLOCK_OFFSET = 3;

interface StatusLineProps {
  screen: WatchScreen;
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** The row outside the text area that holds the clock or the footer. */
export function StatusLine({ screen, edge, children }: StatusLineProps): ReactElement {
  const margin = getStatusLineMargin(screen) - (edge === 'top' ? CLOCK_OFFSET : 0);
  return <View style={[styles.line, { [edge]: margin }]}>{children}</View>;
}

export function StatusText({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.text, { color }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STATUS_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    pointerEvents: 'none',
  },
  text: {
    fontSize: 12,
    lineHeight: STATUS_LINE_HEIGHT,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
