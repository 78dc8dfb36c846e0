import type { Chapter } from '@reader/book';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { IndexedChapter } from '../searchChapters';
import type { ChapterSelection } from '../selection/ChapterSelection';
import { SELECTION_BAR_HEIGHT } from '../selection/SelectionBar';

async function scrollToChapter(list: FlashListRef<IndexedChapter>, index: number): Promise<void> {
  if (index === 0) {
    list.scrollToTop();
    return;
  }
  const target = { index, viewOffset: -SELECTION_BAR_HEIGHT };
  // The first jump uses estimated row heights and can miss by several rows.
  await list.scrollToIndex(target);
  await list.scrollToIndex(target);
}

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
        if (listRef.current) void scrollToChapter(listRef.current, index);
      }),
    [selection, chapters],
  );
  return listRef;
}
