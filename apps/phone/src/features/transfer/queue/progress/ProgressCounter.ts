import {
  countPayloadBytes,
  findOverlappingRanges,
  getRangeLength,
  type GroupProgress,
  listParts,
  MAX_GROUP_CHAR_COUNT,
  type PartHeader,
  subtractRanges,
  sumRangeLengths,
  type TextRange,
  type TransferGroup,
} from '@reader/protocol';
import { clamp, sumBy } from 'es-toolkit';
import type { DeliveryPlan } from '../planDelivery';
import { findChaptersInRanges, type Selection } from '../selection';
import type { TransferProgress } from '../TransferQueue';

export type ProgressCounts = Omit<TransferProgress, 'secondsLeft' | 'link' | 'isWaitingForReader'>;

interface GroupCounts extends Omit<GroupProgress, 'groupIndex'> {
  parts: PartHeader[];
  byteCount: number;
}

/** Sums the progress of a plan's groups. Selected text outside the plan counts as acknowledged. */
export class ProgressCounter {
  private readonly groups: GroupCounts[] = [];
  private unbuiltRanges: TextRange[];
  private unackedRanges: TextRange[];

  constructor(
    private readonly selection: Pick<Selection, 'chapters' | 'selectedRanges'>,
    private readonly plan: Pick<DeliveryPlan, 'ranges' | 'bytesPerChar'>,
  ) {
    this.unbuiltRanges = plan.ranges;
    this.unackedRanges = plan.ranges;
  }

  addGroup({ header }: TransferGroup): void {
    const parts = listParts(header);
    this.groups.push({
      parts,
      byteCount: countPayloadBytes(parts),
      sentByteCount: 0,
      ackedByteCount: 0,
    });
    this.unbuiltRanges = subtractRanges(this.unbuiltRanges, parts);
  }

  addGroupProgress({ groupIndex, sentByteCount, ackedByteCount }: GroupProgress): void {
    const group = this.groups[groupIndex];
    if (!group) return;
    group.sentByteCount = Math.max(group.sentByteCount, sentByteCount);
    group.ackedByteCount = Math.max(group.ackedByteCount, ackedByteCount);
    this.unackedRanges = subtractRanges(this.unackedRanges, findAckedRanges(group));
  }

  getCounts(chaptersPerSend: number): ProgressCounts {
    const { groups, unbuiltRanges } = this;
    const { chapters, selectedRanges } = this.selection;
    const { ranges, bytesPerChar } = this.plan;
    const charCount = sumRangeLengths(selectedRanges);
    const unbuiltCharCount = sumRangeLengths(unbuiltRanges);
    const skippedBytes = (charCount - sumRangeLengths(ranges)) * bytesPerChar;
    const builtBytes = sumBy(groups, (group) => group.byteCount);

    const unackedOffset = this.unackedRanges[0]?.startOffset ?? Infinity;
    const unackedRange = { startOffset: unackedOffset, endOffset: Infinity };
    const unackedChapters = findOverlappingRanges(chapters, unackedRange);
    const [chapter] = unackedChapters;

    const unbuiltGroupCount = Math.max(
      findChaptersInRanges(chapters, unbuiltRanges).length / chaptersPerSend,
      unbuiltCharCount / MAX_GROUP_CHAR_COUNT,
    );
    const groupCount = groups.length + Math.ceil(unbuiltGroupCount);
    const ackedGroups = groups.filter((group) => group.ackedByteCount >= group.byteCount);

    return {
      bytesTotal: Math.round(skippedBytes + builtBytes + unbuiltCharCount * bytesPerChar),
      bytesSent: Math.round(skippedBytes + sumBy(groups, (group) => group.sentByteCount)),
      bytesAcked: Math.round(skippedBytes + sumBy(groups, (group) => group.ackedByteCount)),
      fraction: 1 - sumRangeLengths(this.unackedRanges) / charCount,
      ackedChapterCount: chapters.length - unackedChapters.length,
      chapterFraction: chapter
        ? (unackedOffset - chapter.startOffset) / getRangeLength(chapter)
        : 0,
      groupIndex: Math.min(ackedGroups.length, groupCount - 1),
      groupCount,
    };
  }
}

/** Converts acknowledged payload bytes to text, proportionally within each part. */
function findAckedRanges({ parts, ackedByteCount }: GroupCounts): TextRange[] {
  const ranges: TextRange[] = [];
  let remainingByteCount = ackedByteCount;
  for (const part of parts) {
    const { startOffset, len } = part;
    const charCount = Math.floor(getRangeLength(part) * clamp(remainingByteCount / len, 0, 1));
    if (charCount > 0) ranges.push({ startOffset, endOffset: startOffset + charCount });
    remainingByteCount -= len;
  }
  return ranges;
}
