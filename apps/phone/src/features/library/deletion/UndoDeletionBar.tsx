import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../../ui/AppText';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAnnouncement } from '../../../ui/useAnnouncement';

interface UndoDeletionBarProps {
  title: string;
  onUndo: () => void;
}

export function UndoDeletionBar({ title, onUndo }: UndoDeletionBarProps): ReactNode {
  const { t } = useTranslation('library');
  const backgroundColor = useColors().text;
  const message = t('deletion.deleted', { title });

  useAnnouncement(message);

  return (
    <Animated.View entering={FadeInDown.duration(200)} style={[styles.bar, { backgroundColor }]}>
      <View style={styles.text}>
        <AppText variant="label" color="background" numberOfLines={1}>
          {message}
        </AppText>
        <AppText variant="caption" color="fill">
          {t('deletion.copiesStay')}
        </AppText>
      </View>
      <Touchable onPress={onUndo} style={styles.action}>
        <AppText variant="label" color="accentContainer">
          {t('deletion.undo')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.group,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.24)',
  },
  text: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  action: {
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
