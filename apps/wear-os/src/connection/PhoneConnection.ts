import type { ReadableStore } from '@reader/platform';
import type { BluetoothStatus, PairingFailureReason, WearLinkKind } from '@reader/protocol';
import type { BlePeripheral } from '../services/ConnectionServices';

export type WatchPairingState =
  | { step: 'closed' | 'waiting' | 'paired' }
  /** `code` has six digits. */
  | { step: 'comparing' | 'awaitingPhone'; code: string }
  | { step: 'failed'; reason: PairingFailureReason | 'tooManyAttempts' };

export interface PhoneConnectionState {
  isPaired: boolean;
  /** The link of the paired phone's open connection. */
  link: WearLinkKind | null;
  /** `unsupported` means that this watch cannot advertise. */
  bluetooth: BluetoothStatus;
  isWifiConnected: boolean;
  pairing: WatchPairingState;
}

/** The watch's link to the phone, as its screens see it. */
export interface PhoneConnection {
  readonly state: ReadableStore<PhoneConnectionState>;
  requestPermissions: BlePeripheral['requestPermissions'];
  /** Accepts pairing attempts until `closePairing`. */
  openPairing(): void;
  closePairing(): void;
  confirmCode(): void;
  rejectCode(): void;
  /** Deletes the pairing key. Stored books stay. */
  forgetPhone(): Promise<void>;
  openWifiSettings(): void;
  /** Stops advertising and listening, and closes open connections. */
  stopConnection(): void;
}
