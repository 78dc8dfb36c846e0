import type { FileStore } from '@reader/platform';
import type { TextRange } from '@reader/protocol';

/**
 * Segment N holds the code units from N * SEGMENT_LENGTH, as a JSON string. JSON escapes the
 * halves of a surrogate pair that a boundary separates, which plain UTF-8 cannot represent.
 */
const SEGMENT_LENGTH = 64_000;

export function countSegments(text: string): number {
  return Math.ceil(text.length / SEGMENT_LENGTH);
}

function getSegmentPath(bookDirectory: string, segmentIndex: number): string {
  return `${bookDirectory}/text/${segmentIndex}.json`;
}

export function writeSegment(
  fileStore: FileStore,
  bookDirectory: string,
  text: string,
  segmentIndex: number,
): Promise<void> {
  const segment = text.slice(segmentIndex * SEGMENT_LENGTH, (segmentIndex + 1) * SEGMENT_LENGTH);
  return fileStore.writeFile(getSegmentPath(bookDirectory, segmentIndex), JSON.stringify(segment));
}

/** Reads only the segments that overlap the range, and calls `onSegmentRead` after each. */
export async function readTextRange(
  fileStore: FileStore,
  bookDirectory: string,
  { startOffset, endOffset }: TextRange,
  onSegmentRead: () => Promise<void>,
): Promise<string> {
  const slices: string[] = [];
  const firstIndex = Math.floor(startOffset / SEGMENT_LENGTH);
  for (let index = firstIndex; index * SEGMENT_LENGTH < endOffset; index++) {
    const path = getSegmentPath(bookDirectory, index);
    const json = await fileStore.readText(path);
    if (json === null) throw new Error(`Text segment "${path}" does not exist`);
    const segment = JSON.parse(json) as string;
    const segmentOffset = index * SEGMENT_LENGTH;
    slices.push(segment.slice(Math.max(startOffset - segmentOffset, 0), endOffset - segmentOffset));
    await onSegmentRead();
  }
  return slices.join('');
}
