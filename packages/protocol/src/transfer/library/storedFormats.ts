import type { FileStore } from '@reader/platform';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import {
  countSchema,
  hashSchema,
  idSchema,
  readingPrefsSchema,
  textRangeSchema,
} from '../../messages';

/** Covers every file below `LIBRARY_DIRECTORY`. */
export const LIBRARY_VERSION = 1;
export const LIBRARY_DIRECTORY = 'library';

const versionSchema = z.literal(LIBRARY_VERSION);

export const deviceFileSchema = z.object({
  version: versionSchema,
  deviceId: idSchema,
  stateVersion: countSchema,
  pushedPrefs: readingPrefsSchema.nullable(),
});
export type DeviceFile = z.infer<typeof deviceFileSchema>;

/** The range of an index entry is the subrange that no later revision has replaced. */
const entrySchema = textRangeSchema.extend({ revision: countSchema });
export type IndexEntry = z.infer<typeof entrySchema>;

export const chapterEntrySchema = entrySchema.extend({
  id: z.string(),
  title: z.string(),
  index: countSchema,
});
export type ChapterEntry = z.infer<typeof chapterEntrySchema>;

export const partEntrySchema = entrySchema.extend({
  payload: textRangeSchema.extend({ hash: hashSchema }),
});
export type PartEntry = z.infer<typeof partEntrySchema>;
/** Identifies a payload file: the whole range of its text, and its hash. */
export type PayloadKey = PartEntry['payload'];

const pagesSchema = z.array(textRangeSchema.extend({ fileName: z.string() }));
export type IndexPage = z.infer<typeof pagesSchema>[number];

/** A change of a book takes effect when this file is replaced. */
export const manifestSchema = z.object({
  version: versionSchema,
  stateVersion: countSchema,
  revision: countSchema,
  title: z.string(),
  charCount: countSchema,
  storedRanges: z.array(textRangeSchema),
  chapters: z.object({ pages: pagesSchema, recentEntries: z.array(chapterEntrySchema) }),
  parts: z.object({ pages: pagesSchema, recentEntries: z.array(partEntrySchema) }),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  version: LIBRARY_VERSION,
  stateVersion: 0,
  revision: 0,
  title: '',
  charCount: 0,
  storedRanges: [],
  chapters: { pages: [], recentEntries: [] },
  parts: { pages: [], recentEntries: [] },
};

export const positionFileSchema = z.object({
  version: versionSchema,
  readingOffset: countSchema,
  positionUpdatedAt: countSchema,
});
export type PositionFile = z.infer<typeof positionFileSchema>;

export const INITIAL_POSITION: PositionFile = {
  version: LIBRARY_VERSION,
  readingOffset: 0,
  positionUpdatedAt: 0,
};

/** Treats a damaged file as missing, so that one book cannot prevent the reader from starting. */
export async function readValidFile<Content>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const json = await fileStore.readText(path);
  if (json === null) return null;
  const [, content] = attempt(() => schema.parse(JSON.parse(json)));
  return content;
}
