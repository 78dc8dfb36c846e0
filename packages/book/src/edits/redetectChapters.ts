import type { Chapter } from '../book';
import { buildChapters } from '../chapters/buildChapters';
import {
  type BookText,
  type DetectionPreset,
  findChapterStarts,
} from '../chapters/findChapterStarts';
import { runTask, scaleProgress, type Task, type TaskOptions } from '../Task';
import { ChapterEditError } from './ChapterEditError';

interface EditedBook extends BookText {
  chapters: readonly Chapter[];
}

function* detectChapters(book: EditedBook, preset: DetectionPreset): Task<Chapter[]> {
  const starts = yield* scaleProgress(findChapterStarts(book, preset), 0, 0.5);
  if (starts.length === 0) {
    throw new ChapterEditError('noMatches', `preset "${preset}" finds no heading in the text`);
  }
  // Front matter has no heading to take a title from, so it keeps the one that it has.
  const [firstChapter] = book.chapters;
  const frontTitle = firstChapter?.endOffset === starts[0]?.offset ? firstChapter?.title : '';
  return yield* scaleProgress(buildChapters(book.text, starts, frontTitle ?? ''), 0.5, 1);
}

/** Replaces all chapters, manual edits included. A chapter whose range stays keeps its id. */
export function redetectChapters(
  book: EditedBook,
  preset: DetectionPreset,
  options?: TaskOptions,
): Promise<Chapter[]> {
  return runTask(detectChapters(book, preset), options);
}
