import { runTask, type Task } from '../Task';
import { decodeSample } from './decodeText';
import { skipAsciiPrefix } from './detectEncoding';
import { type Encoding, getEncodingName, SUPPORTED_ENCODINGS } from './encodings';

const PREVIEW_BYTES = 240;

export interface EncodingPreview {
  encoding: Encoding;
  name: string;
  /** One line of at most 240 characters. */
  text: string;
}

function* createPreviews(bytes: Uint8Array): Task<EncodingPreview[]> {
  const sample = (yield* skipAsciiPrefix(bytes)).subarray(0, PREVIEW_BYTES);
  const previews: EncodingPreview[] = [];
  for (const encoding of SUPPORTED_ENCODINGS) {
    const text = decodeSample(sample, encoding).replace(/[\s\p{Cc}]+/gu, ' ');
    previews.push({ encoding, name: getEncodingName(encoding), text: text.trim() });
    // The first use of an encoding loads its table.
    yield previews.length / SUPPORTED_ENCODINGS.length;
  }
  return previews;
}

/** Decodes the first passage on which the supported encodings disagree with each of them. */
export function previewEncodings(bytes: Uint8Array): Promise<EncodingPreview[]> {
  return runTask(createPreviews(bytes));
}
