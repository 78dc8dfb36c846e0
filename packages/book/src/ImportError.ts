export type ImportErrorCode =
  /** No bytes, or no text besides whitespace and markup. */
  | 'emptyFile'
  /** More than `MAX_FILE_BYTES`. */
  | 'fileTooLarge'
  /** The extension is not in `BOOK_FILE_EXTENSIONS`. */
  | 'unsupportedFormat'
  /** The extension promises text, but the content is not text in the detected encoding. */
  | 'binaryFile'
  | 'damagedArchive'
  /** The EPUB inflates to more than `MAX_INFLATED_BYTES`. */
  | 'archiveTooLarge'
  | 'drmProtected'
  /** The pages of the EPUB are images, as in a comic or a scan. */
  | 'imagesOnly'
  | 'cancelled';

/** `code` selects the message for the user; `message` is for developers. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
