import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Separator } from '../../../ui/Separator';
import { spacing } from '../../../ui/tokens';
import { MissingTransferScreen } from './MissingTransferScreen';
import { getChapterRowState, QueuedChapterRow } from './QueuedChapterRow';
import type { TransferDetails } from './TransferDetails';
import { useTransferChapters } from './useTransferChapters';
import { useTransferDetails } from './useTransferDetails';

function ChapterList({ details }: { details: TransferDetails }): ReactNode {
  const { transfer, figures } = details;
  const chapters = useTransferChapters(transfer.id);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const isComplete = figures.ackedChapterCount === transfer.chapterCount;
  const [initialIndex] = useState(isComplete ? 0 : Math.max(figures.ackedChapterCount - 1, 0));
  if (chapters.length === 0) return null;
  return (
    <FlashList
      data={chapters}
      initialScrollIndex={initialIndex}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <QueuedChapterRow title={item.title} {...getChapterRowState(details, index)} />
      )}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

export function TransferChaptersScreen(): ReactNode {
  const details = useTransferDetails();
  if (!details) return <MissingTransferScreen />;
  return (
    <Screen>
      <ScreenHeader title={details.book.title} />
      <ChapterList details={details} />
    </Screen>
  );
}
