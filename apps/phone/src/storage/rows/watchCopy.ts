import { countSchema } from '@reader/protocol';
import { z } from 'zod';

/** What one watch holds of one book, summarized so that the Library reads no file. */
export const watchCopySchema = z.object({
  id: z.string(),
  watchId: z.string(),
  bookId: z.string(),
  /** The number of the book's current chapters that are on the watch. */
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
