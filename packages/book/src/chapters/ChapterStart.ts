import { createExcerptTitle } from '../text/titles';

export interface ChapterStart {
  offset: number;
  /** Of any length. */
  title: string;
}

export function createUntitledStart(text: string, offset: number): ChapterStart {
  return { offset, title: createExcerptTitle(text, offset) };
}
