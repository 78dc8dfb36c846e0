import { fromBase64 } from '@exodus/bytes/base64.js';
import { phoneMessageSchema } from '@reader/protocol';

function decodeField(key: string, value: unknown) {
  return key === 'data' && typeof value === 'string' ? fromBase64(value) : value;
}

export function decodeTransferFile(content: string) {
  return content.split('\n').map((line) => phoneMessageSchema.parse(JSON.parse(line, decodeField)));
}
