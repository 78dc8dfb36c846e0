import { TextDecoder } from '@exodus/bytes/encoding.js';
import type { Task } from '../Task';
import type { Encoding } from './encodings';

export const DECODE_STEP_BYTES = 64 * 1024;

/**
 * Returns the text in chunks, because joining those of a large book blocks the UI. Invalid bytes
 * become U+FFFD.
 */
export function* decodeText(bytes: Uint8Array, encoding: Encoding): Task<string[]> {
  const decoder = new TextDecoder(encoding);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    const endOffset = offset + DECODE_STEP_BYTES;
    const stream = endOffset < bytes.length;
    chunks.push(decoder.decode(bytes.subarray(offset, endOffset), { stream }));
    yield offset / bytes.length;
  }
  return chunks;
}

/** Omits a character that the end of `sample` truncates. */
export function decodeSample(sample: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(sample, { stream: true });
}
