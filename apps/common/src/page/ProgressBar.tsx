import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** Rounds down, so that only a finished text shows 100%. */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100 + 1e-9)}%`;
}

export function ProgressBar({ fraction, color, style }: ProgressBarProps): ReactElement {
  return (
    <View style={[styles.bar, style]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: color }]} />
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 3, borderRadius: 1.5, overflow: 'hidden' },
  track: { opacity: 0.28 },
});
