import { toHex } from '@exodus/bytes/hex.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@reader/platform';
import {
  acceptSchema,
  confirmSchema,
  type ConnectRequest,
  LINK_VERSION,
  readHandshakeMessage,
} from './handshakeMessages';
import { deriveSessionKeys, KEY_BYTES } from './keyDerivation';
import type { FrameChannel } from './FrameChannel';
import { SessionCipher } from './SessionCipher';

export const HANDSHAKE_TIMEOUT_MS = 10_000;

export interface SessionCredentials {
  cryptoProvider: CryptoProvider;
  pairingKey: Uint8Array;
}

/** The phone's side. Resolves when `channel` is encrypted and the watch has proved the key. */
export async function authenticateWatch(
  channel: FrameChannel,
  { cryptoProvider, pairingKey }: SessionCredentials,
): Promise<void> {
  const phoneNonce = cryptoProvider.getRandomBytes(KEY_BYTES);
  await channel.sendMessage({ type: 'connect', version: LINK_VERSION, nonce: toHex(phoneNonce) });
  const { nonce: watchNonce } = await readHandshakeMessage(channel, acceptSchema);

  const keys = deriveSessionKeys('phone', pairingKey, concatBytes(phoneNonce, watchNonce));
  channel.startEncryption(new SessionCipher(cryptoProvider, keys));
  await channel.sendMessage({ type: 'confirm' });
  await readHandshakeMessage(channel, confirmSchema);
}

/** The watch's side. Resolves when `channel` is encrypted and the phone has proved the key. */
export async function authenticatePhone(
  channel: FrameChannel,
  { nonce: phoneNonce }: ConnectRequest,
  { cryptoProvider, pairingKey }: SessionCredentials,
): Promise<void> {
  const watchNonce = cryptoProvider.getRandomBytes(KEY_BYTES);
  await channel.sendMessage({ type: 'accept', nonce: toHex(watchNonce) });

  const keys = deriveSessionKeys('watch', pairingKey, concatBytes(phoneNonce, watchNonce));
  channel.startEncryption(new SessionCipher(cryptoProvider, keys));
  await readHandshakeMessage(channel, confirmSchema);
  await channel.sendMessage({ type: 'confirm' });
}
