import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { minBy, orderBy, union } from 'es-toolkit';
import type { Task } from '../Task';
import { DECODE_STEP_BYTES, decodeSample } from './decodeText';
import { type Encoding, isUtf16, SUPPORTED_ENCODINGS } from './encodings';
import { countUnprintableCharacters, isBinary } from './unprintableCharacters';

// chardet takes about 10 ms per KB on Hermes, in one call.
const SAMPLE_BYTES = 4096;
const CONTEXT_BYTES = 32;
// A decoding error, or the NUL bytes of UTF-16, which are valid UTF-8 but never text.
const NON_TEXT_CHARACTER = /[\uFFFD\0]/;
const NON_ASCII_CHARACTER = /[\x80-\uFFFF]/;

/** Returns the bytes from just before the first non-ASCII one, where encodings start to differ. */
export function* skipAsciiPrefix(bytes: Uint8Array): Task<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    const byteString = isomorphicDecode(bytes.subarray(offset, offset + DECODE_STEP_BYTES));
    const index = byteString.search(NON_ASCII_CHARACTER);
    // An even offset keeps UTF-16 code units whole.
    if (index >= 0)
      return bytes.subarray(Math.max(0, offset + index - (index % 2) - CONTEXT_BYTES));
    yield offset / bytes.length;
  }
  return bytes;
}

/**
 * chardet misjudges UTF-8 that has few accents or one corrupt byte, so the decoder is asked first.
 * If the corrupt byte is in the first sample, one of the next two decides.
 */
function decodesAsUtf8(bytes: Uint8Array): boolean {
  const decoder = new TextDecoder();
  return [0, SAMPLE_BYTES, 2 * SAMPLE_BYTES].some((offset) => {
    const endOffset = offset + SAMPLE_BYTES;
    const stream = endOffset < bytes.length;
    const text = decoder.decode(bytes.subarray(offset, endOffset), { stream });
    return !NON_TEXT_CHARACTER.test(text) && (offset === 0 || NON_ASCII_CHARACTER.test(text));
  });
}

/** Returns the supported encodings that chardet finds possible, the most likely first. */
function rankEncodings(sample: Uint8Array): Encoding[] {
  const matches = analyse(sample);
  const supportedMatches = SUPPORTED_ENCODINGS.flatMap((encoding) => {
    const match = matches.find(({ name }) => normalizeEncoding(name) === encoding);
    return match ? [{ encoding, confidence: match.confidence }] : [];
  });
  return orderBy(supportedMatches, ['confidence'], ['desc']).map(({ encoding }) => encoding);
}

function decodesAsText(sample: Uint8Array, encoding: Encoding): boolean {
  const text = decodeSample(sample, encoding);
  return !isBinary(text) && !(isUtf16(encoding) && NON_TEXT_CHARACTER.test(text));
}

export function* detectEncoding(fileBytes: Uint8Array): Task<Encoding> {
  const bomEncoding = getBOMEncoding(fileBytes);
  if (bomEncoding) return bomEncoding;
  const bytes = yield* skipAsciiPrefix(fileBytes);
  if (decodesAsUtf8(bytes)) return 'utf-8';
  const sample = bytes.subarray(0, SAMPLE_BYTES);
  const rankedEncodings = rankEncodings(sample);
  const [bestEncoding = 'windows-1252'] = rankedEncodings;
  // The first use of an encoding loads its table.
  yield 1;
  if (decodesAsText(sample, bestEncoding)) return bestEncoding;
  // chardet recognizes UTF-16 only in Latin script. Other scripts look binary when misread.
  const byteOrders = union(rankedEncodings, SUPPORTED_ENCODINGS).filter(
    (encoding) => isUtf16(encoding) && decodesAsText(sample, encoding),
  );
  const countErrors = (encoding: Encoding): number =>
    countUnprintableCharacters(decodeSample(sample, encoding));
  return minBy(byteOrders, countErrors) ?? bestEncoding;
}
