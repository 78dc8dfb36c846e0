import {
  checkBookFile,
  type Encoding,
  ImportError,
  type ImportErrorCode,
  parseBook,
} from '@reader/book';
import { type CryptoProvider, StorageFullError } from '@reader/platform';
import { noop } from 'es-toolkit';
import type { SourceDocument } from '../../services/DocumentSource';
import type { BookRepository } from '../../storage/BookRepository';
import type { Database } from '../../storage/Database';
import type { Book } from '../../storage/rows/book';
import { type DocumentProgress, getDocumentProgress } from './importProgress';

export interface ImportRequest {
  sourceDocument: SourceDocument;
  /** Replaces detection. */
  encoding?: Encoding;
  /** An earlier import of the same file, which is deleted once the new book is stored. */
  replacedBook?: Book;
}

export type ImportFailure =
  Exclude<ImportErrorCode, 'cancelled'> | 'storageFull' | 'unreadable' | 'unexpected';

export type ImportOutcome =
  | { status: 'imported' | 'duplicate'; bookId: string }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'cancelled' };

export interface ImportDependencies {
  database: Database;
  bookRepository: BookRepository;
  cryptoProvider: CryptoProvider;
}

interface ImportOptions {
  signal: AbortSignal;
  onProgress: (progress: DocumentProgress) => void;
}

/** Never rejects. Only the outcome `imported` leaves a row or a file. */
export function importDocument(
  request: ImportRequest,
  dependencies: ImportDependencies,
  options: ImportOptions,
): Promise<ImportOutcome> {
  return storeDocument(request, dependencies, options).catch(convertErrorToOutcome);
}

async function storeDocument(
  { sourceDocument, encoding, replacedBook }: ImportRequest,
  { database, bookRepository, cryptoProvider }: ImportDependencies,
  { signal, onProgress }: ImportOptions,
): Promise<ImportOutcome> {
  checkBookFile(sourceDocument);
  const bytes = await readUntilAborted(sourceDocument, signal);
  if (signal.aborted) return { status: 'cancelled' };
  if (!bytes) return { status: 'failed', failure: 'unreadable' };

  const hash = await cryptoProvider.hashSha256(bytes);
  const existingBook = database.books.getRows().find(({ sourceHash }) => sourceHash === hash);
  if (existingBook && !replacedBook) return { status: 'duplicate', bookId: existingBook.id };

  const source = { fileName: sourceDocument.fileName, bytes, hash };
  const parsedBook = await parseBook(source, {
    encoding,
    signal,
    onProgress: ({ step, fraction }) => onProgress(getDocumentProgress(step, fraction)),
  });
  // The title of an unedited book can come from its text, which had the wrong encoding.
  const isEdited = replacedBook && replacedBook.updatedAt !== replacedBook.importedAt;
  const title = isEdited ? replacedBook.title : parsedBook.title;
  const book = await bookRepository.addBook({ ...parsedBook, title }, source, (fraction) => {
    if (signal.aborted) throw new ImportError('cancelled', 'signal was aborted');
    onProgress(getDocumentProgress('save', fraction));
  });
  // `Database.saveState` reports a failed deletion.
  if (replacedBook) await bookRepository.deleteBook(replacedBook.id).catch(noop);
  return { status: 'imported', bookId: book.id };
}

/** Resolves with null after a failure or an abort. A cloud provider's read can stall. */
function readUntilAborted(
  sourceDocument: SourceDocument,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    sourceDocument.readBytes().then(resolve, () => resolve(null));
  });
}

function convertErrorToOutcome(error: unknown): ImportOutcome {
  if (error instanceof StorageFullError) return { status: 'failed', failure: 'storageFull' };
  if (!(error instanceof ImportError)) return { status: 'failed', failure: 'unexpected' };
  if (error.code === 'cancelled') return { status: 'cancelled' };
  return { status: 'failed', failure: error.code };
}
