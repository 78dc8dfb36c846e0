import { toHex } from '@exodus/bytes/hex.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@reader/platform';
import {
  keyShareSchema,
  LINK_VERSION,
  type PairRequest,
  readHandshakeMessage,
} from './handshakeMessages';
import { KEY_BYTES } from './keyDerivation';
import type { FrameChannel } from './FrameChannel';

interface KeyShare {
  publicKey: Uint8Array;
  nonce: Uint8Array;
}

/** Unauthenticated until the user has compared the codes that derive from `transcript`. */
export interface KeyExchange {
  sharedSecret: Uint8Array;
  transcript: Uint8Array;
}

function createKeyShare(cryptoProvider: CryptoProvider): KeyShare & { secretKey: Uint8Array } {
  const secretKey = cryptoProvider.getRandomBytes(KEY_BYTES);
  // `x25519.getPublicKey` first builds a table of 1,408 points, which one key does not repay.
  const publicKey = x25519.scalarMult(secretKey, x25519.GuBytes);
  return { secretKey, publicKey, nonce: cryptoProvider.getRandomBytes(KEY_BYTES) };
}

function encodeKeyShare({ publicKey, nonce }: KeyShare): Uint8Array {
  return concatBytes(publicKey, nonce);
}

function sendKeyShare(channel: FrameChannel, { publicKey, nonce }: KeyShare): Promise<void> {
  return channel.sendMessage({
    type: 'keyShare',
    publicKey: toHex(publicKey),
    nonce: toHex(nonce),
  });
}

/**
 * The phone commits to its share before it sees the watch's, so that neither side, nor anyone
 * between them, can choose a share that produces a given code.
 */
export async function exchangeKeysWithWatch(
  channel: FrameChannel,
  cryptoProvider: CryptoProvider,
): Promise<KeyExchange> {
  const phoneShare = createKeyShare(cryptoProvider);
  const commitment = toHex(sha256(encodeKeyShare(phoneShare)));
  await channel.sendMessage({ type: 'pair', version: LINK_VERSION, commitment });
  const watchShare = await readHandshakeMessage(channel, keyShareSchema);
  await sendKeyShare(channel, phoneShare);
  return {
    sharedSecret: x25519.getSharedSecret(phoneShare.secretKey, watchShare.publicKey),
    transcript: concatBytes(encodeKeyShare(phoneShare), encodeKeyShare(watchShare)),
  };
}

export async function exchangeKeysWithPhone(
  channel: FrameChannel,
  { commitment }: PairRequest,
  cryptoProvider: CryptoProvider,
): Promise<KeyExchange> {
  const watchShare = createKeyShare(cryptoProvider);
  await sendKeyShare(channel, watchShare);
  const phoneShare = await readHandshakeMessage(channel, keyShareSchema);
  if (!equalBytes(sha256(encodeKeyShare(phoneShare)), commitment)) {
    throw new Error("The phone's key share does not match its commitment");
  }
  return {
    sharedSecret: x25519.getSharedSecret(watchShare.secretKey, phoneShare.publicKey),
    transcript: concatBytes(encodeKeyShare(phoneShare), encodeKeyShare(watchShare)),
  };
}
