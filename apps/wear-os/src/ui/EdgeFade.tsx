import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  opaqueHeight: number;
  fadeHeight: number;
  color: string;
}

/** Hides scrolling content under the clock or the footer. */
export function EdgeFade({ edge, opaqueHeight, fadeHeight, color }: EdgeFadeProps): ReactElement {
  const gradientId = useId();
  const height = opaqueHeight + fadeHeight;
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];

  return (
    <View style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={opaqueHeight / height} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
