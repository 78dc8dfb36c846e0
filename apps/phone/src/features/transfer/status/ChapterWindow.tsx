import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { getWindowStartIndex } from './chapterQueue';
import { getChapterRowState, QueuedChapterRow } from './QueuedChapterRow';
import type { TransferDetails } from './TransferDetails';
import { useTransferChapters } from './useTransferChapters';

interface ChapterWindowProps {
  details: TransferDetails;
  /** Includes the row that opens the full list. */
  maxRowCount: number;
}

/** The chapters around the one in transit. */
export function ChapterWindow({ details, maxRowCount }: ChapterWindowProps): ReactNode {
  const { t } = useTranslation('transfer');
  const transferId = details.transfer.id;
  const chapters = useTransferChapters(transferId);
  const isTruncated = chapters.length > maxRowCount;
  const rowCount = isTruncated ? maxRowCount - 1 : maxRowCount;
  const startIndex = getWindowStartIndex(
    details.figures.ackedChapterCount,
    chapters.length,
    rowCount,
  );
  return (
    <Group>
      {chapters.slice(startIndex, startIndex + rowCount).map(({ id, title }, rowIndex) => (
        <QueuedChapterRow
          key={id}
          title={title}
          {...getChapterRowState(details, startIndex + rowIndex)}
        />
      ))}
      {isTruncated && (
        <ListRow
          title={t('allChapters', { count: chapters.length })}
          titleColor="accent"
          onPress={() => router.navigate(`/transfers/${transferId}/chapters`)}
        />
      )}
    </Group>
  );
}
