import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { spacing } from '../../../ui/tokens';
import { useIsCompactWidth } from '../../../ui/useIsCompactWidth';
import { type ChapterStatus, getChapterStatus } from './chapterQueue';
import type { TransferDetails } from './TransferDetails';

interface QueuedChapterRowProps {
  title: string;
  status: ChapterStatus;
  /** The acknowledged fraction while `status` is `sending`, and otherwise 0. */
  fraction: number;
}

export function getChapterRowState(
  { transfer, figures }: TransferDetails,
  index: number,
): Omit<QueuedChapterRowProps, 'title'> {
  const status = getChapterStatus(index, figures.ackedChapterCount, transfer.state);
  return { status, fraction: status === 'sending' ? figures.chapterFraction : 0 };
}

export const QueuedChapterRow = memo(function QueuedChapterRow({
  title,
  status,
  fraction,
}: QueuedChapterRowProps): ReactNode {
  const { t } = useTranslation('transfer');
  const statusText = t(`chapterStatus.${status}`);
  return (
    <View accessible role="group" aria-label={`${title}, ${statusText}`} style={styles.row}>
      <AppText
        variant="chapterTitle"
        numberOfLines={useIsCompactWidth() ? 2 : 1}
        style={styles.title}
      >
        {title}
      </AppText>
      {status === 'received' && <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />}
      {status === 'sending' && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={statusText} />
        </View>
      )}
      {(status === 'queued' || status === 'notSent') && (
        <AppText variant="caption" color="secondaryText">
          {statusText}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, marginVertical: spacing.sm },
  progress: { width: 64 },
});
