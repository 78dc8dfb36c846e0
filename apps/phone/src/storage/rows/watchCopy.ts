import { countSchema, textRangeSchema } from '@reader/protocol';
import { z } from 'zod';

/** How the text of a group was sent: its revision, its chapter list and its page layout. */
export const textVersionSchema = z.object({
  revision: countSchema,
  contentHash: z.string(),
  layoutKey: z.string().nullable(),
});
export type TextVersion = z.infer<typeof textVersionSchema>;

/** What one watch holds of one book, summarized so that the Library reads no file. */
export const watchCopySchema = z.object({
  id: z.string(),
  watchId: z.string(),
  bookId: z.string(),
  /** The `stateVersion` of the latest `bookState` or `saved`. */
  stateVersion: countSchema,
  /** The text on the watch, merged. */
  storedRanges: z.array(textRangeSchema),
  /** The subranges of `storedRanges` for which a `saved` has arrived. */
  confirmedRanges: z.array(textRangeSchema.extend(textVersionSchema.shape)),
  /** Identifies the chapter list and page layout that the following fields were computed for. */
  summaryKey: z.string(),
  /** The number of the book's current chapters whose whole text is on the watch. */
  savedChapterCount: countSchema,
  /** True when the watch holds a chapter or page layout that has changed on the phone. */
  isOutdated: z.boolean(),
  savedAt: z.iso.datetime(),
  /** Null until the wearer opens the book. */
  position: z
    .object({
      offset: countSchema,
      chapterIndex: countSchema,
      chapterTitle: z.string(),
      updatedAt: z.iso.datetime(),
    })
    .nullable(),
});
export type WatchCopy = z.infer<typeof watchCopySchema>;

export function getCopyId(watchId: string, bookId: string): string {
  return `${watchId}/${bookId}`;
}
