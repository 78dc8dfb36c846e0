import { countSchema, textRangeSchema, transferErrorCodeSchema } from '@reader/protocol';
import { z } from 'zod';

/** One Send. Its chapter list is a file, and its live byte counts are in memory. */
export const transferSchema = z.object({
  id: z.string(),
  watchId: z.string(),
  bookId: z.string(),
  /** The book's `contentHash` and `revision` at the latest Send or Retry. */
  contentHash: z.string(),
  revision: countSchema,
  /** The merged ranges of the selected chapters. */
  selectedRanges: z.array(textRangeSchema),
  chapterCount: countSchema,
  state: z.enum(['queued', 'sending', 'awaitingConfirm', 'saved', 'failed', 'cancelled']),
  bytesTotal: countSchema,
  bytesAcked: countSchema,
  /** The number of leading chapters that the watch has acknowledged completely. */
  ackedChapterCount: countSchema,
  error: transferErrorCodeSchema.nullable(),
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});
export type Transfer = z.infer<typeof transferSchema>;

export function isUnfinished({ state }: Pick<Transfer, 'state'>): boolean {
  return state === 'queued' || state === 'sending' || state === 'awaitingConfirm';
}
