import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';

/** `JSON.stringify` escapes line feeds, so the first one in a body ends the JSON. */
const LINE_FEED = 0x0a;

export interface LinkMessage {
  type: string;
  data?: Uint8Array;
  [field: string]: unknown;
}

/** Returns the message as JSON. A `data` field follows as raw bytes after a line feed. */
export function encodeLinkMessage({ data, ...fields }: LinkMessage): Uint8Array {
  const json = utf8fromString(JSON.stringify(fields));
  return data ? concatBytes(json, Uint8Array.of(LINE_FEED), data) : json;
}

/** The inverse of `encodeLinkMessage`, without validation. Throws on malformed JSON. */
export function decodeLinkMessage(body: Uint8Array): unknown {
  const separatorIndex = body.indexOf(LINE_FEED);
  if (separatorIndex === -1) return JSON.parse(utf8toString(body));
  const fields = JSON.parse(utf8toString(body.subarray(0, separatorIndex))) as object;
  return { ...fields, data: body.subarray(separatorIndex + 1) };
}
