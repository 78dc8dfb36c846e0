import type { BookFormat, Chapter, ParsedBook } from './book';
import type { BookContent } from './BookContent';
import { buildChapters } from './chapters/buildChapters';
import type { ChapterStart } from './chapters/ChapterStart';
import { findChapterStarts } from './chapters/findChapterStarts';
import { checkBookFile } from './checkBookFile';
import { cleanFileName } from './cleanFileName';
import { decodeFile } from './encoding/decodeFile';
import type { Encoding } from './encoding/encodings';
import { EpubArchive } from './epub/EpubArchive';
import { readEpub } from './epub/readEpub';
import { ImportError } from './ImportError';
import { readMarkdown } from './markdown/readMarkdown';
import { readPlainText } from './plain-text/readPlainText';
import { runTask, scaleProgress, type Task, type TaskOptions } from './Task';
import { getComparisonKey } from './text/characters';
import { formatTitle } from './text/titles';

const MAX_STORY_COUNT = 200;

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

function runStep<Result>(
  step: ImportStep,
  task: Task<Result>,
  { signal, onProgress }: ParseOptions,
): Promise<Result> {
  return runTask(task, { signal, onProgress: (fraction) => onProgress?.({ step, fraction }) });
}

async function readContent(
  bytes: Uint8Array,
  format: BookFormat,
  options: ParseOptions,
): Promise<{ content: BookContent; encoding: Encoding }> {
  if (format === 'epub') {
    const archive = await runStep('detectEncoding', EpubArchive.open(bytes), options);
    return { content: await runStep('parse', readEpub(archive), options), encoding: 'utf-8' };
  }
  const { chunks, encoding } = await runStep(
    'detectEncoding',
    decodeFile(bytes, options.encoding),
    options,
  );
  const readSource = format === 'md' ? readMarkdown : readPlainText;
  return { content: await runStep('parse', readSource(chunks), options), encoding };
}

/** A collection is often named after one of its stories, and two rows should not have that name. */
function hasTitleStory(starts: ChapterStart[], bookTitle: string): boolean {
  const bookKey = getComparisonKey(bookTitle);
  const storyKeys = starts.slice(0, MAX_STORY_COUNT).map(({ title }) => getComparisonKey(title));
  return bookKey.startsWith(storyKeys[0] ?? '') || storyKeys.includes(bookKey);
}

function* splitChapters(book: Omit<ParsedBook, 'chapters'>): Task<Chapter[]> {
  const starts = yield* scaleProgress(findChapterStarts(book, 'automatic'), 0, 0.5);
  const frontTitle = book.author && hasTitleStory(starts, book.title) ? book.author : book.title;
  return yield* scaleProgress(buildChapters(book.text, starts, frontTitle), 0.5, 1);
}

/** Imports a file in time slices. Rejects with an `ImportError` for bad input or cancellation. */
export async function parseBook(
  { fileName, bytes }: BookFile,
  options: ParseOptions = {},
): Promise<ParsedBook> {
  const format = checkBookFile({ fileName, sizeBytes: bytes.length });
  const { content, encoding } = await readContent(bytes, format, options);
  const { text, outline, cover = null } = content;
  if (!text) throw new ImportError('emptyFile', 'File is empty');
  const title = formatTitle(content.title ?? '') || cleanFileName(fileName);
  const author = formatTitle(content.author ?? '') || null;
  const book = { title, author, format, encoding, text, outline, cover };
  return { ...book, chapters: await runStep('splitChapters', splitChapters(book), options) };
}
