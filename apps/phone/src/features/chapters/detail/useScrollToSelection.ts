import type { Chapter } from '@reader/book';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { IndexedChapter } from '../searchChapters';
import type { ChapterSelection } from '../selection/ChapterSelection';
import { SELECTION_BAR_HEIGHT } from '../selection/SelectionBar';

/** Returns the ref for a list of `chapters`, which then scrolls to a chosen range or to Next. */
export function useScrollToSelection(
  selection: ChapterSelection,
  chapters: readonly Chapter[],
): RefObject<FlashListRef<IndexedChapter> | null> {
  const listRef = useRef<FlashListRef<IndexedChapter>>(null);
  useEffect(
    () =>
      selection.choice.subscribe(({ mode }) => {
        if (mode !== 'next' && mode !== 'range') return;
        const { chapterIds } = selection.state.getState();
        const index = chapters.findIndex(({ id }) => chapterIds.has(id));
        if (index === 0) listRef.current?.scrollToTop();
        else void listRef.current?.scrollToIndex({ index, viewOffset: -SELECTION_BAR_HEIGHT });
      }),
    [selection, chapters],
  );
  return listRef;
}
