import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Animated } from 'react-native';
import { useServices } from '../services/ServicesContext';

/** `distance` from the center is a fraction of the radius. `shift` toward it, in dp, closes gaps. */
const KEYFRAMES = [
  { distance: 1.1, scale: 0.5, shift: 17, opacity: 0.3 },
  { distance: 0.6, scale: 0.8, shift: 4, opacity: 1 },
  { distance: 0.24, scale: 1, shift: 0, opacity: 1 },
  { distance: -0.24, scale: 1, shift: 0, opacity: 1 },
  { distance: -0.6, scale: 0.8, shift: -4, opacity: 1 },
  { distance: -1.1, scale: 0.5, shift: -17, opacity: 0.3 },
];

interface ScalingItemProps {
  top: number;
  height: number;
  scrollOffset: Animated.Value;
  children: ReactNode;
}

/** Shrinks a list item toward the top and bottom of a round screen, so that it stays inside. */
export function ScalingItem({
  top,
  height,
  scrollOffset,
  children,
}: ScalingItemProps): ReactElement {
  const { screen } = useServices();

  const animatedStyle = useMemo(() => {
    if (screen.shape === 'square') return null;
    const radius = screen.height / 2;
    const centeredOffset = top + height / 2 - radius;
    const inputRange = KEYFRAMES.map(({ distance }) => centeredOffset - distance * radius);
    const interpolateKeyframes = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      scrollOffset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
    return {
      opacity: interpolateKeyframes(KEYFRAMES.map(({ opacity }) => opacity)),
      transform: [
        { translateY: interpolateKeyframes(KEYFRAMES.map(({ shift }) => -shift)) },
        { scale: interpolateKeyframes(KEYFRAMES.map(({ scale }) => scale)) },
      ],
    };
  }, [screen, top, height, scrollOffset]);

  return <Animated.View style={[{ height }, animatedStyle]}>{children}</Animated.View>;
}
