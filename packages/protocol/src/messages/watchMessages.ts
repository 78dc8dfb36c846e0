import { z } from 'zod';
import { countSchema, hashSchema, idSchema, PROTOCOL_VERSION } from './fields';
import { garminFontsSchema } from './garminFonts';

/**
 * One durable counter for the whole watch, which rises when text is stored or deleted. It orders
 * `watchInfo`, `bookState` and `saved`, which a link can deliver in any order.
 */
const stateVersionSchema = countSchema;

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
  stateVersion: stateVersionSchema,
  freeBytes: countSchema,
  screen: watchScreenSchema,
  bookIds: z.array(idSchema),
  fonts: garminFontsSchema.optional(),
});
export type WatchInfoMessage = z.infer<typeof watchInfoSchema>;

const bookStateSchema = z.object({
  type: z.literal('bookState'),
  bookId: idSchema,
  stateVersion: stateVersionSchema,
  /** Merged `[startOffset, endOffset]` pairs in ascending order. */
  storedRanges: z.array(z.tuple([countSchema, countSchema])),
  readingOffset: countSchema,
  /** Unix time in seconds; 0 until the wearer opens the book. */
  positionUpdatedAt: z.uint32(),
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

const savedSchema = z.object({
  type: z.literal('saved'),
  transferId: idSchema,
  bookId: idSchema,
  hash: hashSchema,
  stateVersion: stateVersionSchema,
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

const watchMessageSchema = z.discriminatedUnion('type', [
  watchInfoSchema,
  bookStateSchema,
  resumeStateSchema,
  ackSchema,
  savedSchema,
  errorSchema,
]);
/** A message from a watch to the phone. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Every protocol version keeps these fields of `watchInfo`. */
const versionInfoSchema = watchInfoSchema
  .pick({ type: true, protocolVersion: true })
  .extend({ deviceId: idSchema.catch('unknown') });

/**
 * Returns null for an invalid message. An unreadable `watchInfo` of another protocol version
 * becomes that of an empty watch, so that the phone can still name the app to update.
 */
export function parseWatchMessage(input: unknown): WatchMessage | null {
  const message = watchMessageSchema.safeParse(input).data;
  if (message) return message;
  const versionInfo = versionInfoSchema.safeParse(input).data;
  if (!versionInfo || versionInfo.protocolVersion === PROTOCOL_VERSION) return null;
  const screen: WatchScreen = { shape: 'round', width: 200, height: 200 };
  return { ...versionInfo, stateVersion: 0, freeBytes: 0, screen, bookIds: [] };
}
