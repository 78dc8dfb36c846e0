import type { FileStore } from '@reader/platform';
import { delMany, get, keys, set } from 'idb-keyval';

const FREE_BYTES = 6_000_000_000;

/** Keeps one device's files in IndexedDB, so that they survive a reload. */
export function createBrowserFileStore(deviceName: string): FileStore {
  function getKey(path: string): string {
    return `${deviceName}/${path}`;
  }

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(getKey(path))) ?? null;
  }

  async function findKeys(prefix: string): Promise<string[]> {
    return (await keys<string>()).filter((key) => key.startsWith(prefix));
  }

  return {
    readBytes,
    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    writeFile: (path, content) =>
      set(getKey(path), typeof content === 'string' ? new TextEncoder().encode(content) : content),
    async listDirectory(path) {
      const prefix = getKey(`${path}/`);
      const names = (await findKeys(prefix)).map((key) =>
        key.slice(prefix.length).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    deletePath: async (path) => delMany([getKey(path), ...(await findKeys(getKey(`${path}/`)))]),
    async getFileUri(path) {
      const bytes = await readBytes(path);
      return URL.createObjectURL(new Blob(bytes ? [bytes] : []));
    },
    getFreeBytes: async () => FREE_BYTES,
  };
}
