import { z } from 'zod';

export const PROTOCOL_VERSION = 1;
export const MAX_PART_CHAR_COUNT = 16_000;
export const MAX_PART_PAYLOAD_BYTES = 65_536;
export const MAX_HEADER_BYTES = 8_192;
export const MAX_CHUNK_BYTES = 16_384;
const MAX_TITLE_LENGTH = 80;

/** A valid id is safe as a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,40}$/);
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const countSchema = z.int().nonnegative();
export const titleSchema = z.string().max(MAX_TITLE_LENGTH);

/** `[startOffset, endOffset)` of a book's text, in UTF-16 code units. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

export const textRangeSchema = z.object({ startOffset: countSchema, endOffset: countSchema });

/** Inclusive bounds of a setting. */
export interface NumberRange {
  min: number;
  max: number;
}
