import type { Chapter } from '@reader/book';
import { createTextMatcher } from '../library/createTextMatcher';

export interface IndexedChapter {
  chapter: Chapter;
  /** Zero-based, in the whole book. */
  index: number;
}

/** Returns the chapters whose title contains `query`, or whose one-based number equals it. */
export function searchChapters(chapters: readonly Chapter[], query: string): IndexedChapter[] {
  const matchesQuery = createTextMatcher(query);
  return chapters
    .map((chapter, index) => ({ chapter, index }))
    .filter(({ chapter, index }) => matchesQuery(chapter.title) || index + 1 === Number(query));
}
