import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control that contains it has the accessibility label. */
export function Icon({
  icon: IconComponent,
  size = 22,
  color = 'text',
  strokeWidth = 1.9,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
