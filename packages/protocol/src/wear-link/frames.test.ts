import { concatBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import { encodeFrame, FrameDecoder } from './frames';

it('prefixes a body with its big-endian length', () => {
  expect(encodeFrame(Uint8Array.of(7, 8))).toEqual(Uint8Array.of(0, 0, 0, 2, 7, 8));
});

it('reassembles frames from packets of any size', () => {
  const bodiesArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }));
  fc.assert(
    fc.property(bodiesArbitrary, fc.integer({ min: 1, max: 600 }), (bodies, packetSize) => {
      const bytes = concatBytes(...bodies.map(encodeFrame));
      const decoder = new FrameDecoder();
      const decodedBodies = [];
      for (let offset = 0; offset < bytes.length; offset += packetSize) {
        decodedBodies.push(...decoder.decodeBytes(bytes.subarray(offset, offset + packetSize)));
      }
      expect(decodedBodies).toEqual(bodies);
    }),
  );
});

it.each([
  { prefix: [0, 0, 0, 0], length: 0 },
  { prefix: [0, 2, 0, 1], length: 131_073 },
  { prefix: [255, 255, 255, 255], length: 4_294_967_295 },
])('refuses the length $length before its body arrives', ({ prefix, length }) => {
  expect(() => new FrameDecoder().decodeBytes(Uint8Array.from(prefix))).toThrow(
    `Frame length must be in [1, 131072], got ${length}`,
  );
});
