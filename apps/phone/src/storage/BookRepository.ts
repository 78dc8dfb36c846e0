import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Chapter, ParsedBook, TextOutline } from '@reader/book';
import {
  createId,
  type CryptoProvider,
  type FileStore,
  readJsonFile,
  writeJsonFile,
} from '@reader/platform';
import type { TextRange } from '@reader/protocol';
import { sumBy } from 'es-toolkit';
import { BOOK_FILES_VERSION, chaptersFileSchema, outlineFileSchema } from './bookFileFormats';
import { BookTextStore } from './BookTextStore';
import type { Database } from './Database';
import { FileCache } from './FileCache';
import type { Book } from './rows/book';

export interface BookSource {
  fileName: string;
  bytes: Uint8Array;
  /** SHA-256 of `bytes`. */
  hash: string;
}

const BOOKS_DIRECTORY = 'books';

function getBookDirectory(bookId: string): string {
  return `${BOOKS_DIRECTORY}/${bookId}`;
}

// The name contains the hash, so that one row update switches the summary and the list together.
function getChaptersPath(bookId: string, contentHash: string): string {
  return `${getBookDirectory(bookId)}/chapters-${contentHash}.json`;
}

/** Stores books as files plus one row. A row is durable only while its files are complete. */
export class BookRepository {
  private readonly textStore: BookTextStore;
  private readonly chapterLists = new FileCache((path) => this.readChapters(path));

  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly cryptoProvider: CryptoProvider,
  ) {
    this.textStore = new BookTextStore(fileStore);
  }

  /**
   * `onProgress` receives the stored fraction and can throw to cancel. After a rejection, no row
   * and no file remains.
   */
  async addBook(
    parsedBook: ParsedBook,
    source: BookSource,
    onProgress?: (fraction: number) => void,
  ): Promise<Book> {
    const { title, author, format, encoding, text, chapters, outline, cover } = parsedBook;
    const id = createId(this.cryptoProvider);
    const directory = getBookDirectory(id);
    const coverFileName = cover && `cover.${cover.fileExtension}`;
    try {
      await this.textStore.writeText(directory, text, onProgress);
      await this.fileStore.writeFile(`${directory}/source`, source.bytes);
      if (cover) {
        await this.fileStore.writeFile(`${directory}/cover.${cover.fileExtension}`, cover.bytes);
      }
      const outlineFile = { version: BOOK_FILES_VERSION, outline };
      await writeJsonFile(this.fileStore, `${directory}/outline.json`, outlineFile);
      const importedAt = new Date().toISOString();
      const book: Book = {
        id,
        title,
        author,
        format,
        encoding,
        sourceFileName: source.fileName,
        sourceSizeBytes: source.bytes.length,
        sourceHash: source.hash,
        charCount: text.length,
        wordCount: sumBy(chapters, (chapter) => chapter.wordCount),
        chapterCount: chapters.length,
        contentHash: await this.writeChapters(id, chapters),
        coverFileName,
        revision: 0,
        importedAt,
        updatedAt: importedAt,
      };
      this.database.books.setRow(book);
      await this.database.flushChanges();
      return book;
    } catch (error) {
      this.database.books.deleteRow(id);
      await this.fileStore.deletePath(directory);
      throw error;
    }
  }

  async loadChapters(bookId: string): Promise<Chapter[]> {
    const path = getChaptersPath(bookId, this.database.books.getRow(bookId).contentHash);
    return this.chapterLists.loadContent(path);
  }

  /** Replaces the chapter list atomically. After a rejection, the book has its previous list. */
  async saveChapters(bookId: string, chapters: Chapter[]): Promise<void> {
    const { contentHash, chapterCount, updatedAt } = this.database.books.getRow(bookId);
    const newContentHash = await this.writeChapters(bookId, chapters);
    if (newContentHash === contentHash) return;
    this.database.books.updateRow(bookId, {
      contentHash: newContentHash,
      chapterCount: chapters.length,
      updatedAt: new Date().toISOString(),
    });
    try {
      await this.database.flushChanges();
    } catch (error) {
      this.database.books.updateRow(bookId, { contentHash, chapterCount, updatedAt });
      throw error;
    }
    await this.fileStore.deletePath(getChaptersPath(bookId, contentHash));
  }

  readText(bookId: string, range: TextRange): Promise<string> {
    return this.textStore.readText(getBookDirectory(bookId), range);
  }

  async loadOutline(bookId: string): Promise<TextOutline> {
    const path = `${getBookDirectory(bookId)}/outline.json`;
    const file = await readJsonFile(this.fileStore, path, outlineFileSchema);
    if (!file) throw new Error(`Outline "${path}" does not exist`);
    return file.outline;
  }

  async readSource(bookId: string): Promise<BookSource> {
    const { sourceFileName, sourceHash } = this.database.books.getRow(bookId);
    const bytes = await this.fileStore.readBytes(`${getBookDirectory(bookId)}/source`);
    if (!bytes) throw new Error(`Source file of bookId "${bookId}" does not exist`);
    return { fileName: sourceFileName, bytes, hash: sourceHash };
  }

  getCoverUri(bookId: string, coverFileName: string): Promise<string> {
    return this.fileStore.getFileUri(`${getBookDirectory(bookId)}/${coverFileName}`);
  }

  renameBook(bookId: string, title: string): void {
    this.database.books.updateRow(bookId, { title, updatedAt: new Date().toISOString() });
  }

  async deleteBook(bookId: string): Promise<void> {
    this.database.books.deleteRow(bookId);
    await this.database.flushChanges();
    await this.fileStore.deletePath(getBookDirectory(bookId));
  }

  /** Deletes what an interrupted import or deletion left. Call it before the first import. */
  async deleteOrphanedFiles(): Promise<void> {
    for (const bookId of await this.fileStore.listDirectory(BOOKS_DIRECTORY)) {
      if (!this.database.books.findRow(bookId)) {
        await this.fileStore.deletePath(getBookDirectory(bookId));
      }
    }
  }

  private async readChapters(path: string): Promise<Chapter[]> {
    const file = await readJsonFile(this.fileStore, path, chaptersFileSchema);
    if (!file) throw new Error(`Chapter list "${path}" does not exist`);
    return file.chapters;
  }

  /** Returns the `contentHash` of the written list. */
  private async writeChapters(bookId: string, chapters: Chapter[]): Promise<string> {
    const bytes = utf8fromStringLoose(JSON.stringify({ version: BOOK_FILES_VERSION, chapters }));
    const contentHash = await this.cryptoProvider.hashSha256(bytes);
    const path = getChaptersPath(bookId, contentHash);
    await this.fileStore.writeFile(path, bytes);
    this.chapterLists.setContent(path, chapters);
    return contentHash;
  }
}
