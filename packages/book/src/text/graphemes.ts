import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Segmentation starts this many code units before an offset, which exceeds any real grapheme. */
export const GRAPHEME_CONTEXT_LENGTH = 128;

/** Returns the last grapheme boundary at or before `offset`. */
export function snapToGrapheme(text: string, offset: number): number {
  if (offset >= text.length) return text.length;
  const contextOffset = Math.max(0, offset - GRAPHEME_CONTEXT_LENGTH);
  let boundary = contextOffset;
  for (const { index } of graphemeSegments(text.slice(contextOffset, offset + 2))) {
    if (contextOffset + index <= offset) boundary = contextOffset + index;
  }
  return boundary;
}
