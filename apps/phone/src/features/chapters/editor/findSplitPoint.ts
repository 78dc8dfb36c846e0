import type { TextRange } from '@reader/protocol';
import type { Passage } from '../text/passages';

/** Four words, or 14 characters of a script that has no spaces. */
const EXCERPT_PATTERN = /^\S{1,14}(?: \S{1,14}){0,3}/u;

export interface SplitPoint {
  /** The book offset at which the new chapter starts. */
  offset: number;
  /** Its opening words. */
  excerpt: string;
}

/**
 * The new chapter starts at the first visible character from `cursorIndex`, an index into
 * `passage.text`. Returns null when one of the two chapters would have no text.
 */
export function findSplitPoint(
  chapter: TextRange,
  passage: Passage,
  cursorIndex: number,
): SplitPoint | null {
  const hasTextBefore =
    passage.startOffset > chapter.startOffset || passage.text.slice(0, cursorIndex).trim() !== '';
  const textAfter = passage.text.slice(cursorIndex).trimStart();
  const excerpt = EXCERPT_PATTERN.exec(textAfter)?.[0];
  if (!hasTextBefore || excerpt === undefined) return null;
  return { offset: passage.endOffset - textAfter.length, excerpt };
}
