export type ChapterCopyStatus = 'saved' | 'outdated';

/** Answers what a watch holds of a book, chapter by chapter. */
export interface WatchCopies {
  /** Keyed by chapter id. A chapter that is not on the watch has no entry. */
  loadChapterStatuses(watchId: string, bookId: string): Promise<Map<string, ChapterCopyStatus>>;
  /** Returns up to `count` chapters from the reading position on that are unconfirmed or outdated. */
  findNextChapterIds(watchId: string, bookId: string, count: number): Promise<string[]>;
}
