import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Watch } from '../../../storage/rows/watch';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useRuntime } from '../../shell/RuntimeContext';
import { openWatchPicker } from '../../transfer/openWatchPicker';

export function SendNextButton({ bookId, watch }: { bookId: string; watch: Watch }): ReactNode {
  const { t } = useTranslation('library');
  const { watchCopies } = useRuntime();

  async function sendNextChapters(): Promise<void> {
    const chapterIds = await watchCopies
      .findNextChapterIds(watch.id, bookId, watch.chaptersPerSend)
      .catch(() => []);
    // Book Detail shows why there are none: the watch has the ending, or the book is unreadable.
    if (chapterIds.length === 0) router.navigate(`/books/${bookId}`);
    else openWatchPicker({ bookId, chapterIds, watchId: watch.id });
  }

  return (
    <Touchable onPress={() => void sendNextChapters()} style={styles.button}>
      <AppText variant="label" color="accent" style={styles.label}>
        {t('reading.sendNext')}
      </AppText>
      <Icon icon={ArrowRight} size={17} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The touch target extends into the card's padding.
    marginBottom: -spacing.md,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
