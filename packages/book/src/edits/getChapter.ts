import type { Chapter } from '../book';
import { ChapterEditError } from './ChapterEditError';

export function getChapter(chapters: readonly Chapter[], chapterId: string): Chapter {
  const chapter = chapters.find(({ id }) => id === chapterId);
  if (!chapter) {
    throw new ChapterEditError('unknownChapter', `chapterId "${chapterId}" is not in chapters`);
  }
  return chapter;
}
