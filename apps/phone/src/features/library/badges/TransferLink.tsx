import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from '../../../ui/tokens';
import { TONE_COLORS } from '../../../ui/tones';
import { Touchable } from '../../../ui/Touchable';
import { useRuntime } from '../../shell/RuntimeContext';
import type { TransferSummary } from './summarizeWatches';

/** The state and live progress of a transfer. It leads back to the Transfer screen. */
export function TransferLink({ transfer }: { transfer: TransferSummary }): ReactNode {
  const { id, state, watchName } = transfer;
  const { t } = useTranslation('library');
  const { progress } = useRuntime().transferQueue;
  const fraction = useStore(progress, (progressById) => progressById[id]?.fraction ?? 0);
  const hasFailed = state === 'failed';
  const { container, content } = TONE_COLORS[hasFailed ? 'warning' : 'accent'];
  const label = t(`transfer.${state}`, { watchName });
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/transfers/${id}`)}
      style={[styles.link, { backgroundColor: useColors()[container] }]}
    >
      {hasFailed && <Icon icon={TriangleAlert} size={16} color={content} />}
      <View style={styles.status}>
        <AppText variant="captionLabel" color={content}>
          {label}
        </AppText>
        {state === 'sending' && <ProgressBar fraction={fraction} label={label} />}
      </View>
      <Icon icon={ChevronRight} size={16} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.field,
    paddingHorizontal: spacing.md,
  },
  status: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});
