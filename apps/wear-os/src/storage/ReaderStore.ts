import { type FileStore, type ReadableStore, writeJsonFile } from '@reader/platform';
import {
  createSerialRunner,
  mergeRanges,
  type ReadingPrefs,
  type TextRange,
} from '@reader/protocol';
import { isEqual, sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Bookmark,
  type BookRecord,
  INITIAL_READER_STATE,
  READER_STATE_PATH,
  type ReaderState,
  readerStateSchema,
} from './readerStateFormat';

const INVALID_STATE_BACKUP_PATH = 'reader.invalid.json';
const EMPTY_BOOK_RECORD: BookRecord = { bookId: '', bookmarks: [], readRanges: [] };

export function selectBookRecord(state: ReaderState, bookId: string): BookRecord {
  return state.books.find((book) => book.bookId === bookId) ?? EMPTY_BOOK_RECORD;
}

/** The wearer's settings, bookmarks and chapter progress. The library holds books and positions. */
export class ReaderStore {
  readonly state: ReadableStore<ReaderState>;
  private readonly store: StoreApi<ReaderState>;
  private readonly runExclusively = createSerialRunner();

  constructor(
    private readonly fileStore: FileStore,
    private savedState: ReaderState,
  ) {
    this.store = createStore(() => savedState);
    this.state = this.store;
  }

  updateState(
    changes: Partial<Pick<ReaderState, 'pageShape' | 'hasSeenGestureHint' | 'openBookId'>>,
  ): void {
    this.store.setState(changes);
  }

  updatePrefs(changes: Partial<ReadingPrefs>): void {
    this.store.setState(({ prefs }) => ({ prefs: { ...prefs, ...changes } }));
  }

  /** Options that the phone has pushed before do not undo the wearer's own changes. */
  applyPushedPrefs(pushedPrefs: ReadingPrefs): void {
    if (isEqual(pushedPrefs, this.store.getState().appliedPushedPrefs)) return;
    this.store.setState({ prefs: pushedPrefs, appliedPushedPrefs: pushedPrefs });
  }

  addBookmark(bookId: string, bookmark: Bookmark): void {
    this.updateBook(bookId, ({ bookmarks }) => ({
      bookmarks: sortBy([...bookmarks, bookmark], ['offset']),
    }));
  }

  removeBookmark(bookId: string, offset: number): void {
    this.updateBook(bookId, ({ bookmarks }) => ({
      bookmarks: bookmarks.filter((bookmark) => bookmark.offset !== offset),
    }));
  }

  addReadRange(bookId: string, range: TextRange): void {
    this.updateBook(bookId, ({ readRanges }) => ({
      readRanges: mergeRanges([...readRanges, range]),
    }));
  }

  removeBook(bookId: string): void {
    this.store.setState(({ books }) => ({ books: books.filter((book) => book.bookId !== bookId) }));
  }

  /** Writes the current state, unless an earlier call has already written it. */
  saveState(): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.store.getState();
      if (isEqual(state, this.savedState)) return;
      await writeJsonFile(this.fileStore, READER_STATE_PATH, state);
      this.savedState = state;
    });
  }

  private updateBook(bookId: string, getChanges: (book: BookRecord) => Partial<BookRecord>): void {
    this.store.setState((state) => {
      const book = selectBookRecord(state, bookId);
      const otherBooks = state.books.filter((otherBook) => otherBook !== book);
      return { books: [...otherBooks, { ...book, ...getChanges(book), bookId }] };
    });
  }
}

/** An invalid state file is backed up and replaced, so that it cannot make the books unreadable. */
export async function openReaderStore(fileStore: FileStore): Promise<ReaderStore> {
  const json = await fileStore.readText(READER_STATE_PATH);
  if (json === null) return new ReaderStore(fileStore, INITIAL_READER_STATE);
  try {
    return new ReaderStore(fileStore, readerStateSchema.parse(JSON.parse(json)));
  } catch {
    await fileStore.writeFile(INVALID_STATE_BACKUP_PATH, json);
    return new ReaderStore(fileStore, INITIAL_READER_STATE);
  }
}
