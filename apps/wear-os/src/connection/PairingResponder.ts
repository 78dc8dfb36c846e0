import type { CryptoProvider } from '@reader/platform';
import {
  type FrameChannel,
  getPairingFailureReason,
  PAIRING_TIMEOUT_MS,
  type PairingFailureReason,
  type PairRequest,
  pairWithPhone,
  rejectHandshake,
  type WatchIdentity,
} from '@reader/protocol';
import { noop, withTimeout } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { PhoneConnectionState, WatchPairingState } from './PhoneConnection';

/** Each attempt gives an attacker between the devices one chance in a million of equal codes. */
export const MAX_PAIRING_ATTEMPTS = 5;

interface PairingResponderOptions {
  state: StoreApi<PhoneConnectionState>;
  cryptoProvider: CryptoProvider;
  getIdentity(): WatchIdentity;
  savePairingKey(pairingKey: Uint8Array): Promise<void>;
}

/** After a failure pairing stays open, so that the user can try again from the phone. */
export function isPairingOpen(pairing: WatchPairingState): boolean {
  if (pairing.step === 'failed') return pairing.reason !== 'tooManyAttempts';
  return pairing.step !== 'closed' && pairing.step !== 'paired';
}

/** Answers one pairing attempt at a time, and owns the `pairing` field of the state. */
export class PairingResponder {
  private attemptCount = 0;
  private activeChannel: FrameChannel | null = null;
  private resolveConfirmation = noop;

  constructor(private readonly options: PairingResponderOptions) {}

  openPairing(): void {
    this.attemptCount = 0;
    this.abortAttempt({ step: 'waiting' });
  }

  closePairing(): void {
    this.abortAttempt({ step: 'closed' });
  }

  confirmCode(): void {
    const { pairing } = this.options.state.getState();
    if (pairing.step !== 'comparing') return;
    this.setPairing({ step: 'awaitingPhone', code: pairing.code });
    this.resolveConfirmation();
  }

  rejectCode(): void {
    if (this.activeChannel) this.abortAttempt(this.describeFailure('rejected'));
  }

  /** Runs the attempt and closes `channel`. It never rejects. */
  async answerRequest(channel: FrameChannel, request: PairRequest): Promise<void> {
    if (this.activeChannel || !isPairingOpen(this.options.state.getState().pairing)) {
      return rejectHandshake(channel);
    }
    this.attemptCount++;
    this.activeChannel = channel;
    const outcome = await this.runAttempt(channel, request);
    channel.closeChannel();
    if (this.activeChannel !== channel) return;
    this.activeChannel = null;
    this.setPairing(outcome);
  }

  private async runAttempt(
    channel: FrameChannel,
    request: PairRequest,
  ): Promise<WatchPairingState> {
    const runHandshake = (): Promise<void> =>
      pairWithPhone(channel, request, {
        cryptoProvider: this.options.cryptoProvider,
        identity: this.options.getIdentity(),
        requestConfirmation: (code) => {
          this.assertActive(channel);
          return new Promise((resolve) => {
            this.resolveConfirmation = resolve;
            this.setPairing({ step: 'comparing', code });
          });
        },
        savePairingKey: (pairingKey) => {
          this.assertActive(channel);
          return this.options.savePairingKey(pairingKey);
        },
      });
    try {
      await withTimeout(runHandshake, PAIRING_TIMEOUT_MS);
      return { step: 'paired' };
    } catch (error) {
      return this.describeFailure(getPairingFailureReason(error));
    }
  }

  private assertActive(channel: FrameChannel): void {
    if (this.activeChannel !== channel) throw new Error('The pairing attempt was aborted');
  }

  private describeFailure(reason: PairingFailureReason): WatchPairingState {
    const isExhausted = this.attemptCount >= MAX_PAIRING_ATTEMPTS;
    return { step: 'failed', reason: isExhausted ? 'tooManyAttempts' : reason };
  }

  private abortAttempt(nextPairing: WatchPairingState): void {
    if (this.activeChannel) void rejectHandshake(this.activeChannel);
    this.activeChannel = null;
    this.setPairing(nextPairing);
  }

  private setPairing(pairing: WatchPairingState): void {
    this.options.state.setState({ pairing });
  }
}
