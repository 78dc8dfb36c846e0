import { DEFAULT_READING_PREFS, readingPrefsSchema, textRangeSchema } from '@reader/protocol';
import { z } from 'zod';

export const READER_STATE_PATH = 'reader.json';

const bookmarkSchema = z.object({
  /** Book offset. It also identifies the bookmark within its book. */
  offset: z.int(),
  excerpt: z.string(),
  createdAt: z.iso.datetime(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

const bookRecordSchema = z.object({
  bookId: z.string(),
  /** By ascending offset. */
  bookmarks: z.array(bookmarkSchema),
  /** Merged ranges, each from a chapter's start to the furthest offset that was read. */
  readRanges: z.array(textRangeSchema),
});
export type BookRecord = z.infer<typeof bookRecordSchema>;

export const readerStateSchema = z.object({
  version: z.literal(1),
  prefs: readingPrefsSchema,
  /** The phone's options that were last copied into `prefs`. */
  appliedPushedPrefs: readingPrefsSchema.nullable(),
  pageShape: z.enum(['round', 'square']),
  hasSeenGestureHint: z.boolean(),
  /** The book that the next launch opens. */
  openBookId: z.string().nullable(),
  books: z.array(bookRecordSchema),
});
export type ReaderState = z.infer<typeof readerStateSchema>;

export const INITIAL_READER_STATE: ReaderState = {
  version: 1,
  prefs: DEFAULT_READING_PREFS,
  appliedPushedPrefs: null,
  pageShape: 'round',
  hasSeenGestureHint: false,
  openBookId: null,
  books: [],
};
