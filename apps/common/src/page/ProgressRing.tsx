import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  /** Outer diameter. */
  size: number;
  strokeWidth: number;
  /** In [0, 1], drawn clockwise from the top. */
  fraction: number;
  color: string;
  trackOpacity?: number;
}

export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color,
  trackOpacity = 0.22,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: color, strokeWidth };

  return (
    <Svg width={size} height={size}>
      <Circle {...circle} strokeOpacity={trackOpacity} />
      <Circle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={[circumference * fraction, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
