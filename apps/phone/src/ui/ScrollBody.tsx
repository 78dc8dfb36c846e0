import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing, useColors } from './tokens';

interface ScrollBodyProps extends ScrollViewProps {
  /** The scroll view ends at a footer, not at the edge of the screen or the tab bar. */
  hasFooter?: boolean;
}

/** A scroll view with a line at each edge that can hide content. */
export function ScrollBody({ hasFooter = false, ...scrollViewProps }: ScrollBodyProps): ReactNode {
  const { separator } = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + spacing.sm;
  const borderColors = {
    borderTopColor: isScrolled ? separator : 'transparent',
    borderBottomColor: hasFooter && isOverflowing ? separator : 'transparent',
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.body, borderColors]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ body: { borderTopWidth: 1, borderBottomWidth: 1 } });
