import type { BookFormat } from './book';
import { ImportError } from './ImportError';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const FORMAT_BY_EXTENSION = new Map<string, BookFormat>([
  ['txt', 'txt'],
  ['md', 'md'],
  ['markdown', 'md'],
  ['epub', 'epub'],
]);

/** Lower case, without the dot. */
export const BOOK_FILE_EXTENSIONS = [...FORMAT_BY_EXTENSION.keys()];

/** Returns the file's format, or throws the `ImportError` that its name and size alone justify. */
export function checkBookFile(file: { fileName: string; sizeBytes: number }): BookFormat {
  const { fileName, sizeBytes } = file;
  const extension = /\.(\w+)$/.exec(fileName)?.[1] ?? '';
  const format = FORMAT_BY_EXTENSION.get(extension.toLowerCase());
  if (!format) {
    throw new ImportError(
      'unsupportedFormat',
      `fileName must end in one of ${BOOK_FILE_EXTENSIONS.join(', ')}, got "${fileName}"`,
    );
  }
  if (sizeBytes === 0) throw new ImportError('emptyFile', 'File is empty');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES} (20 MB), got ${sizeBytes}`,
    );
  }
  return format;
}
