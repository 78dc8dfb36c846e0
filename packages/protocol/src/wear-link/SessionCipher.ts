import { numberToBytesBE } from '@noble/curves/utils.js';
import type { CryptoProvider } from '@reader/platform';

const NONCE_BYTES = 12;

export interface SessionKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

/**
 * AES-GCM whose nonce is the index of the frame in its direction. The index is never transmitted,
 * so a replayed, reordered or dropped frame fails authentication like an altered one.
 */
export class SessionCipher {
  private sentFrameCount = 0;
  private receivedFrameCount = 0;

  constructor(
    private readonly cryptoProvider: CryptoProvider,
    private readonly keys: SessionKeys,
  ) {}

  encryptFrame(plaintext: Uint8Array): Promise<Uint8Array> {
    const nonce = numberToBytesBE(this.sentFrameCount++, NONCE_BYTES);
    return this.cryptoProvider.encryptAesGcm(this.keys.sendKey, nonce, plaintext);
  }

  decryptFrame(ciphertext: Uint8Array): Promise<Uint8Array> {
    const nonce = numberToBytesBE(this.receivedFrameCount++, NONCE_BYTES);
    return this.cryptoProvider.decryptAesGcm(this.keys.receiveKey, nonce, ciphertext);
  }
}
