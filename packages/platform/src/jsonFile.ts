import type { ZodType } from 'zod';
import type { FileStore } from './FileStore';

/** Resolves with null when the file does not exist, and rejects when it violates `schema`. */
export async function readJsonFile<Content>(
  fileStore: FileStore,
  path: string,
  schema: ZodType<Content>,
): Promise<Content | null> {
  const json = await fileStore.readText(path);
  return json === null ? null : schema.parse(JSON.parse(json));
}

export function writeJsonFile(fileStore: FileStore, path: string, content: object): Promise<void> {
  return fileStore.writeFile(path, JSON.stringify(content));
}
