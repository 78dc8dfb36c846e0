import type { CryptoProvider } from '@reader/platform';
import { TimeoutError } from 'es-toolkit';
import { z } from 'zod';
import {
  confirmSchema,
  HandshakeRejectedError,
  pairedSchema,
  type PairRequest,
  readHandshakeMessage,
  type WatchIdentity,
} from './handshakeMessages';
import {
  derivePairingCode,
  derivePairingKey,
  deriveSessionKeys,
  type LinkRole,
} from './keyDerivation';
import { exchangeKeysWithPhone, exchangeKeysWithWatch, type KeyExchange } from './keyExchange';
import type { FrameChannel } from './FrameChannel';
import { SessionCipher } from './SessionCipher';

/** The time that the user has to compare and confirm the codes. */
export const PAIRING_TIMEOUT_MS = 60_000;

export interface PairedWatch extends WatchIdentity {
  pairingKey: Uint8Array;
}

export interface PairingOptions {
  cryptoProvider: CryptoProvider;
  /** Shows `code` and resolves when the user confirms it. To refuse it, call `rejectHandshake`. */
  requestConfirmation(code: string): Promise<void>;
}

export interface WatchPairingOptions extends PairingOptions {
  identity: WatchIdentity;
  /** Called after both confirmations, and before the phone learns of the success. */
  savePairingKey(pairingKey: Uint8Array): Promise<void>;
}

function deriveSecrets(
  role: LinkRole,
  { sharedSecret, transcript }: KeyExchange,
  cryptoProvider: CryptoProvider,
): { pairingKey: Uint8Array; code: string; cipher: SessionCipher } {
  const pairingKey = derivePairingKey(sharedSecret, transcript);
  const cipher = new SessionCipher(cryptoProvider, deriveSessionKeys(role, pairingKey, transcript));
  return { pairingKey, code: derivePairingCode(transcript), cipher };
}

export async function pairWithWatch(
  channel: FrameChannel,
  options: PairingOptions,
): Promise<PairedWatch> {
  const exchange = await exchangeKeysWithWatch(channel, options.cryptoProvider);
  const { pairingKey, code, cipher } = deriveSecrets('phone', exchange, options.cryptoProvider);
  channel.startEncryption(cipher);

  const [{ watch }] = await Promise.all([
    readHandshakeMessage(channel, pairedSchema),
    options.requestConfirmation(code).then(() => channel.sendMessage({ type: 'confirm' })),
  ]);
  return { ...watch, pairingKey };
}

export async function pairWithPhone(
  channel: FrameChannel,
  request: PairRequest,
  options: WatchPairingOptions,
): Promise<void> {
  const exchange = await exchangeKeysWithPhone(channel, request, options.cryptoProvider);
  const { pairingKey, code, cipher } = deriveSecrets('watch', exchange, options.cryptoProvider);
  channel.startEncryption(cipher);

  const watchConfirmation = options.requestConfirmation(code);
  await readHandshakeMessage(channel, confirmSchema);
  // Until the wearer confirms, the phone can still reject or disconnect, which fails this read.
  await Promise.race([watchConfirmation, readHandshakeMessage(channel, z.never())]);

  await options.savePairingKey(pairingKey);
  await channel.sendMessage({ type: 'paired', watch: options.identity });
}

export type PairingFailureReason = 'rejected' | 'timeout' | 'connectionLost';

export function getPairingFailureReason(error: unknown): PairingFailureReason {
  if (error instanceof HandshakeRejectedError) return 'rejected';
  return error instanceof TimeoutError ? 'timeout' : 'connectionLost';
}
