import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A message in place, with at most one action. */
export function Banner({
  message,
  icon = TriangleAlert,
  tone = 'warning',
  action,
}: BannerProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: useColors()[container] }]}>
      <Icon icon={icon} size={20} color={content} />
      <AppText role="alert" color={content} style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={content} style={styles.text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.group,
    paddingHorizontal: spacing.lg,
  },
  text: { fontSize: 15, lineHeight: 20 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '42%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
