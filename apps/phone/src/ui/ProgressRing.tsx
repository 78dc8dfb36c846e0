import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getProgressAccessibilityProps } from './progressAccessibility';
import { type ColorName, useColors } from './tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

const STROKE_WIDTH = 5;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** In [0, 1]. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  size?: number;
  color?: ColorName;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  size = 172,
  color = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.separator} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
