import { toHex } from '@exodus/bytes/hex.js';
import {
  deriveDiscoveryId,
  derivePairingCode,
  derivePairingKey,
  deriveSessionKeys,
} from './keyDerivation';

// The expected values come from OpenSSL's HKDF. A change to them breaks every existing pairing.
const secret = new Uint8Array(32).fill(1);
const salt = new Uint8Array(64).fill(2);

it('derives the pairing key', () => {
  expect(toHex(derivePairingKey(secret, salt))).toBe(
    '26ad53f7a8493f6084d3f88a0034ea01d9d53e50519a9d5e7df076f7452d2a1d',
  );
});

it('pads the pairing code to six digits', () => {
  expect(derivePairingCode(new Uint8Array(128).fill(1))).toBe('092422');
});

it('derives one session key for each direction', () => {
  const { sendKey, receiveKey } = deriveSessionKeys('phone', secret, salt);

  expect(toHex(sendKey)).toBe('93adec51c9176129f4a60579b19becfd4ac6ee341042769139d7de193217b19c');
  expect(toHex(receiveKey)).toBe(
    'da466a9036024f3638fc2ecad7965bb2abe389728c64ce8fff4e65ee43e44db3',
  );
});

it('formats the discovery id as a UUID', () => {
  expect(deriveDiscoveryId(secret)).toBe('708be41e-cef9-0ae4-b9e2-49dc2555906a');
});
