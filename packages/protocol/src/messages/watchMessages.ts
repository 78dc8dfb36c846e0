import { z } from 'zod';
import { countSchema, hashSchema, idSchema } from './fields';
import { garminFontsSchema } from './garminFonts';

const screenLengthSchema = z.number().min(100).max(1_000);

/** In dp on Wear OS, points on Apple Watch and pixels on Garmin. */
const watchScreenSchema = z.object({
  shape: z.enum(['round', 'square']),
  width: screenLengthSchema,
  height: screenLengthSchema,
});
export type WatchScreen = z.infer<typeof watchScreenSchema>;

export const watchInfoSchema = z.object({
  type: z.literal('watchInfo'),
  protocolVersion: countSchema,
  deviceId: idSchema,
  freeBytes: countSchema,
  screen: watchScreenSchema,
  bookIds: z.array(idSchema),
  fonts: garminFontsSchema.optional(),
});
export type WatchInfoMessage = z.infer<typeof watchInfoSchema>;

const bookStateSchema = z.object({
  type: z.literal('bookState'),
  bookId: idSchema,
  /** One counter for the whole watch, so that it also rises across the deletion of a book. */
  stateVersion: countSchema,
  /** Merged `[startOffset, endOffset]` pairs in ascending order. */
  storedRanges: z.array(z.tuple([countSchema, countSchema])),
  readingOffset: countSchema,
  /** Unix time in seconds; 0 until the wearer opens the book. */
  positionUpdatedAt: countSchema,
});
export type BookStateMessage = z.infer<typeof bookStateSchema>;

const resumeStateSchema = z.object({
  type: z.literal('resumeState'),
  requestId: idSchema,
  /** Ascending indexes into the header's parts, counted across its chapters. */
  missingPartIndexes: z.array(countSchema),
  /** Stored bytes of the first missing part. */
  partialByteCount: countSchema,
});
export type ResumeStateMessage = z.infer<typeof resumeStateSchema>;

const ackSchema = z.object({ type: z.literal('ack'), requestId: idSchema, seq: z.int().min(-1) });
export type AckMessage = z.infer<typeof ackSchema>;

const savedSchema = z.object({
  type: z.literal('saved'),
  transferId: idSchema,
  bookId: idSchema,
  hash: hashSchema,
});
export type SavedMessage = z.infer<typeof savedSchema>;

const errorSchema = z.object({
  type: z.literal('error'),
  /** Absent when the rejected message had no valid `requestId`. */
  requestId: idSchema.optional(),
  code: z.enum([
    'storageFull',
    'hashMismatch',
    'unsupportedVersion',
    'invalidMessage',
    'unknownRequest',
  ]),
});
export type ErrorMessage = z.infer<typeof errorSchema>;

export const watchMessageSchema = z.discriminatedUnion('type', [
  watchInfoSchema,
  bookStateSchema,
  resumeStateSchema,
  ackSchema,
  savedSchema,
  errorSchema,
]);
/** A message from a watch to the phone. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;
