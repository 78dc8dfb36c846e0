import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getProgressAccessibilityProps } from './progressAccessibility';
import { radii, useColors } from './tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

/** Fills the width of its parent. */
export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const { accent, secondaryText } = useColors();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={styles.bar}>
      <View style={[styles.track, { backgroundColor: secondaryText }]} />
      <Animated.View style={[styles.bar, { backgroundColor: accent }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.pill, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.22 },
});
