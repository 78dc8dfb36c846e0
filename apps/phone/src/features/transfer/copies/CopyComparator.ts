import type { Chapter } from '@reader/book';
import {
  countRangesWithin,
  findOverlappingRanges,
  intersectRanges,
  isRangeCovered,
  mergeRanges,
  subtractRanges,
  type TextRange,
} from '@reader/protocol';
import { groupBy, intersectionBy, sumBy } from 'es-toolkit';
import type { BookRepository } from '../../../storage/BookRepository';
import type { Database } from '../../../storage/Database';
import { getCopyId, type WatchCopy } from '../../../storage/rows/watchCopy';
import type { WatchTransport } from '../../../transports/WatchTransport';
import type { ChapterSnapshots } from './ChapterSnapshots';
import { findWatchEncoder } from './findWatchEncoder';
import type { ChapterCopyStatus, WatchCopies } from './WatchCopies';

type ChapterIdentity = Pick<Chapter, 'id' | 'title' | 'startOffset' | 'endOffset'>;

/** The chapter list and page layout that a copy is compared with. */
export interface BookVersion {
  contentHash: string;
  /** All chapters of the list that has this `contentHash`. */
  chapters: readonly ChapterIdentity[];
  layoutKey: string | null;
}

/** Compares what a watch holds with the book on the phone. */
export class CopyComparator implements WatchCopies {
  /** Keyed by two content hashes. Every `saved` of a transfer repeats the same comparison. */
  private readonly unchangedRangesCache = new Map<string, TextRange[]>();

  constructor(
    private readonly database: Database,
    private readonly bookRepository: BookRepository,
    private readonly transports: readonly WatchTransport[],
    private readonly snapshots: ChapterSnapshots,
  ) {}

  async loadChapterStatuses(
    watchId: string,
    bookId: string,
  ): Promise<Map<string, ChapterCopyStatus>> {
    const statuses = new Map<string, ChapterCopyStatus>();
    const copy = this.database.watchCopies.findRow(getCopyId(watchId, bookId));
    if (!copy) return statuses;
    const { chapters, outdatedRanges } = await this.compareWithBook(copy);
    for (const chapter of chapters) {
      if (findOverlappingRanges(outdatedRanges, chapter).length > 0) {
        statuses.set(chapter.id, 'outdated');
      } else if (isRangeCovered(chapter, copy.storedRanges)) {
        statuses.set(chapter.id, 'saved');
      }
    }
    return statuses;
  }

  async findNextChapterIds(watchId: string, bookId: string, count: number): Promise<string[]> {
    const copy = this.database.watchCopies.findRow(getCopyId(watchId, bookId));
    const readingOffset = copy?.position?.offset ?? 0;
    const statuses = await this.loadChapterStatuses(watchId, bookId);
    const chapters = await this.bookRepository.loadChapters(bookId);
    // Text that an interrupted Send stored without a `saved` can belong to an older chapter list.
    const confirmedRanges = copy?.confirmedRanges ?? [];
    const isCurrent = (chapter: Chapter): boolean =>
      statuses.get(chapter.id) === 'saved' && isRangeCovered(chapter, confirmedRanges);
    return chapters
      .filter((chapter) => chapter.endOffset > readingOffset && !isCurrent(chapter))
      .slice(0, count)
      .map(({ id }) => id);
  }

  /** Returns the confirmed text whose chapters and page layout are those of `bookVersion`. */
  async findCurrentRanges(
    copy: WatchCopy | undefined,
    bookVersion: BookVersion,
  ): Promise<TextRange[]> {
    const rangesByContentHash = groupBy(
      copy?.confirmedRanges.filter(({ layoutKey }) => layoutKey === bookVersion.layoutKey) ?? [],
      ({ contentHash }) => contentHash,
    );
    const currentRanges: TextRange[] = [];
    for (const [contentHash, ranges] of Object.entries(rangesByContentHash)) {
      if (contentHash === bookVersion.contentHash) {
        currentRanges.push(...ranges);
        continue;
      }
      const unchangedRanges = await this.findUnchangedRanges(contentHash, bookVersion);
      currentRanges.push(...intersectRanges(ranges, unchangedRanges));
    }
    return mergeRanges(currentRanges);
  }

  /** It reads no file. */
  getSummaryKey({ watchId, bookId }: WatchCopy): string {
    const { contentHash } = this.database.books.getRow(bookId);
    return `${contentHash} ${this.getLayoutKey(watchId) ?? ''}`;
  }

  /** Returns `copy` with the fields that depend on the book's current chapters. */
  async summarizeCopy(copy: WatchCopy): Promise<WatchCopy> {
    const summaryKey = this.getSummaryKey(copy);
    const { chapters, outdatedRanges } = await this.compareWithBook(copy);

    return {
      ...copy,
      summaryKey,
      savedChapterCount: sumBy(copy.storedRanges, (range) => countRangesWithin(chapters, range)),
      isOutdated: outdatedRanges.length > 0,
      position: copy.position && {
        ...copy.position,
        ...locateChapter(chapters, copy.position.offset),
      },
    };
  }

  private async findUnchangedRanges(
    sentContentHash: string,
    { contentHash, chapters }: BookVersion,
  ): Promise<TextRange[]> {
    const cacheKey = `${sentContentHash} ${contentHash}`;
    const cachedRanges = this.unchangedRangesCache.get(cacheKey);
    if (cachedRanges) return cachedRanges;

    const sentChapters = await this.snapshots.loadSnapshot(sentContentHash);
    const ranges = mergeRanges(intersectionBy(sentChapters, chapters, getChapterKey));
    this.unchangedRangesCache.set(cacheKey, ranges);
    return ranges;
  }

  private async compareWithBook(
    copy: WatchCopy,
  ): Promise<{ chapters: Chapter[]; outdatedRanges: TextRange[] }> {
    const { contentHash } = this.database.books.getRow(copy.bookId);
    const layoutKey = this.getLayoutKey(copy.watchId);
    const chapters = await this.bookRepository.loadChapters(copy.bookId);
    const currentRanges = await this.findCurrentRanges(copy, { contentHash, chapters, layoutKey });
    return { chapters, outdatedRanges: subtractRanges(copy.confirmedRanges, currentRanges) };
  }

  private getLayoutKey(watchId: string): string | null {
    return findWatchEncoder(this.database, this.transports, watchId)?.layoutKey ?? null;
  }
}

function getChapterKey({ id, startOffset, endOffset, title }: ChapterIdentity): string {
  return `${id} ${startOffset} ${endOffset} ${title}`;
}

function locateChapter(
  chapters: readonly Chapter[],
  offset: number,
): { chapterIndex: number; chapterTitle: string } {
  const chapterIndex = chapters.findLastIndex(({ startOffset }) => startOffset <= offset);
  return { chapterIndex, chapterTitle: chapters[chapterIndex]?.title ?? '' };
}
