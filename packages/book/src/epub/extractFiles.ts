import crc32 from 'crc-32';
import { sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate } from 'fflate';
import { ImportError } from '../ImportError';
import type { Task } from '../Task';
import { readChecksums } from './readChecksums';

/** Applies to the bytes that are actually inflated, not to the sizes that an archive declares. */
export const MAX_INFLATED_BYTES = 50 * 1024 * 1024;

const STEP_BYTES = 2 * 1024;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* inflateFiles(
  zipBytes: Uint8Array,
  isSelected: (name: string) => boolean,
): Task<Map<string, Uint8Array>> {
  // Reading the central directory also rejects a truncated file, which streaming would accept.
  const expectedChecksums = readChecksums(zipBytes);
  const actualChecksums = new Map<string, number>();
  const bytesByName = new Map<string, Uint8Array>();
  let inflatedByteCount = 0;
  const unzip = new Unzip((file) => {
    if (!isSelected(file.name)) return;
    const chunks: Uint8Array[] = [];
    let checksum = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      if (inflatedByteCount > MAX_INFLATED_BYTES) {
        throw new ImportError(
          'archiveTooLarge',
          `EPUB inflates to more than ${MAX_INFLATED_BYTES} bytes (50 MB)`,
        );
      }
      chunks.push(chunk);
      checksum = crc32.buf(chunk, checksum);
      if (!isFinal) return;
      actualChecksums.set(file.name, checksum);
      bytesByName.set(file.name, concatenateChunks(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < zipBytes.length; offset += STEP_BYTES) {
    const endOffset = offset + STEP_BYTES;
    unzip.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length);
    yield offset / zipBytes.length;
  }
  for (const [name, checksum] of expectedChecksums) {
    if (actualChecksums.get(name) !== checksum && isSelected(name)) {
      throw new Error(`"${name}" is missing or fails its CRC-32 check`);
    }
  }
  return bytesByName;
}

export function* extractFiles(
  zipBytes: Uint8Array,
  isSelected: (name: string) => boolean,
): Task<Map<string, Uint8Array>> {
  try {
    return yield* inflateFiles(zipBytes, isSelected);
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    const message = `EPUB is not a valid zip archive (${String(cause)})`;
    throw new ImportError('damagedArchive', message, { cause });
  }
}
