import type { Chapter } from '../book';
import { createChapter } from '../chapters/createChapter';
import { countWords } from '../text/countWords';
import { snapToGrapheme } from '../text/graphemes';
import { createExcerptTitle } from '../text/titles';
import { ChapterEditError } from './ChapterEditError';
import { getChapter } from './getChapter';

export type TextReader = (range: { startOffset: number; endOffset: number }) => Promise<string>;

/** Splits a chapter at the book offset `offset`, snapped back to a grapheme boundary. */
export async function splitChapter(
  chapters: readonly Chapter[],
  chapterId: string,
  offset: number,
  readText: TextReader,
): Promise<Chapter[]> {
  const target = getChapter(chapters, chapterId);
  const text = await readText(target);
  const index = snapToGrapheme(text, offset - target.startOffset);
  if (!text.slice(0, index).trim() || !text.slice(index).trim()) {
    throw new ChapterEditError('emptyChapter', `offset ${offset} leaves a chapter without text`);
  }
  const wordCount = countWords(text.slice(0, index));
  const endOffset = target.startOffset + index;
  const halves = [
    createChapter({ ...target, endOffset, wordCount, manuallyEdited: true }),
    createChapter({
      title: createExcerptTitle(text, index),
      startOffset: endOffset,
      endOffset: target.endOffset,
      wordCount: target.wordCount - wordCount,
      manuallyEdited: true,
    }),
  ];
  return chapters.flatMap((chapter) => (chapter === target ? halves : chapter));
}
