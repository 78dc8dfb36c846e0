/** The app's private files. A path is relative and uses `/` as its separator. */
export interface FileStore {
  /** Resolves with null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Decodes the file as UTF-8. Resolves with null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /**
   * Creates parent directories and replaces the file atomically: after an interruption the file
   * has its old or its new content. Rejects with `StorageFullError` when the content does not fit.
   */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Returns the names of the direct children; a missing directory has none. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI through which the operating system can read the file. */
  getFileUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor(path: string, options?: ErrorOptions) {
    super(`Insufficient free space to write path "${path}"`, options);
  }
}
