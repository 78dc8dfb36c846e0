import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { useLibrary } from '../../library/LibraryContext';
import { openWatchPicker } from '../../transfer/openWatchPicker';
import type { ChaptersProps } from '../withRouteChapters';

export function SendButton({ book, chapters }: ChaptersProps): ReactNode {
  const { t } = useTranslation('bookDetail');
  const { chapterIds: selectedIds } = useStore(useLibrary().getChapterSelection(book.id).state);
  const count = selectedIds.size;

  function sendChapters(): void {
    const chapterIds = chapters.map(({ id }) => id).filter((id) => selectedIds.has(id));
    openWatchPicker({ bookId: book.id, chapterIds });
  }

  return (
    <Button
      label={count > 0 ? t('send', { count }) : t('nothingSelected')}
      icon={count > 0 ? Watch : undefined}
      isDisabled={count === 0}
      onPress={sendChapters}
    />
  );
}
