import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { radii, spacing, useColors } from './tokens';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  /** Read by screen readers instead of `label`, when the icon carries part of the meaning. */
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({
  label,
  description = label,
  icon,
  tone = 'accent',
}: BadgeProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.badge, { backgroundColor: useColors()[container] }]}
    >
      {icon && <Icon icon={icon} size={13} color={content} strokeWidth={2.5} />}
      <AppText variant="caption" color={content} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.field,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, fontSize: 12, fontWeight: '500' },
});
