import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radii, useColors } from './tokens';
import { type Tone, TONE_COLORS } from './tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  const backgroundColor = useColors()[container];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={content} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
