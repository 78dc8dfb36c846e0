import { z } from 'zod';
import {
  countSchema,
  hashSchema,
  idSchema,
  MAX_CHUNK_BYTES,
  MAX_PART_PAYLOAD_BYTES,
  PROTOCOL_VERSION,
  titleSchema,
} from './fields';
import { readingPrefsSchema } from './readingPrefs';
import { CHAPTERS_PER_SEND_RANGE } from './watchFamilies';

const helloSchema = z.object({ type: z.literal('hello'), protocolVersion: countSchema });
export type HelloMessage = z.infer<typeof helloSchema>;
export const HELLO_MESSAGE: HelloMessage = { type: 'hello', protocolVersion: PROTOCOL_VERSION };

const partHeaderSchema = z.object({
  startOffset: countSchema,
  endOffset: countSchema,
  /** Payload bytes. */
  len: z.int().min(1).max(MAX_PART_PAYLOAD_BYTES),
  /** SHA-256 of the payload. */
  hash: hashSchema,
});
export type PartHeader = z.infer<typeof partHeaderSchema>;

const chapterHeaderSchema = z.object({
  id: idSchema,
  title: titleSchema,
  /** The sum of `len` over `parts`. */
  len: countSchema,
  /** Zero-based index in the book. */
  index: countSchema,
  /** The range of the whole chapter, also when the group holds only some of its parts. */
  startOffset: countSchema,
  endOffset: countSchema,
  parts: z.array(partHeaderSchema).min(1),
});
export type ChapterHeader = z.infer<typeof chapterHeaderSchema>;

const percentSchema = countSchema.max(100);

const bookSchema = z.object({
  type: z.literal('book'),
  transferId: idSchema,
  requestId: idSchema,
  bookId: idSchema,
  revision: countSchema,
  title: titleSchema,
  charCount: countSchema,
  chapters: z.array(chapterHeaderSchema).min(1).max(CHAPTERS_PER_SEND_RANGE.max),
  hash: hashSchema,
  readingPrefs: readingPrefsSchema,
  /** The progress of the whole delivery before and after this group, for display only. */
  percentRange: z.tuple([percentSchema, percentSchema]).optional(),
});
/** The header of one group. */
export type BookMessage = z.infer<typeof bookSchema>;

const chunkSchema = z.object({
  type: z.literal('chunk'),
  requestId: idSchema,
  bookId: idSchema,
  chapterId: idSchema,
  seq: countSchema,
  total: countSchema,
  data: z.custom<Uint8Array>(
    (data) => data instanceof Uint8Array && data.length > 0 && data.length <= MAX_CHUNK_BYTES,
    `data must have 1 to ${MAX_CHUNK_BYTES} bytes`,
  ),
});
export type ChunkMessage = z.infer<typeof chunkSchema>;

const cancelSchema = z.object({ type: z.literal('cancel'), transferId: idSchema });

export const phoneMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  bookSchema,
  chunkSchema,
  cancelSchema,
]);
/** A message from the phone to a watch, after the link's decoding. */
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
