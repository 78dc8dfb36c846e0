import { TextDecoder } from '@exodus/bytes/encoding.js';
import type { Task } from '../Task';
import type { Encoding } from './encodings';

export const DECODE_STEP_BYTES = 64 * 1024;

/** Invalid bytes become U+FFFD. */
export function* decodeText(bytes: Uint8Array, encoding: Encoding): Task<string> {
  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
    parts.push(
      decoder.decode(bytes.subarray(offset, offset + DECODE_STEP_BYTES), { stream: true }),
    );
    yield offset / bytes.length;
  }
  parts.push(decoder.decode());
  return parts.join('');
}

/** Omits a character that the end of `sample` truncates. */
export function decodeSample(sample: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(sample, { stream: true });
}
