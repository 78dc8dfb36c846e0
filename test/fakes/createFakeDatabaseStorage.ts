import type { DatabaseStorage } from '@reader/phone/src/services/DatabaseStorage';
import type { FileStore } from '@reader/platform';
import { MemoryFileStore } from './MemoryFileStore';

export const DATABASE_PATH = 'database.json';

export function createFakeDatabaseStorage(
  fileStore: FileStore = new MemoryFileStore(),
): DatabaseStorage {
  return {
    loadJson: () => fileStore.readText(DATABASE_PATH),
    saveJson: (json) => fileStore.writeFile(DATABASE_PATH, json),
  };
}
