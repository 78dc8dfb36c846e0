import { countSchema } from '@reader/protocol';
import { z } from 'zod';

/** What the Library shows of a book. Its text and chapter list are files. */
export const bookSchema = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string().nullable(),
  sourceFileName: z.string(),
  sourceSizeBytes: countSchema,
  /** SHA-256 of the source file, which identifies a repeated import. */
  sourceHash: z.string(),
  format: z.enum(['txt', 'md', 'epub']),
  encoding: z.string(),
  charCount: countSchema,
  wordCount: countSchema,
  chapterCount: countSchema,
  /** SHA-256 of the chapter list file. */
  contentHash: z.string(),
  coverFileName: z.string().nullable(),
  /** The `revision` of the latest Send; 0 before the first. */
  revision: countSchema,
  importedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Book = z.infer<typeof bookSchema>;
