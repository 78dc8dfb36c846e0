import type { ReadableStore } from '@reader/platform';
import type { ReadingPrefs, TextRange } from '../messages';

/** A book that has at least one verified part on the watch. */
export interface WatchBook {
  id: string;
  title: string;
  /** Length of the whole book, including the text that is not on the watch. */
  charCount: number;
  /** Merged and ascending. */
  storedRanges: TextRange[];
  readingOffset: number;
  /** Unix time in seconds; 0 until the wearer opens the book. */
  positionUpdatedAt: number;
}

export interface WatchChapter extends TextRange {
  id: string;
  title: string;
  /** Zero-based index in the book. */
  index: number;
}

export interface TextPart extends TextRange {
  text: string;
  chapter: WatchChapter;
}

export interface WatchLibraryState {
  books: readonly WatchBook[];
  /** The `readingPrefs` of the latest header. */
  pushedPrefs: ReadingPrefs | null;
}

/** The stored books as a reader's screens see them, with overlapping revisions resolved. */
export interface WatchLibrary {
  readonly state: ReadableStore<WatchLibraryState>;
  findBook(bookId: string): WatchBook | undefined;
  /** Returns the chapters that have stored text, ascending and without overlaps. */
  loadChapters(bookId: string): Promise<readonly WatchChapter[]>;
  /** Returns the part that contains `offset`, or null when it is not on the watch. */
  readPart(bookId: string, offset: number): Promise<TextPart | null>;
  /** Changes the offset in `state` without a write. */
  setReadingOffset(bookId: string, offset: number): void;
  /** `state` has the new offset at once, also when the write fails. */
  saveReadingOffset(bookId: string, offset: number): Promise<void>;
  deleteBook(bookId: string): Promise<void>;
}
