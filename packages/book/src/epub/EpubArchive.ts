import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { sumBy } from 'es-toolkit';
import { Unzip, type UnzipFile, UnzipInflate, unzipSync } from 'fflate';
import { ImportError } from '../ImportError';
import type { Task } from '../Task';

/** Counts the text, the metadata and the cover. Other images, fonts and media are not inflated. */
export const MAX_INFLATED_BYTES = 50 * 1024 * 1024;

const STEP_BYTES = 8 * 1024;
const MEDIA_PATH = /\.(?:jpe?g|png|gif|webp|[ot]tf|woff2?|mp[34]|m4a|ogg|webm|css|js)$/i;

function toImportError(cause: unknown): ImportError {
  if (cause instanceof ImportError) return cause;
  return new ImportError('damagedArchive', `EPUB is not a valid zip archive: ${String(cause)}`, {
    cause,
  });
}

/** The files of an EPUB. The limit applies to the inflated bytes, not to the sizes that it declares. */
export class EpubArchive {
  private readonly chunksByPath = new Map<string, Uint8Array[]>();
  private readonly mediaFileByPath = new Map<string, UnzipFile>();
  private inflatedByteCount = 0;

  static *open(bytes: Uint8Array): Task<EpubArchive> {
    const archive = new EpubArchive();
    const unzip = new Unzip((file) => {
      if (MEDIA_PATH.test(file.name)) archive.mediaFileByPath.set(file.name, file);
      else archive.inflateFile(file);
    });
    unzip.register(UnzipInflate);
    try {
      // Reading the central directory rejects a truncated file, which streaming would accept.
      unzipSync(bytes, { filter: () => false });
      for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
        const endOffset = offset + STEP_BYTES;
        unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
        yield offset / bytes.length;
      }
    } catch (error) {
      throw toImportError(error);
    }
    return archive;
  }

  findBytes(path: string): Uint8Array | null {
    // fflate reads a UTF-8 name as Latin-1 if the archive omits the UTF-8 flag.
    const names = [path, isomorphicDecode(utf8fromStringLoose(path))];
    for (const name of names) {
      const mediaFile = this.mediaFileByPath.get(name);
      if (mediaFile && !this.chunksByPath.has(name)) this.inflateFile(mediaFile);
      const chunks = this.chunksByPath.get(name);
      if (chunks) return concatenateChunks(chunks);
    }
    return null;
  }

  /** The EPUB specification allows only UTF-8 and UTF-16. */
  findText(path: string): string | null {
    const bytes = this.findBytes(path);
    return bytes && legacyHookDecode(bytes);
  }

  getText(path: string): string {
    const text = this.findText(path);
    if (text === null) throw new ImportError('damagedArchive', `EPUB has no file "${path}"`);
    return text;
  }

  private inflateFile(file: UnzipFile): void {
    const chunks: Uint8Array[] = [];
    this.chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw toImportError(error);
      chunks.push(chunk);
      this.inflatedByteCount += chunk.length;
      if (this.inflatedByteCount > MAX_INFLATED_BYTES) {
        throw new ImportError(
          'archiveTooLarge',
          `EPUB inflates to more than ${MAX_INFLATED_BYTES} bytes (50 MB)`,
        );
      }
    };
    file.start();
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
