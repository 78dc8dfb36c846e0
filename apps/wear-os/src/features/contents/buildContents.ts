import type { TextRange, WatchBook, WatchChapter } from '@reader/protocol';
import type { Bookmark, BookRecord } from '../../storage/readerStateFormat';
import { containsOffset, getRangeFraction } from '../reading/progress';

export type ContentsEntry =
  | { type: 'chapter'; offset: number; title: string; fraction: number; isCurrent: boolean }
  /** The furthest page of a chapter that the wearer left unfinished. */
  | { type: 'resume'; offset: number; fraction: number }
  | ({ type: 'bookmark' } & Bookmark)
  /** Text that is not on the watch. */
  | { type: 'gap'; offset: number };

function getFurthestOffset(chapter: TextRange, readRanges: readonly TextRange[]): number {
  const range = readRanges.findLast(({ startOffset }) => startOffset < chapter.endOffset);
  return range?.endOffset ?? 0;
}

/** Returns the rows of the table of contents in reading order. */
export function buildContents(
  book: Pick<WatchBook, 'readingOffset' | 'charCount'>,
  chapters: readonly WatchChapter[],
  { bookmarks, readRanges }: Omit<BookRecord, 'bookId'>,
): ContentsEntry[] {
  const entries: ContentsEntry[] = [];
  const currentChapter = chapters.findLast(({ startOffset }) => startOffset <= book.readingOffset);
  let coveredOffset = 0;

  for (const chapter of chapters) {
    const { startOffset, title } = chapter;
    if (startOffset > coveredOffset) entries.push({ type: 'gap', offset: coveredOffset });
    coveredOffset = chapter.endOffset;

    const furthestOffset = getFurthestOffset(chapter, readRanges);
    const fraction = getRangeFraction(chapter, furthestOffset);
    const isCurrent = chapter === currentChapter;
    entries.push({ type: 'chapter', offset: startOffset, title, fraction, isCurrent });

    for (const bookmark of bookmarks) {
      if (containsOffset(chapter, bookmark.offset)) entries.push({ type: 'bookmark', ...bookmark });
    }
    const isListed = furthestOffset === entries.at(-1)?.offset;
    if (fraction > 0 && fraction < 1 && furthestOffset !== book.readingOffset && !isListed) {
      entries.push({ type: 'resume', offset: furthestOffset, fraction });
    }
  }
  if (coveredOffset < book.charCount) entries.push({ type: 'gap', offset: coveredOffset });
  return entries;
}
