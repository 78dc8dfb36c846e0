import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { type ChapterHeader, MAX_HEADER_BYTES, type PartHeader } from '../../messages';
import { getRangeLength } from '../textRanges';
import type { WatchChapter } from '../WatchLibrary';

/** Bounds the encoding work that precedes a group's first byte. */
export const MAX_GROUP_CHAR_COUNT = 256_000;

/** Upper bound of the JSON of a `book` message without its chapters. */
const BOOK_FIELDS_BYTES = 1_024;
/** Upper bound of a chapter's `len` and `parts` keys, its `len` value and its separators. */
const CHAPTER_OVERHEAD_BYTES = 32;

export interface EncodedPart {
  chapter: WatchChapter;
  header: PartHeader;
  payload: Uint8Array;
}

/** Collects the parts of one group until a size limit is reached. */
export class GroupDraft {
  readonly chapters: ChapterHeader[] = [];
  readonly payloads: Uint8Array[] = [];
  charCount = 0;
  private headerByteCount = BOOK_FIELDS_BYTES;

  hasCapacityFor(part: EncodedPart): boolean {
    return (
      this.headerByteCount + this.countHeaderBytes(part) <= MAX_HEADER_BYTES &&
      this.charCount + getRangeLength(part.header) <= MAX_GROUP_CHAR_COUNT
    );
  }

  addPart(part: EncodedPart): void {
    this.headerByteCount += this.countHeaderBytes(part);
    this.charCount += getRangeLength(part.header);
    this.payloads.push(part.payload);
    const chapter = this.findChapterHeader(part);
    if (chapter) {
      chapter.parts.push(part.header);
      chapter.len += part.header.len;
    } else {
      this.chapters.push({ ...part.chapter, len: part.header.len, parts: [part.header] });
    }
  }

  private findChapterHeader(part: EncodedPart): ChapterHeader | undefined {
    return this.chapters.find(({ index }) => index === part.chapter.index);
  }

  private countHeaderBytes(part: EncodedPart): number {
    const partByteCount = countJsonBytes(part.header) + ','.length;
    if (this.findChapterHeader(part)) return partByteCount;
    return partByteCount + countJsonBytes(part.chapter) + CHAPTER_OVERHEAD_BYTES;
  }
}

function countJsonBytes(value: object): number {
  return utf8fromStringLoose(JSON.stringify(value)).length;
}
