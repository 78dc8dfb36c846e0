import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DEVICE_COLORS, DEVICE_SHAPES, type DeviceKind } from './deviceShapes';

const STRAP_PATH =
  'M-20 -24 Q-16 -32 -16 -45 Q-16 -50 -11 -50 H11 Q16 -50 16 -45 Q16 -32 20 -24 ' +
  'V24 Q16 32 16 45 Q16 50 11 50 H-11 Q-16 50 -16 45 Q-16 32 -20 24 Z';
const TEXT_LINES_PATH = 'M-11 -12 H11 M-16 -4 H16 M-16 4 H16 M-11 12 H5';
const STRAP_COLORS: Partial<Record<DeviceKind, string>> = {
  fitness: '#4F7396',
  phoneMaker: '#C0704A',
  openPlatform: '#5E8C7D',
};
const ASPECT_RATIO = 0.76;
const ICON_HEIGHT_FRACTION = 0.26;

interface DeviceIllustrationProps {
  device: DeviceKind;
  height: number;
  /** Replaces the lines of text on the screen. */
  icon?: LucideIcon;
}

/** A decorative drawing of a watch or a phone. */
export function DeviceIllustration({
  device,
  height,
  icon: ScreenIcon,
}: DeviceIllustrationProps): ReactNode {
  const strapColor = STRAP_COLORS[device];
  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="-38 -50 76 100">
        {strapColor !== undefined && <Path d={STRAP_PATH} fill={strapColor} />}
        {DEVICE_SHAPES[device]}
        {!ScreenIcon && (
          <Path
            d={TEXT_LINES_PATH}
            stroke={DEVICE_COLORS.text}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {ScreenIcon && (
        <View style={styles.screen}>
          <ScreenIcon size={height * ICON_HEIGHT_FRACTION} color={DEVICE_COLORS.icon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
