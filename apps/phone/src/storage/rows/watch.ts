import {
  countSchema,
  linkKindSchema,
  type WatchFamily,
  watchFamilySchema,
  watchInfoSchema,
} from '@reader/protocol';
import { z } from 'zod';

export const watchSchema = z.object({
  id: z.string(),
  family: watchFamilySchema,
  name: z.string(),
  deviceId: z.string(),
  transport: linkKindSchema,
  lastSeenAt: z.iso.datetime(),
  lastSyncAt: z.iso.datetime().nullable(),
  chunkSizeBytes: countSchema,
  chaptersPerSend: countSchema,
  /** The latest `watchInfo`; null until the reader has answered once. */
  info: watchInfoSchema.nullable(),
  infoReceivedAt: z.iso.datetime().nullable(),
});
export type Watch = z.infer<typeof watchSchema>;

export function getWatchId(family: WatchFamily, deviceId: string): string {
  return `${family}-${deviceId}`;
}
