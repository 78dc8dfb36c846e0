import type { Chapter } from '@reader/book';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NoSearchResults } from '../../ui/NoSearchResults';
import { type IndexedChapter, searchChapters } from './searchChapters';

/** About three rows beyond each edge. A jump or a tap on All renders every drawn row. */
const DRAW_DISTANCE = 200;

interface SearchableChapterListProps extends Omit<FlashListProps<IndexedChapter>, 'data'> {
  chapters: readonly Chapter[];
  query: string;
  ref?: Ref<FlashListRef<IndexedChapter>>;
}

export function SearchableChapterList({
  chapters,
  query,
  ...listProps
}: SearchableChapterListProps): ReactNode {
  const { t } = useTranslation('bookDetail');
  const matches = useMemo(() => searchChapters(chapters, query), [chapters, query]);
  return (
    <FlashList
      data={matches}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ chapter }) => chapter.id}
      ListEmptyComponent={
        <NoSearchResults title={t('noResults.title')} message={t('noResults.message', { query })} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
