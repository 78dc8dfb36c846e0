import { type FileStore, StorageFullError } from '@reader/platform';

/** Returns a view of `fileStore` that has no free space while `isStorageFull` returns true. */
export function withFullStorage(fileStore: FileStore, isStorageFull: () => boolean): FileStore {
  return {
    readBytes: (path) => fileStore.readBytes(path),
    readText: (path) => fileStore.readText(path),
    listDirectory: (path) => fileStore.listDirectory(path),
    deletePath: (path) => fileStore.deletePath(path),
    getFileUri: (path) => fileStore.getFileUri(path),
    getFreeBytes: async () => (isStorageFull() ? 0 : fileStore.getFreeBytes()),
    async writeFile(path, content) {
      if (isStorageFull()) throw new StorageFullError(path);
      await fileStore.writeFile(path, content);
    },
  };
}
