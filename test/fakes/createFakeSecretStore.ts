import type { FileStore, SecretStore } from '@reader/platform';
import { MemoryFileStore } from './MemoryFileStore';

export function createFakeSecretStore(fileStore: FileStore = new MemoryFileStore()): SecretStore {
  return {
    getSecret: (key) => fileStore.readText(`secrets/${key}`),
    setSecret: (key, value) => fileStore.writeFile(`secrets/${key}`, value),
    deleteSecret: (key) => fileStore.deletePath(`secrets/${key}`),
  };
}
