import type { CryptoProvider } from '@reader/platform';
import {
  decodeLinkMessage,
  encodeLinkMessage,
  type PhoneMessage,
  type WatchMessage,
} from '@reader/protocol';
import { delay } from 'es-toolkit';
import type { FakeWatchOptions } from '../conditions';

/**
 * Applies `sendsSaved` and `confirmDelayMs` in the watch's cipher, because the fake networks see
 * only ciphertext. Frames stay in order, and a delayed `saved` would stall the groups behind it,
 * so only that of a delivery's last group is delayed.
 */
export function interceptSavedMessages({
  cryptoProvider,
  watchConditions,
}: FakeWatchOptions): CryptoProvider {
  const intermediateGroupHashes = new Set<string>();

  function recordHeader(plaintext: Uint8Array) {
    const message = decodeLinkMessage(plaintext) as PhoneMessage;
    if (message.type === 'book' && (message.percentRange?.[1] ?? 100) < 100) {
      intermediateGroupHashes.add(message.hash);
    }
    return plaintext;
  }

  async function applyConditions(plaintext: Uint8Array) {
    const message = decodeLinkMessage(plaintext) as WatchMessage;
    if (message.type !== 'saved') return plaintext;
    const { sendsSaved, confirmDelayMs } = watchConditions.getState();
    if (!sendsSaved) return encodeLinkMessage({ type: 'heartbeat' });
    if (!intermediateGroupHashes.has(message.hash)) await delay(confirmDelayMs);
    return plaintext;
  }

  return {
    ...cryptoProvider,
    decryptAesGcm: async (key, nonce, ciphertext) =>
      recordHeader(await cryptoProvider.decryptAesGcm(key, nonce, ciphertext)),
    encryptAesGcm: async (key, nonce, plaintext) =>
      cryptoProvider.encryptAesGcm(key, nonce, await applyConditions(plaintext)),
  };
}
