import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const LINE_HEIGHT = 20;

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A message in place, with at most one action. The action moves below a message that is long. */
export function Banner({
  message,
  icon = TriangleAlert,
  tone = 'warning',
  action,
}: BannerProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[container] }]}>
      <View style={styles.column}>
        <Icon icon={icon} size={LINE_HEIGHT} color={content} />
      </View>
      <View style={[styles.column, styles.body]}>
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
    </View>
  );
}

/** Extends one line of text to the minimum target size. */
const targetPadding = (MIN_TARGET_SIZE - LINE_HEIGHT) / 2;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radii.group,
    paddingHorizontal: spacing.lg,
  },
  column: { paddingVertical: targetPadding },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  text: { fontSize: 15, lineHeight: LINE_HEIGHT },
  message: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: targetPadding,
    marginVertical: -targetPadding,
  },
});
