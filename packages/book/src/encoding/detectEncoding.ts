import { getBOMEncoding, isomorphicDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { maxBy } from 'es-toolkit';
import type { Task } from '../Task';
import { DECODE_STEP_BYTES, decodeSample } from './decodeText';
import { type Encoding, SUPPORTED_ENCODINGS } from './encodings';

// chardet takes about 10 ms per KB on Hermes, in one call.
const SAMPLE_BYTES = 4096;
const CONTEXT_BYTES = 32;
/** chardet's rating of UTF-8 with a few invalid bytes, which a single-byte encoding can exceed. */
const CORRUPT_UTF8_CONFIDENCE = 25;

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
  const matches = analyse(sample);
  const utf8Match = matches.find(({ name }) => name === 'UTF-8');
  if (utf8Match && utf8Match.confidence >= CORRUPT_UTF8_CONFIDENCE) return 'utf-8';
  const supportedMatches = SUPPORTED_ENCODINGS.flatMap((encoding) => {
    const match = matches.find(({ name }) => normalizeEncoding(name) === encoding);
    return match ? [{ encoding, confidence: match.confidence }] : [];
  });
  return maxBy(supportedMatches, (match) => match.confidence)?.encoding ?? 'windows-1252';
}
