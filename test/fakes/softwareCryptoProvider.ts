import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@reader/platform';

/** Real algorithms in JavaScript. They finish within a microtask, so fake timers work with them. */
export const softwareCryptoProvider: CryptoProvider = {
  getRandomBytes: randomBytes,
  hashSha256: async (bytes) => bytesToHex(sha256(bytes)),
  encryptAesGcm: async (key, nonce, plaintext) => gcm(key, nonce).encrypt(plaintext),
  decryptAesGcm: async (key, nonce, ciphertext) => gcm(key, nonce).decrypt(ciphertext),
};
