import type { WatchScreen } from '@reader/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CASE_COLOR = '#55565A';
const CASE_WIDTH_RATIO = 0.018;
const GLASS_WIDTH_RATIO = 0.018;
const CORNER_RADIUS_RATIO = 0.21;

interface WatchBezelProps {
  screen: WatchScreen;
  /** The outer height. */
  size: number;
  /** Laid out at the size of `screen`, then scaled to fit. */
  children: ReactNode;
}

export function WatchBezel({ screen, size, children }: WatchBezelProps): ReactNode {
  const borderWidth = size * CASE_WIDTH_RATIO;
  const padding = size * GLASS_WIDTH_RATIO;
  const scale = (size - 2 * (borderWidth + padding)) / screen.height;
  const borderRadius = screen.shape === 'round' ? size / 2 : size * CORNER_RADIUS_RATIO;
  const displayStyle = {
    width: screen.width * scale,
    height: screen.height * scale,
    borderRadius: borderRadius - borderWidth - padding,
  };
  return (
    <View style={[styles.watchCase, { borderWidth, borderRadius, padding }]}>
      <View style={[styles.display, displayStyle]}>
        <View style={{ width: screen.width, height: screen.height, transform: [{ scale }] }}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  watchCase: {
    alignSelf: 'center',
    borderColor: CASE_COLOR,
    backgroundColor: 'black',
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  },
  display: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
