import type { ReadableStore } from '@reader/platform';
import type { PairingFailureReason } from '@reader/protocol';
import type { WatchTransport } from '../WatchTransport';

/** A nearby watch that shows its pairing screen. */
export interface PairingCandidate {
  id: string;
  name: string;
}

export type PairingState =
  | { step: 'idle' }
  | { step: 'scanning'; candidates: readonly PairingCandidate[] }
  | { step: 'connecting'; watchName: string }
  /** `code` has six digits. */
  | { step: 'comparing' | 'awaitingWatch'; watchName: string; code: string }
  | { step: 'paired'; watchName: string; deviceId: string }
  | { step: 'failed'; reason: PairingFailureReason };

export interface WatchPairing {
  readonly state: ReadableStore<PairingState>;
  /** Scans Wi-Fi, and Bluetooth as soon as `requestPermissions` has made it usable. */
  startScan(): void;
  selectCandidate(candidateId: string): void;
  confirmCode(): void;
  /** Stops the scan or rejects the code, and returns to `idle`. */
  cancelPairing(): void;
}

export interface WearOsTransport extends WatchTransport {
  readonly pairing: WatchPairing;
}
