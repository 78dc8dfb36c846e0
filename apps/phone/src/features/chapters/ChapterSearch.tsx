import type { Chapter } from '@reader/book';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../ui/SearchBar';
import { SearchableChapterList } from './SearchableChapterList';
import type { IndexedChapter } from './searchChapters';

interface ChapterSearchProps {
  chapters: readonly Chapter[];
  renderChapter: ListRenderItem<IndexedChapter>;
  initialScrollIndex?: number;
  onClose?: () => void;
}

/** A search bar above the chapters that match it. */
export function ChapterSearch(props: ChapterSearchProps): ReactNode {
  const { chapters, renderChapter, initialScrollIndex, onClose } = props;
  const { t } = useTranslation('bookDetail');
  const listRef = useRef<FlashListRef<IndexedChapter>>(null);
  const [query, setQuery] = useState('');

  function changeQuery(newQuery: string): void {
    listRef.current?.scrollToTop();
    setQuery(newQuery);
  }

  return (
    <>
      <SearchBar label={t('search')} query={query} onChangeQuery={changeQuery} onClose={onClose} />
      <SearchableChapterList
        ref={listRef}
        chapters={chapters}
        query={query}
        renderItem={renderChapter}
        initialScrollIndex={query === '' ? initialScrollIndex : undefined}
      />
    </>
  );
}
