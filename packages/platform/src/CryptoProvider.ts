/** The primitives that are missing or too slow in JavaScript on Hermes. */
export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the digest as 64 lower-case hexadecimal digits. */
  hashSha256(bytes: Uint8Array): Promise<string>;
  /** AES-256-GCM with a 12-byte `nonce`. Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** The inverse of `encryptAesGcm`. Rejects when the tag does not match. */
  decryptAesGcm(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array>;
}
