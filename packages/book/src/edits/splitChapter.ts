import type { Chapter } from '../book';
import { createChapter } from '../chapters/createChapter';
import { runTask } from '../Task';
import { countWords, countWordsInSteps } from '../text/countWords';
import { snapToGrapheme } from '../text/graphemes';
import { createExcerptTitle } from '../text/titles';
import { ChapterEditError } from './ChapterEditError';
import { getChapter } from './getChapter';

const CONTEXT_LENGTH = 512;

type TextRange = Pick<Chapter, 'startOffset' | 'endOffset'>;

/** Resolves to `[startOffset, endOffset)` of the book's text. */
export type TextReader = (range: TextRange) => Promise<string>;

interface Cut {
  offset: number;
  /** The title of the text after the cut. */
  title: string;
}

async function locateCut(
  chapter: Chapter,
  offset: number,
  readText: TextReader,
): Promise<Cut | null> {
  if (!(offset > chapter.startOffset && offset < chapter.endOffset)) return null;
  const startOffset = Math.max(chapter.startOffset, offset - CONTEXT_LENGTH);
  const endOffset = Math.min(chapter.endOffset, offset + CONTEXT_LENGTH);
  const context = await readText({ startOffset, endOffset });
  const cursorIndex = snapToGrapheme(context, offset - startOffset);
  const whitespaceLength = context.slice(cursorIndex).search(/\S/);
  if (whitespaceLength < 0 || !context.slice(0, cursorIndex).trim()) return null;
  const index = snapToGrapheme(context, cursorIndex + whitespaceLength);
  return {
    offset: startOffset + index,
    title: createExcerptTitle(context, index),
  };
}

/** A word that a split has cut counts where it starts, so that a merge can add the counts. */
async function countWordStarts(
  { startOffset, endOffset }: TextRange,
  readText: TextReader,
): Promise<number> {
  const overlapLength = Math.min(1, startOffset);
  const text = await readText({ startOffset: startOffset - overlapLength, endOffset });
  return (await runTask(countWordsInSteps(text))) - countWords(text.slice(0, overlapLength));
}

/**
 * Splits a chapter at the book offset `offset`, which moves back to a grapheme boundary and then
 * forward over whitespace. Reads the text around `offset`, and the shorter half to count its words.
 */
export async function splitChapter(
  chapters: readonly Chapter[],
  chapterId: string,
  offset: number,
  readText: TextReader,
): Promise<Chapter[]> {
  const chapter = getChapter(chapters, chapterId);
  const cut = await locateCut(chapter, offset, readText);
  if (!cut) {
    throw new ChapterEditError(
      'emptyChapter',
      `offset must have text on both sides within [${chapter.startOffset}, ${chapter.endOffset}), got ${offset}`,
    );
  }
  const first = { title: chapter.title, startOffset: chapter.startOffset, endOffset: cut.offset };
  const second = { title: cut.title, startOffset: cut.offset, endOffset: chapter.endOffset };
  const shorter = cut.offset < (chapter.startOffset + chapter.endOffset) / 2 ? first : second;
  const shorterWordCount = await countWordStarts(shorter, readText);
  const longerWordCount = chapter.wordCount - shorterWordCount;
  const halves = [first, second].map((half) => {
    const wordCount = half === shorter ? shorterWordCount : longerWordCount;
    return createChapter({ ...half, wordCount, manuallyEdited: true });
  });
  const index = chapters.indexOf(chapter);
  return [...chapters.slice(0, index), ...halves, ...chapters.slice(index + 1)];
}
