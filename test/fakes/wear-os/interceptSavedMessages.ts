import type { CryptoProvider } from '@reader/platform';
import { decodeLinkMessage, encodeLinkMessage, type LinkMessage } from '@reader/protocol';
import { delay } from 'es-toolkit';
import type { FakeWatchOptions } from '../conditions';

/**
 * Applies `sendsSaved` and `confirmDelayMs` in the watch's cipher, because the fake networks see
 * only ciphertext. Frames stay in order, so a delayed `saved` also delays the messages behind it.
 */
export function interceptSavedMessages({
  cryptoProvider,
  watchConditions,
}: FakeWatchOptions): CryptoProvider {
  async function applyConditions(plaintext: Uint8Array) {
    if ((decodeLinkMessage(plaintext) as LinkMessage).type !== 'saved') return plaintext;
    const { sendsSaved, confirmDelayMs } = watchConditions.getState();
    if (!sendsSaved) return encodeLinkMessage({ type: 'heartbeat' });
    await delay(confirmDelayMs);
    return plaintext;
  }

  return {
    ...cryptoProvider,
    encryptAesGcm: async (key, nonce, plaintext) =>
      cryptoProvider.encryptAesGcm(key, nonce, await applyConditions(plaintext)),
  };
}
