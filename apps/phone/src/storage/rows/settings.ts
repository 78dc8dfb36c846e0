import {
  countSchema,
  DEFAULT_CHAPTERS_PER_SEND,
  DEFAULT_CHUNK_SIZE_BYTES,
  DEFAULT_READING_PREFS,
  readingPrefsSchema,
  watchFamilySchema,
} from '@reader/protocol';
import { z } from 'zod';

export const settingsSchema = z.object({
  defaultChunkSizeBytes: z.record(watchFamilySchema, countSchema),
  defaultChaptersPerSend: countSchema,
  readingPrefs: readingPrefsSchema,
  librarySort: z.enum(['recent', 'title', 'author']),
  lastUsedWatchId: z.string().nullable(),
  /** Watches that the system still reports as paired but that the user removed from this app. */
  forgottenWatchIds: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultChunkSizeBytes: DEFAULT_CHUNK_SIZE_BYTES,
  defaultChaptersPerSend: DEFAULT_CHAPTERS_PER_SEND,
  readingPrefs: DEFAULT_READING_PREFS,
  librarySort: 'recent',
  lastUsedWatchId: null,
  forgottenWatchIds: [],
};
