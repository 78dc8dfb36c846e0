import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const READER_DIRECTORY = path.join(__dirname, '../../apps/garmin');

/** Returns the text of each Monkey C file under `directory`, by its relative path. */
export function readMonkeyCFiles(directory: string): Record<string, string> {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.mc'))
    .sort();
  return Object.fromEntries(
    filePaths.map((filePath) => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]),
  );
}

export function readReaderSources(): Record<string, string> {
  return readMonkeyCFiles(path.join(READER_DIRECTORY, 'source'));
}

/** Returns the text of each string resource by its id. */
export function readReaderStrings(language: 'eng' | 'zhs' = 'eng'): Record<string, string> {
  const resourceDirectory = language === 'eng' ? 'resources' : `resources-${language}`;
  const filePath = path.join(READER_DIRECTORY, resourceDirectory, 'strings/strings.xml');
  const matches = readFileSync(filePath, 'utf8').matchAll(/<string id="(\w+)">(.*)<\/string>/g);
  return Object.fromEntries(Array.from(matches, ([, id = '', text = '']) => [id, text]));
}
