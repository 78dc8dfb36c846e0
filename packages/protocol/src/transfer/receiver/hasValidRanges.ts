import { type BookMessage, MAX_PART_CHAR_COUNT, type TextRange } from '../../messages';
import { listParts } from '../groups/listParts';
import { getRangeLength } from '../textRanges';

/** More than a header of `MAX_HEADER_BYTES` can list. */
const MAX_PART_COUNT = 100;

/** Checks the relations between a header's ranges, which its schema does not express. */
export function hasValidRanges(header: BookMessage): boolean {
  const parts = listParts(header);
  return (
    parts.length <= MAX_PART_COUNT &&
    parts.every((part) => getRangeLength(part) <= MAX_PART_CHAR_COUNT) &&
    areAscendingWithin(header.chapters, { startOffset: 0, endOffset: header.charCount }) &&
    header.chapters.every((chapter) => areAscendingWithin(chapter.parts, chapter))
  );
}

function areAscendingWithin(ranges: readonly TextRange[], bounds: TextRange): boolean {
  let previousEndOffset = bounds.startOffset;
  for (const { startOffset, endOffset } of ranges) {
    if (startOffset < previousEndOffset || endOffset <= startOffset) return false;
    previousEndOffset = endOffset;
  }
  return previousEndOffset <= bounds.endOffset;
}
