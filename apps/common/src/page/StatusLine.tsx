import type { WatchScreen } from '@reader/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getStatusLineMargin, STATUS_LINE_HEIGHT } from './createPageLayout';

interface StatusLineProps {
  screen: WatchScreen;
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** The row outside the text area that holds the clock or the footer. */
export function StatusLine({ screen, edge, children }: StatusLineProps): ReactElement {
  return <View style={[styles.line, { [edge]: getStatusLineMargin(screen) }]}>{children}</View>;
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
