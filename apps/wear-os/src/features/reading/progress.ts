import type { TextRange, WatchBook } from '@reader/protocol';
import { clamp } from 'es-toolkit';

export function containsOffset(range: TextRange, offset: number): boolean {
  return offset >= range.startOffset && offset < range.endOffset;
}

/** Returns the fraction of `range` that precedes `offset`. */
export function getRangeFraction({ startOffset, endOffset }: TextRange, offset: number): number {
  return clamp((offset - startOffset) / (endOffset - startOffset), 0, 1);
}

export function getBookFraction(book: WatchBook): number {
  return getRangeFraction({ startOffset: 0, endOffset: book.charCount }, book.readingOffset);
}
