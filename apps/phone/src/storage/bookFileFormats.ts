import { countSchema } from '@reader/protocol';
import { z } from 'zod';

/** Covers every file in a book's directory, including its text segments. */
export const BOOK_FILES_VERSION = 1;

export const chaptersFileSchema = z.object({
  version: z.literal(BOOK_FILES_VERSION),
  chapters: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      startOffset: countSchema,
      endOffset: countSchema,
      wordCount: countSchema,
      manuallyEdited: z.boolean(),
    }),
  ),
});

export const outlineFileSchema = z.object({
  version: z.literal(BOOK_FILES_VERSION),
  outline: z.object({
    headings: z.array(z.object({ offset: countSchema, level: countSchema, title: z.string() })),
    blankRunOffsets: z.array(countSchema),
  }),
});
