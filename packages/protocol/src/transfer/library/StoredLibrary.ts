import {
  createId,
  type CryptoProvider,
  type FileStore,
  StorageFullError,
  writeJsonFile,
} from '@reader/platform';
import { attempt, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { BookMessage, ReadingPrefs, TextRange } from '../../messages';
import { createSerialRunner } from '../createSerialRunner';
import type { GroupPart } from '../groups/listParts';
import { findOverlappingRanges, getRangeLength } from '../textRanges';
import type {
  TextPart,
  WatchBook,
  WatchChapter,
  WatchLibrary,
  WatchLibraryState,
} from '../WatchLibrary';
import { BOOKS_DIRECTORY, StoredBook } from './StoredBook';
import {
  type DeviceFile,
  deviceFileSchema,
  LIBRARY_DIRECTORY,
  LIBRARY_VERSION,
  readValidFile,
} from './storedFormats';

const DEVICE_PATH = `${LIBRARY_DIRECTORY}/device.json`;

interface LibraryServices {
  fileStore: FileStore;
  cryptoProvider: CryptoProvider;
  decodePayload: (payload: Uint8Array, charCount: number) => string;
  onBookDeleted: (bookId: string) => Promise<void>;
}

/** The `WatchLibrary` on a `FileStore`, with the additional operations of the receiver. */
export class StoredLibrary implements WatchLibrary {
  readonly state = createStore<WatchLibraryState>(() => ({ books: [], pushedPrefs: null }));
  deviceId = '';
  /** The version of the stored text that `state` shows. */
  stateVersion = 0;

  /** Each change takes the next version, and stores it in the file that it replaces anyway. */
  private lastVersion = 0;
  private readonly books = new Map<string, StoredBook>();
  private readonly runExclusively = createSerialRunner();

  constructor(private readonly services: LibraryServices) {}

  async loadLibrary(): Promise<void> {
    const { fileStore, cryptoProvider } = this.services;
    const deviceFile = await readValidFile(fileStore, DEVICE_PATH, deviceFileSchema);
    this.deviceId = deviceFile?.deviceId ?? createId(cryptoProvider);
    // The clock is a lower bound, so that a lost file does not lower the counter.
    this.lastVersion = Math.max(deviceFile?.stateVersion ?? 0, Math.floor(Date.now() / 1_000));
    for (const bookId of await fileStore.listDirectory(BOOKS_DIRECTORY)) {
      const book = this.getOrCreateBook(bookId);
      await book.loadFiles();
      this.lastVersion = Math.max(this.lastVersion, book.stateVersion);
    }
    if (!deviceFile) await this.writeDeviceFile(null).catch(ignoreStorageFull);
    this.state.setState({ pushedPrefs: deviceFile?.pushedPrefs ?? null });
    this.publishVersion();
  }

  findBook(bookId: string): WatchBook | undefined {
    return this.state.getState().books.find(({ id }) => id === bookId);
  }

  loadChapters(bookId: string): Promise<readonly WatchChapter[]> {
    return this.runExclusively(async () => {
      const book = this.books.get(bookId);
      if (!book) return [];
      const { storedRanges } = book.summary;
      const chapters = await book.findChapters({ startOffset: 0, endOffset: Infinity });
      return chapters.filter((chapter) => findOverlappingRanges(storedRanges, chapter).length > 0);
    });
  }

  readPart(bookId: string, offset: number): Promise<TextPart | null> {
    return this.runExclusively(async () => {
      const book = this.books.get(bookId);
      if (!book) return null;
      const offsetRange = { startOffset: offset, endOffset: offset + 1 };
      const [part] = await book.findParts(offsetRange);
      const [chapter] = await book.findChapters(offsetRange);
      if (!part || !chapter) return null;

      const payload = await book.readPayload(part.payload);
      const payloadText = payload && this.decodeText(payload, part.payload);
      if (payloadText === null) {
        await book.removeStoredRange(part, ++this.lastVersion);
        this.publishVersion();
        return null;
      }
      const startOffset = Math.max(part.startOffset, chapter.startOffset);
      const endOffset = Math.min(part.endOffset, chapter.endOffset);
      const payloadOffset = part.payload.startOffset;
      const text = payloadText.slice(startOffset - payloadOffset, endOffset - payloadOffset);
      return { startOffset, endOffset, text, chapter };
    });
  }

  setReadingOffset(bookId: string, offset: number): void {
    this.books.get(bookId)?.setPosition(offset);
    this.publishBooks();
  }

  saveReadingOffset(bookId: string, offset: number): Promise<void> {
    this.setReadingOffset(bookId, offset);
    return this.runExclusively(() => this.books.get(bookId)?.writePosition());
  }

  deleteBook(bookId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.books.get(bookId)?.deleteFiles();
      this.books.delete(bookId);
      this.lastVersion++;
      this.publishVersion();
      await this.services.onBookDeleted(bookId);
      await this.writeDeviceFile(this.state.getState().pushedPrefs).catch(ignoreStorageFull);
    });
  }

  savePushedPrefs(pushedPrefs: ReadingPrefs): Promise<void> {
    return this.runExclusively(async () => {
      if (isEqual(pushedPrefs, this.state.getState().pushedPrefs)) return;
      await this.writeDeviceFile(pushedPrefs);
      this.state.setState({ pushedPrefs });
    });
  }

  /**
   * Writes `newPayload` if there is one, hashes the stored payload and makes the part readable.
   * Resolves with false when no stored payload has the hash that the header gives.
   */
  storePart(header: BookMessage, part: GroupPart, newPayload?: Uint8Array): Promise<boolean> {
    return this.runExclusively(async () => {
      const book = this.getOrCreateBook(header.bookId);
      if (newPayload) await book.writePayload(part, newPayload);
      const payload = await book.readPayload(part);
      const storedHash = payload && (await this.services.cryptoProvider.hashSha256(payload));
      if (storedHash !== part.hash) return false;
      await book.commitPart(header, part, ++this.lastVersion);
      this.publishVersion();
      return true;
    });
  }

  /** Returns null when `payload` does not decode to a text of the length of `range`. */
  decodeText(payload: Uint8Array, range: TextRange): string | null {
    const charCount = getRangeLength(range);
    const [, text] = attempt(() => this.services.decodePayload(payload, charCount));
    return text?.length === charCount ? text : null;
  }

  private getOrCreateBook(bookId: string): StoredBook {
    const book = this.books.get(bookId) ?? new StoredBook(this.services.fileStore, bookId);
    this.books.set(bookId, book);
    return book;
  }

  private publishVersion(): void {
    this.stateVersion = this.lastVersion;
    this.publishBooks();
  }

  private publishBooks(): void {
    const summaries = Array.from(this.books.values(), (book) => book.summary);
    this.state.setState({ books: summaries.filter((book) => book.storedRanges.length > 0) });
  }

  private writeDeviceFile(pushedPrefs: ReadingPrefs | null): Promise<void> {
    const { deviceId, lastVersion: stateVersion } = this;
    const file: DeviceFile = { version: LIBRARY_VERSION, deviceId, stateVersion, pushedPrefs };
    return writeJsonFile(this.services.fileStore, DEVICE_PATH, file);
  }
}

/** A full disk must not prevent the wearer from opening the reader and deleting a book. */
function ignoreStorageFull(error: unknown): void {
  if (!(error instanceof StorageFullError)) throw error;
}
