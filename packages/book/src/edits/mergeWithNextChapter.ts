import type { Chapter } from '../book';
import { createChapter } from '../chapters/createChapter';
import { ChapterEditError } from './ChapterEditError';
import { getChapter } from './getChapter';

/** The merged chapter has the title of the first. */
export function mergeWithNextChapter(chapters: readonly Chapter[], chapterId: string): Chapter[] {
  const first = getChapter(chapters, chapterId);
  const index = chapters.indexOf(first);
  const second = chapters[index + 1];
  if (!second) {
    throw new ChapterEditError('noNextChapter', `chapterId "${chapterId}" is the last chapter`);
  }
  const merged = createChapter({
    title: first.title,
    startOffset: first.startOffset,
    endOffset: second.endOffset,
    wordCount: first.wordCount + second.wordCount,
    manuallyEdited: true,
  });
  return [...chapters.slice(0, index), merged, ...chapters.slice(index + 2)];
}
