import { getBOMEncoding, isomorphicDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import type { Task } from '../Task';
import { DECODE_STEP_BYTES, decodeSample } from './decodeText';
import { type Encoding, isSupportedEncoding } from './encodings';

// chardet takes about 10 ms per KB on Hermes, in one call.
const SAMPLE_BYTES = 4096;
const CONTEXT_BYTES = 32;

/** Returns the bytes from just before the first non-ASCII one, where encodings start to differ. */
export function* selectSample(bytes: Uint8Array): Task<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    const byteString = isomorphicDecode(bytes.subarray(offset, offset + DECODE_STEP_BYTES));
    const index = byteString.search(/[\x80-\xff]/);
    if (index >= 0) {
      // An even offset keeps UTF-16 code units whole.
      const sampleOffset = Math.max(0, offset + index - (index % 2) - CONTEXT_BYTES);
      return bytes.subarray(sampleOffset, sampleOffset + SAMPLE_BYTES);
    }
    yield offset / bytes.length;
  }
  return bytes.subarray(0, SAMPLE_BYTES);
}

export function* detectEncoding(bytes: Uint8Array): Task<Encoding> {
  const bomEncoding = getBOMEncoding(bytes);
  if (bomEncoding) return bomEncoding;
  const sample = yield* selectSample(bytes);
  // chardet reports UTF-8 with few non-ASCII characters as Latin-1. Text contains no NUL.
  if (!/[\0\uFFFD]/.test(decodeSample(sample, 'utf-8'))) return 'utf-8';
  const labels = analyse(sample).map((match) => normalizeEncoding(match.name));
  return labels.find(isSupportedEncoding) ?? 'windows-1252';
}
