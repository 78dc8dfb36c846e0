import type { Chapter } from '../book';
import { scaleProgress, type Task } from '../Task';
import { countWords, countWordsInSteps } from '../text/countWords';
import { createExcerptTitle, formatTitle } from '../text/titles';
import type { ChapterStart } from './ChapterStart';
import { createChapter } from './createChapter';

/** A title line, a byline or a dedication is too short to be a chapter. */
const MAX_TITLE_PAGE_WORD_COUNT = 30;
const MAX_TITLE_PAGE_LENGTH = 400;

function coverFrontMatter(text: string, starts: ChapterStart[], title: string): ChapterStart[] {
  const [firstStart] = starts;
  const isTitlePage =
    firstStart &&
    firstStart.offset <= MAX_TITLE_PAGE_LENGTH &&
    countWords(text.slice(0, firstStart.offset)) <= MAX_TITLE_PAGE_WORD_COUNT;
  if (isTitlePage) return [{ ...firstStart, offset: 0 }, ...starts.slice(1)];
  return [{ offset: 0, title }, ...starts];
}

/** Returns chapters that cover `text` exactly. `frontTitle` names the text before the first start. */
export function* buildChapters(
  text: string,
  starts: ChapterStart[],
  frontTitle: string,
): Task<Chapter[]> {
  const allStarts = coverFrontMatter(text, starts, frontTitle);
  const chapters: Chapter[] = [];
  for (const [index, start] of allStarts.entries()) {
    const startOffset = start.offset;
    const endOffset = allStarts[index + 1]?.offset ?? text.length;
    const countChapterWords = countWordsInSteps(text.slice(startOffset, endOffset));
    const wordCount = yield* scaleProgress(
      countChapterWords,
      startOffset / text.length,
      endOffset / text.length,
    );
    const title = formatTitle(start.title) || createExcerptTitle(text, startOffset);
    chapters.push(
      createChapter({ title, startOffset, endOffset, wordCount, manuallyEdited: false }),
    );
  }
  return chapters;
}
