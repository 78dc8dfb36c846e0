import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { createView } from '@noble/hashes/utils.js';
import type { SessionKeys } from './SessionCipher';

/** The length of every key and of every handshake nonce. */
export const KEY_BYTES = 32;
const UUID_BYTES = 16;
const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;
const CODE_DIGIT_COUNT = 6;

export type LinkRole = 'phone' | 'watch';

interface Derivation {
  label: string;
  byteCount: number;
  salt?: Uint8Array;
}

function deriveBytes(secret: Uint8Array, { label, byteCount, salt }: Derivation): Uint8Array {
  return hkdf(sha256, secret, salt, utf8fromString(`ebookreader v1 ${label}`), byteCount);
}

/** `transcript` holds both public keys and both nonces of the key exchange. */
export function derivePairingKey(sharedSecret: Uint8Array, transcript: Uint8Array): Uint8Array {
  return deriveBytes(sharedSecret, { label: 'pairing', byteCount: KEY_BYTES, salt: transcript });
}

export function derivePairingCode(transcript: Uint8Array): string {
  const bytes = deriveBytes(transcript, { label: 'code', byteCount: 4 });
  const code = createView(bytes).getUint32(0) % 10 ** CODE_DIGIT_COUNT;
  return String(code).padStart(CODE_DIGIT_COUNT, '0');
}

/** `salt` must contain a fresh nonce from each side. */
export function deriveSessionKeys(
  role: LinkRole,
  pairingKey: Uint8Array,
  salt: Uint8Array,
): SessionKeys {
  const peerRole = role === 'phone' ? 'watch' : 'phone';
  return {
    sendKey: deriveBytes(pairingKey, { label: `from ${role}`, byteCount: KEY_BYTES, salt }),
    receiveKey: deriveBytes(pairingKey, { label: `from ${peerRole}`, byteCount: KEY_BYTES, salt }),
  };
}

/** Returns the UUID that a paired watch advertises, so that its phone finds no other watch. */
export function deriveDiscoveryId(pairingKey: Uint8Array): string {
  const bytes = deriveBytes(pairingKey, { label: 'discovery', byteCount: UUID_BYTES });
  return toHex(bytes).replace(UUID_GROUPS, '$1-$2-$3-$4-$5');
}
