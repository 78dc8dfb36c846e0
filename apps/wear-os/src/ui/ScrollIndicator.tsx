import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../services/ServicesContext';
import { colors } from './theme';

const TRACK_LENGTH = 56;
const MIN_THUMB_LENGTH = 12;
const EDGE_DISTANCE = 4;

interface ScrollIndicatorProps {
  scrollOffset: Animated.Value;
  maxOffset: number;
}

/** An arc along the right rim of a round screen, or a bar at the right edge of a square one. */
export function ScrollIndicator({ scrollOffset, maxOffset }: ScrollIndicatorProps): ReactNode {
  const { shape, width, height } = useServices().screen;
  if (maxOffset < 1) return null;

  const radius = width / 2 - EDGE_DISTANCE;
  const thumbLength = Math.max((TRACK_LENGTH * height) / (height + maxOffset), MIN_THUMB_LENGTH);
  const maxShift = (TRACK_LENGTH - thumbLength) / 2;
  const input = { inputRange: [0, maxOffset], extrapolate: 'clamp' as const };
  const angles = [`${-maxShift / radius}rad`, `${maxShift / radius}rad`];
  const transform =
    shape === 'round'
      ? [{ rotate: scrollOffset.interpolate({ ...input, outputRange: angles }) }]
      : [
          {
            translateY: scrollOffset.interpolate({ ...input, outputRange: [-maxShift, maxShift] }),
          },
        ];

  function getCenteredPath(length: number): string {
    if (shape === 'square') return `M${width - EDGE_DISTANCE} ${(height - length) / 2}v${length}`;
    const angle = length / 2 / radius;
    const rise = radius * Math.sin(angle);
    const startX = width / 2 + radius * Math.cos(angle);
    return `M${startX} ${height / 2 - rise}a${radius} ${radius} 0 0 1 0 ${2 * rise}`;
  }

  function renderStroke(length: number, color: string): ReactNode {
    return (
      <Svg width={width} height={height} fill="none" strokeWidth={3} strokeLinecap="round">
        <Path d={getCenteredPath(length)} stroke={color} />
      </Svg>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.indicator]}>
      {renderStroke(TRACK_LENGTH, colors.control)}
      <Animated.View style={[StyleSheet.absoluteFill, { transform }]}>
        {renderStroke(thumbLength, colors.text)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { overflow: 'hidden', pointerEvents: 'none' } });
