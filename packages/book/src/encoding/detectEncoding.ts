import { getBOMEncoding, isomorphicDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { maxBy } from 'es-toolkit';
import type { Task } from '../Task';
import { DECODE_STEP_BYTES, decodeSample } from './decodeText';
import { type Encoding, SUPPORTED_ENCODINGS } from './encodings';

// chardet takes about 10 ms per KB on Hermes, in one call.
const SAMPLE_BYTES = 4096;
const CONTEXT_BYTES = 32;
const MAX_CORRUPT_SHARE = 0.1;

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

/** chardet misjudges UTF-8 that has few accents or one corrupt byte, so the decoder is asked. */
function decodesAsUtf8(sample: Uint8Array): boolean {
  const text = decodeSample(sample, 'utf-8');
  const corruptCount = text.match(/[\0\uFFFD]/g)?.length ?? 0;
  const nonAsciiCount = text.match(/[\x80-\uFFFF]/g)?.length ?? 0;
  return corruptCount <= nonAsciiCount * MAX_CORRUPT_SHARE;
}

export function* detectEncoding(bytes: Uint8Array): Task<Encoding> {
  const bomEncoding = getBOMEncoding(bytes);
  if (bomEncoding) return bomEncoding;
  const sample = yield* selectSample(bytes);
  if (decodesAsUtf8(sample)) return 'utf-8';
  const matches = analyse(sample);
  const supportedMatches = SUPPORTED_ENCODINGS.flatMap((encoding) => {
    const match = matches.find(({ name }) => normalizeEncoding(name) === encoding);
    return match ? [{ encoding, confidence: match.confidence }] : [];
  });
  return maxBy(supportedMatches, (match) => match.confidence)?.encoding ?? 'windows-1252';
}
