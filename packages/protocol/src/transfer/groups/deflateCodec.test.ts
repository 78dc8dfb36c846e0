import { deflateSync } from 'fflate';
import { deflateEncoder, inflatePayload } from './deflateCodec';

it.each([
  ['a leading U+FEFF', '\ufeffCafé'],
  ['the largest part', '雨'.repeat(16_000)],
])('restores %s', (_description, text) => {
  expect(inflatePayload(deflateEncoder.encodePart(text))).toBe(text);
});

it('rejects a payload that inflates beyond the largest part', () => {
  const payload = deflateSync(new Uint8Array(1_000_000));

  expect(() => inflatePayload(payload)).toThrow('payload must inflate to at most 48000 bytes');
});
