import { type FileStore, StorageFullError } from '@reader/platform';
import { Directory, File, Paths } from 'expo-file-system';

// `moveSync` with `overwrite` deletes the destination and then renames, so it is not atomic.
// A write therefore renames `PATH.partial` to `PATH.complete` and then to `PATH`, and every other
// operation first finishes a write that was interrupted between the two renames.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MIN_FREE_BYTES = 1_000_000;

const rootDirectory = new Directory(Paths.document, 'data');

function finishWrite(path: string): void {
  const completeFile = new File(rootDirectory, path + COMPLETE_SUFFIX);
  if (completeFile.exists) {
    completeFile.moveSync(new File(rootDirectory, path), { overwrite: true });
  }
}

function getCurrentFile(path: string): File {
  finishWrite(path);
  return new File(rootDirectory, path);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  // Reads are synchronous, so that a write cannot replace the file between `exists` and the read.
  async readBytes(path) {
    const file = getCurrentFile(path);
    return file.exists ? file.bytesSync() : null;
  },

  async readText(path) {
    const file = getCurrentFile(path);
    return file.exists ? file.textSync() : null;
  },

  async writeFile(path, content) {
    finishWrite(path);
    const partialFile = new File(rootDirectory, path + PARTIAL_SUFFIX);
    try {
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(content);
      // On Android, bytes are written in one system call, which a full disk shortens without error.
      if (typeof content !== 'string' && partialFile.size < content.length) {
        throw new Error(`ENOSPC: wrote ${partialFile.size} of ${content.length} bytes`);
      }
    } catch (error) {
      // expo-file-system has no error code for a full disk. Android names it in the message, and
      // its `availableDiskSpace` includes the blocks that only the system can use.
      const requiredBytes = content.length * MAX_UTF8_BYTES_PER_CODE_UNIT + MIN_FREE_BYTES;
      const isStorageFull =
        String(error).includes('ENOSPC') || Paths.availableDiskSpace < requiredBytes;
      deleteEntry(partialFile);
      throw isStorageFull ? new StorageFullError(path, { cause: error }) : error;
    }
    partialFile.moveSync(new File(rootDirectory, path + COMPLETE_SUFFIX));
    finishWrite(path);
  },

  async listDirectory(path) {
    const directory = new Directory(rootDirectory, path);
    if (!directory.exists) return [];
    const names = directory
      .list()
      .map(({ name }) => name)
      .filter((name) => !name.endsWith(PARTIAL_SUFFIX))
      .map((name) => name.replace(COMPLETE_SUFFIX, ''));
    return [...new Set(names)];
  },

  async deletePath(path) {
    deleteEntry(new Directory(rootDirectory, path));
    deleteEntry(getCurrentFile(path));
  },

  async getFileUri(path) {
    return getCurrentFile(path).uri;
  },

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
