import { toHex } from '@exodus/bytes/hex.js';
import type { CryptoProvider } from '@reader/platform';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

const TAG_BYTES = 16;

function importKey(key: Uint8Array): Promise<AESEncryptionKey> {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The documented factory is declared on the base class.
  return AESEncryptionKey.import(key);
}

export const nativeCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async hashSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return toHex(new Uint8Array(hash));
  },

  async encryptAesGcm(key, nonce, plaintext) {
    const sealedData = await aesEncryptAsync(plaintext, await importKey(key), {
      nonce: { bytes: nonce },
    });
    return sealedData.ciphertext({ includeTag: true, encoding: 'bytes' });
  },

  async decryptAesGcm(key, nonce, ciphertext) {
    const sealedData = AESSealedData.fromParts(nonce, ciphertext);
    const plaintext = await aesDecryptAsync(sealedData, await importKey(key));
    // On Android, the result is the cipher's whole output buffer, which can be longer.
    return plaintext.subarray(0, ciphertext.length - TAG_BYTES);
  },
};
