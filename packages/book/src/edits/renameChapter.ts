import type { Chapter } from '../book';
import { formatTitle } from '../text/titles';
import { ChapterEditError } from './ChapterEditError';
import { getChapter } from './getChapter';

/** Collapses the whitespace of `newTitle` and truncates it to `MAX_TITLE_LENGTH`. */
export function renameChapter(
  chapters: readonly Chapter[],
  chapterId: string,
  newTitle: string,
): Chapter[] {
  const target = getChapter(chapters, chapterId);
  const title = formatTitle(newTitle);
  if (!title) throw new ChapterEditError('emptyTitle', 'newTitle must not be blank');
  const renamed = title === target.title ? target : { ...target, title, manuallyEdited: true };
  return chapters.map((chapter) => (chapter === target ? renamed : chapter));
}
