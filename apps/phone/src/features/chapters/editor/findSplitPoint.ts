import type { TextRange } from '@reader/protocol';
import { findPartLength } from '../../../../../../packages/protocol/src/transfer/groups/findPartLength';
import type { Passage } from '../text/passages';

const MAX_EXCERPT_LENGTH = 28;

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
  if (!hasTextBefore || textAfter === '') return null;

  const [firstLine = ''] = textAfter.split('\n', 1);
  const opening = firstLine.slice(0, findPartLength(firstLine, MAX_EXCERPT_LENGTH));
  return {
    offset: passage.endOffset - textAfter.length,
    excerpt: opening === firstLine ? opening : `${opening.trimEnd()}…`,
  };
}
