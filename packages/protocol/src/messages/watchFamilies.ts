import { z } from 'zod';
import { MAX_CHUNK_BYTES, type NumberRange } from './fields';

/** `fitness` is Garmin, `phoneMaker` is Apple Watch and `openPlatform` is Wear OS. */
export const watchFamilySchema = z.enum(['fitness', 'phoneMaker', 'openPlatform']);
export type WatchFamily = z.infer<typeof watchFamilySchema>;

export const linkKindSchema = z.enum(['ble', 'wifi', 'nativeLink']);
export type LinkKind = z.infer<typeof linkKindSchema>;

export const CHAPTERS_PER_SEND_RANGE: NumberRange = { min: 1, max: 50 };
export const DEFAULT_CHAPTERS_PER_SEND = 5;

/** Chunk sizes count payload bytes, before the link's encoding. */
export const CHUNK_SIZE_RANGES: Record<WatchFamily, NumberRange> = {
  fitness: { min: 256, max: 8_192 },
  phoneMaker: { min: 256, max: MAX_CHUNK_BYTES },
  openPlatform: { min: 256, max: MAX_CHUNK_BYTES },
};
export const DEFAULT_CHUNK_SIZE_BYTES: Record<WatchFamily, number> = {
  fitness: 1_024,
  phoneMaker: 8_192,
  openPlatform: 8_192,
};
