import {
  findOverlappingRanges,
  getRangeLength,
  type PayloadEncoder,
  readFirstPart,
  subtractRanges,
  sumRangeLengths,
  type TextRange,
} from '@reader/protocol';
import { findPendingRanges, type Selection } from './selection';
import type { TransferContext } from './TransferContext';

export interface DeliveryPlan {
  /** The text to send. */
  ranges: TextRange[];
  /** Measured on one part, so that planning a large book takes no longer than a small one. */
  bytesPerChar: number;
  /** Estimated payload bytes of the text that the watch has not confirmed. */
  pendingBytes: number;
  fittingChapterCount: number;
}

export async function planDelivery(
  context: TransferContext,
  selection: Selection,
  encoder: PayloadEncoder,
  freeBytes: number,
): Promise<DeliveryPlan> {
  const { watchId, bookId, chapters } = selection;
  const bytesPerChar = await measureBytesPerChar(context, selection, encoder);
  const pendingRanges = await findPendingRanges(context, selection, encoder.layoutKey);

  // Text that replaces an older version needs no additional space.
  const copy = await context.copyRecorder.loadCopy(watchId, bookId);
  const newRanges = subtractRanges(pendingRanges, copy?.storedRanges ?? []);
  const limitOffset = findOffsetAfter(newRanges, freeBytes / bytesPerChar);

  return {
    // With nothing pending, one chapter still carries the title and prefs and gets a `saved`.
    ranges: pendingRanges.length > 0 ? pendingRanges : chapters.slice(0, 1),
    bytesPerChar,
    pendingBytes: Math.round(sumRangeLengths(pendingRanges) * bytesPerChar),
    fittingChapterCount: chapters.filter(({ endOffset }) => endOffset <= limitOffset).length,
  };
}

/** Encodes the first part of the chapter in the middle of the selected text. */
async function measureBytesPerChar(
  { bookRepository }: TransferContext,
  { bookId, chapters, selectedRanges }: Selection,
  encoder: PayloadEncoder,
): Promise<number> {
  const startOffset = findOffsetAfter(selectedRanges, sumRangeLengths(selectedRanges) / 2);
  const [chapter] = findOverlappingRanges(chapters, { startOffset, endOffset: startOffset + 1 });
  if (!chapter) return 1;
  const readText = (range: TextRange): Promise<string> => bookRepository.readText(bookId, range);
  const text = await readFirstPart(readText, chapter, encoder.maxPartCharCount);
  return encoder.encodePart(text).length / text.length;
}

/** Returns the offset after `charCount` characters of `ranges`, or Infinity at their end. */
function findOffsetAfter(ranges: readonly TextRange[], charCount: number): number {
  let remainingCount = Math.floor(charCount);
  for (const range of ranges) {
    if (remainingCount < getRangeLength(range)) return range.startOffset + remainingCount;
    remainingCount -= getRangeLength(range);
  }
  return Infinity;
}
