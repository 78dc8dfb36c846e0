import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { mapValues } from 'es-toolkit';
import { MemoryFileStore } from '../fakes/MemoryFileStore';

/** Returns an in-memory copy of `test/fixtures/stored-formats/NAME`. */
export function loadFixture(name: string) {
  const directory = join('test/fixtures/stored-formats', name);
  const fileStore = new MemoryFileStore();
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    const storedPath = relative(directory, path).replaceAll(sep, '/');
    fileStore.files.set(storedPath, new Uint8Array(readFileSync(path)));
  }
  return fileStore;
}

/** Maps each path to one character per byte, so that a failed comparison is readable. */
export function decodeFiles({ files }: MemoryFileStore) {
  return mapValues(Object.fromEntries(files), (bytes) => String.fromCharCode(...bytes));
}
