import type { ParsedBook } from './book';
import { checkBookFile } from './checkBookFile';
import { redetectChapters } from './edits/redetectChapters';
import { decodeText } from './encoding/decodeText';
import { detectEncoding } from './encoding/detectEncoding';
import type { Encoding } from './encoding/encodings';
import { ImportError } from './ImportError';
import { runTask, type TaskOptions } from './Task';

export const IMPORT_STEPS = ['detectEncoding', 'parse', 'splitChapters'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export interface ImportProgress {
  step: ImportStep;
  /** The completed part of `step`, from 0 to 1. */
  fraction: number;
}

export interface BookFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface ParseOptions extends Pick<TaskOptions, 'signal'> {
  /** Replaces detection. An EPUB ignores it. */
  encoding?: Encoding;
  onProgress?: (progress: ImportProgress) => void;
}

export async function parseBook(
  { fileName, bytes }: BookFile,
  options: ParseOptions = {},
): Promise<ParsedBook> {
  const getStepOptions = (step: ImportStep): TaskOptions => ({
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.({ step, fraction }),
  });
  const format = checkBookFile({ fileName, sizeBytes: bytes.length });
  const encoding =
    options.encoding ?? (await runTask(detectEncoding(bytes), getStepOptions('detectEncoding')));
  const source = await runTask(decodeText(bytes, encoding), getStepOptions('parse'));
  const text = source.replace(/\r\n?/g, '\n').trim();
  if (!text) throw new ImportError('emptyFile', 'File is empty');
  const book = { format, text, outline: { headings: [], blankRunOffsets: [] }, chapters: [] };
  const chapters = await redetectChapters(book, 'automatic', getStepOptions('splitChapters'));
  const title = fileName.replace(/\.\w+$/, '');
  return { ...book, title, author: null, encoding, chapters, cover: null };
}
