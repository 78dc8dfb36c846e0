import { sortBy, sumBy } from 'es-toolkit';
import type { TextRange } from '../messages';

// Unless a function says otherwise, a list of ranges is ascending and has no overlaps.

export function getRangeLength({ startOffset, endOffset }: TextRange): number {
  return endOffset - startOffset;
}

export function sumRangeLengths(ranges: readonly TextRange[]): number {
  return sumBy(ranges, getRangeLength);
}

/** Returns the elements of `ranges` that share at least one offset with `range`. */
export function findOverlappingRanges<Range extends TextRange>(
  ranges: readonly Range[],
  range: TextRange,
): Range[] {
  const startIndex = findFirstIndex(ranges, ({ endOffset }) => endOffset > range.startOffset);
  const endIndex = findFirstIndex(ranges, ({ startOffset }) => startOffset >= range.endOffset);
  return ranges.slice(startIndex, endIndex);
}

/** Returns how many of `ranges` lie completely within `bounds`. */
export function countRangesWithin(ranges: readonly TextRange[], bounds: TextRange): number {
  const startIndex = findFirstIndex(ranges, ({ startOffset }) => startOffset >= bounds.startOffset);
  const endIndex = findFirstIndex(ranges, ({ endOffset }) => endOffset > bounds.endOffset);
  return Math.max(endIndex - startIndex, 0);
}

/** Sorts `ranges`, which can be in any order, and joins those that overlap or touch. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { startOffset, endOffset } of sortBy(ranges, ['startOffset'])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startOffset <= lastRange.endOffset) {
      lastRange.endOffset = Math.max(lastRange.endOffset, endOffset);
    } else {
      mergedRanges.push({ startOffset, endOffset });
    }
  }
  return mergedRanges;
}

/** Cuts `removedRanges` out of `ranges`. Each remainder keeps the other fields of its range. */
export function subtractRanges<Range extends TextRange>(
  ranges: readonly Range[],
  removedRanges: readonly TextRange[],
): Range[] {
  const remainders: Range[] = [];
  for (const range of ranges) {
    let startOffset = range.startOffset;
    for (const removedRange of findOverlappingRanges(removedRanges, range)) {
      if (removedRange.startOffset > startOffset) {
        remainders.push({ ...range, startOffset, endOffset: removedRange.startOffset });
      }
      startOffset = removedRange.endOffset;
    }
    if (startOffset < range.endOffset) remainders.push({ ...range, startOffset });
  }
  return remainders;
}

/** Clips `ranges` to `keptRanges`. Each result keeps the other fields of its range. */
export function intersectRanges<Range extends TextRange>(
  ranges: readonly Range[],
  keptRanges: readonly TextRange[],
): Range[] {
  return subtractRanges(ranges, subtractRanges(ranges, keptRanges));
}

export function isRangeCovered(range: TextRange, coveringRanges: readonly TextRange[]): boolean {
  return subtractRanges([range], coveringRanges).length === 0;
}

/** For each offset the highest `revision` wins, and `newRanges` wins a tie. */
export function overlayRanges<Range extends TextRange & { revision: number }>(
  oldRanges: readonly Range[],
  newRanges: readonly Range[],
): Range[] {
  const winningRanges = newRanges.flatMap((newRange) => {
    const laterRanges = oldRanges.filter(({ revision }) => revision > newRange.revision);
    return subtractRanges([newRange], laterRanges);
  });
  return sortBy([...subtractRanges(oldRanges, winningRanges), ...winningRanges], ['startOffset']);
}

/** Binary search. `predicate` is false for a prefix of `ranges` and true for the rest. */
function findFirstIndex(
  ranges: readonly TextRange[],
  predicate: (range: TextRange) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleRange = ranges[middleIndex];
    if (middleRange && predicate(middleRange)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
