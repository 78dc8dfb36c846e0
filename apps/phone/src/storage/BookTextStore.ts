import { createTimeSlicer, type FileStore } from '@reader/platform';
import type { TextRange } from '@reader/protocol';
import { FileCache } from './FileCache';

/**
 * Segment N holds the code units from N * SEGMENT_LENGTH, as a JSON string. JSON escapes the
 * halves of a surrogate pair that a boundary separates, which plain UTF-8 cannot represent.
 */
const SEGMENT_LENGTH = 64_000;

function getSegmentPath(bookDirectory: string, segmentIndex: number): string {
  return `${bookDirectory}/text/${segmentIndex}.json`;
}

/** Stores the text of books in segments, so that a read loads only those that it overlaps. */
export class BookTextStore {
  private readonly segments = new FileCache((path) => this.readSegment(path));

  constructor(private readonly fileStore: FileStore) {}

  async writeText(
    bookDirectory: string,
    text: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    const segmentCount = Math.ceil(text.length / SEGMENT_LENGTH);
    for (let index = 0; index < segmentCount; index++) {
      const segment = text.slice(index * SEGMENT_LENGTH, (index + 1) * SEGMENT_LENGTH);
      await this.fileStore.writeFile(getSegmentPath(bookDirectory, index), JSON.stringify(segment));
      onProgress?.((index + 1) / segmentCount);
      await yieldIfDue();
    }
  }

  async readText(bookDirectory: string, { startOffset, endOffset }: TextRange): Promise<string> {
    const yieldIfDue = createTimeSlicer();
    const slices: string[] = [];
    const firstIndex = Math.floor(startOffset / SEGMENT_LENGTH);
    for (let index = firstIndex; index * SEGMENT_LENGTH < endOffset; index++) {
      const segment = await this.segments.loadContent(getSegmentPath(bookDirectory, index));
      const segmentOffset = index * SEGMENT_LENGTH;
      slices.push(
        segment.slice(Math.max(startOffset - segmentOffset, 0), endOffset - segmentOffset),
      );
      await yieldIfDue();
    }
    return slices.join('');
  }

  private async readSegment(path: string): Promise<string> {
    const json = await this.fileStore.readText(path);
    if (json === null) throw new Error(`Text segment "${path}" does not exist`);
    return JSON.parse(json) as string;
  }
}
