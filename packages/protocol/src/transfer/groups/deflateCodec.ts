import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { deflateSync, inflateSync } from 'fflate';
import { MAX_PART_CHAR_COUNT } from '../../messages';
import type { PayloadEncoder } from '../Delivery';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_INFLATED_BYTES = MAX_PART_CHAR_COUNT * MAX_UTF8_BYTES_PER_CODE_UNIT;

/** Raw-deflated UTF-8, for Apple Watch and Wear OS. */
export const deflateEncoder: PayloadEncoder = {
  layoutKey: null,
  maxPartCharCount: MAX_PART_CHAR_COUNT,
  encodePart: (text) => deflateSync(utf8fromStringLoose(text)),
};

/** The inverse of `deflateEncoder.encodePart`. Throws on invalid or oversized data. */
export function inflatePayload(payload: Uint8Array): string {
  // fflate truncates its output to `out`, so the extra byte reveals an oversized payload.
  const bytes = inflateSync(payload, { out: new Uint8Array(MAX_INFLATED_BYTES + 1) });
  if (bytes.length > MAX_INFLATED_BYTES) {
    throw new RangeError(`payload must inflate to at most ${MAX_INFLATED_BYTES} bytes`);
  }
  return utf8toString(bytes);
}
