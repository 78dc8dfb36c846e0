import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { type FileStore, StorageFullError } from '@reader/platform';
import { sumBy } from 'es-toolkit';

export class MemoryFileStore implements FileStore {
  capacityBytes = 6_000_000_000;

  constructor(readonly files = new Map<string, Uint8Array>()) {}

  async readBytes(path: string) {
    return this.files.get(path)?.slice() ?? null;
  }

  async readText(path: string) {
    const bytes = await this.readBytes(path);
    return bytes && utf8toStringLoose(bytes);
  }

  async writeFile(path: string, content: Uint8Array | string) {
    const bytes =
      typeof content === 'string' ? utf8fromStringLoose(content) : new Uint8Array(content);
    if (bytes.length > this.countFreeBytes()) throw new StorageFullError(path);
    this.files.set(path, bytes);
  }

  async listDirectory(path: string) {
    const prefix = `${path}/`;
    const names = [...this.files.keys()]
      .filter((filePath) => filePath.startsWith(prefix))
      .map((filePath) => filePath.slice(prefix.length).replace(/\/.*/, ''));
    return [...new Set(names)];
  }

  async deletePath(path: string) {
    for (const filePath of this.findFilePaths(path)) this.files.delete(filePath);
  }

  async getFileUri(path: string) {
    return `memory:///${path}`;
  }

  async getFreeBytes() {
    return this.countFreeBytes();
  }

  /** Returns `path` itself, or the files below it when it is a directory. */
  findFilePaths(path: string) {
    return [...this.files.keys()].filter(
      (filePath) => filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  private countFreeBytes() {
    const usedBytes = sumBy([...this.files.values()], (bytes) => bytes.length);
    return Math.max(this.capacityBytes - usedBytes, 0);
  }
}
