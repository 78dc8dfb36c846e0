import {
  getPairingFailureReason,
  FrameChannel,
  type PairedWatch,
  PAIRING_TIMEOUT_MS,
  pairWithWatch,
  rejectHandshake,
} from '@reader/protocol';
import { noop, withTimeout } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { CandidateScan } from './CandidateScan';
import type { WearOsServices } from './WearOsServices';
import type { PairingCandidate, PairingState, WatchPairing } from './WearOsTransport';

export class PairingInitiator implements WatchPairing {
  readonly state = createStore<PairingState>(() => ({ step: 'idle' }));
  private scan: CandidateScan | null = null;
  private attemptController: AbortController | null = null;
  private isBluetoothReady = false;
  private resolveConfirmation = noop;

  constructor(
    private readonly services: WearOsServices,
    private readonly saveWatch: (watch: PairedWatch) => Promise<void>,
  ) {}

  startScan(): void {
    this.attemptController?.abort();
    this.setScanEnabled(false);
    this.scan = new CandidateScan(this.services, (candidates) =>
      this.setPairingState({ step: 'scanning', candidates }),
    );
    this.setPairingState({ step: 'scanning', candidates: [] });
  }

  selectCandidate(candidateId: string): void {
    const state = this.state.getState();
    if (state.step !== 'scanning' || !this.scan) return;
    const candidate = state.candidates.find(({ id }) => id === candidateId);
    if (candidate) void this.runAttempt(this.scan, candidate);
  }

  confirmCode(): void {
    const state = this.state.getState();
    if (state.step !== 'comparing') return;
    this.setPairingState({ ...state, step: 'awaitingWatch' });
    this.resolveConfirmation();
  }

  cancelPairing(): void {
    this.attemptController?.abort();
    this.setPairingState({ step: 'idle' });
  }

  setBluetoothReady(isBluetoothReady: boolean): void {
    this.isBluetoothReady = isBluetoothReady;
    this.setScanEnabled(this.state.getState().step === 'scanning');
  }

  private async runAttempt(scan: CandidateScan, { id, name }: PairingCandidate): Promise<void> {
    this.attemptController = new AbortController();
    const { signal } = this.attemptController;
    const reportState = (state: PairingState): void => {
      if (!signal.aborted) this.setPairingState(state);
    };
    reportState({ step: 'connecting', watchName: name });
    try {
      const channel = new FrameChannel(await scan.openStream(id));
      const watch = await this.runHandshake(channel, name, signal);
      await this.saveWatch(watch);
      reportState({ step: 'paired', watchName: watch.name, deviceId: watch.deviceId });
    } catch (error) {
      reportState({ step: 'failed', reason: getPairingFailureReason(error) });
    }
  }

  private async runHandshake(
    channel: FrameChannel,
    watchName: string,
    signal: AbortSignal,
  ): Promise<PairedWatch> {
    if (signal.aborted) channel.closeChannel();
    else signal.addEventListener('abort', () => void rejectHandshake(channel));
    const requestConfirmation = (code: string): Promise<void> =>
      new Promise((resolve) => {
        if (signal.aborted) return;
        this.resolveConfirmation = resolve;
        this.setPairingState({ step: 'comparing', watchName, code });
      });
    const options = { cryptoProvider: this.services.cryptoProvider, requestConfirmation };
    try {
      return await withTimeout(() => pairWithWatch(channel, options), PAIRING_TIMEOUT_MS);
    } finally {
      channel.closeChannel();
    }
  }

  private setPairingState(state: PairingState): void {
    this.setScanEnabled(state.step === 'scanning');
    this.state.setState(state, true);
  }

  private setScanEnabled(isEnabled: boolean): void {
    this.scan?.setLinkEnabled('wifi', isEnabled);
    this.scan?.setLinkEnabled('ble', isEnabled && this.isBluetoothReady);
  }
}
