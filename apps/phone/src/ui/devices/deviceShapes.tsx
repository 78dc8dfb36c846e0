import type { WatchFamily } from '@reader/protocol';
import type { ReactNode } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

export type DeviceKind = WatchFamily | 'phone';

/** A drawn device looks the same in both color schemes. */
export const DEVICE_COLORS = {
  case: '#6B6E75',
  bezel: '#2A2B2E',
  tick: '#8A8D93',
  screen: '#000000',
  text: '#EAE5DC',
  icon: '#8FD0BE',
};

const GARMIN_BUTTON_ANGLES = [-30, 30, 150, 180, 210];
const caseProps = { fill: DEVICE_COLORS.screen, stroke: DEVICE_COLORS.case, strokeWidth: 2.5 };

/** Each shape is centered on the origin of a 100 by 100 view box. */
export const DEVICE_SHAPES: Record<DeviceKind, ReactNode> = {
  fitness: (
    <G fill={DEVICE_COLORS.case}>
      {GARMIN_BUTTON_ANGLES.map((angle) => (
        <Rect
          key={angle}
          width={7}
          height={7}
          rx={1.5}
          transform={`rotate(${angle}) translate(29 -3.5)`}
        />
      ))}
      <Circle r={32} {...caseProps} fill={DEVICE_COLORS.bezel} />
      <Circle
        r={28}
        fill="none"
        stroke={DEVICE_COLORS.tick}
        strokeWidth={2}
        strokeDasharray={[0.8, 13.86]}
      />
      <Circle r={25} fill={DEVICE_COLORS.screen} />
    </G>
  ),
  phoneMaker: (
    <G fill={DEVICE_COLORS.case}>
      <Rect transform="translate(25 -16)" width={6} height={11} rx={2} />
      <Rect transform="translate(25 2)" width={3.6} height={15} rx={1.2} />
      <Rect transform="translate(-26 -31)" width={52} height={62} rx={15} {...caseProps} />
    </G>
  ),
  openPlatform: (
    <G fill={DEVICE_COLORS.case}>
      <Rect transform="translate(30 -5)" width={6.5} height={10} rx={2.5} />
      <Circle r={31} {...caseProps} />
    </G>
  ),
  phone: (
    <G fill={DEVICE_COLORS.case}>
      <Rect transform="translate(22 -20)" width={3.6} height={14} rx={1.2} />
      <Rect transform="translate(-23 -45)" width={46} height={90} rx={10} {...caseProps} />
      <Rect transform="translate(-7 -40)" width={14} height={4} rx={2} fill={DEVICE_COLORS.bezel} />
      <Rect transform="translate(-8 39)" width={16} height={1.5} rx={0.75} />
    </G>
  ),
};
