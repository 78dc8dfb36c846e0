import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Follows `fraction` smoothly. With reduced motion, Reanimated skips the animation. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: 250, easing: Easing.out(Easing.quad) }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
