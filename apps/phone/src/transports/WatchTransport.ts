import type { ReadableStore, Unsubscribe } from '@reader/platform';
import type {
  BookStateMessage,
  Delivery,
  LinkKind,
  PayloadEncoder,
  ReadingPrefs,
  SavedMessage,
  TransferError,
  WatchFamily,
  WatchInfoMessage,
} from '@reader/protocol';

export type WatchStatus = 'connected' | 'unreachable' | 'readerMissing';

/** A watch that is paired with this phone. */
export interface DetectedWatch {
  /** Stable across launches and valid under `idSchema`. */
  deviceId: string;
  name: string;
  status: WatchStatus;
  link: LinkKind;
}

/** A condition on the phone that blocks or limits every watch of a family. */
export type TransportIssue =
  'bluetoothOff' | 'locationOff' | 'permissionDenied' | 'garminConnectMissing';

export interface TransportState {
  watches: readonly DetectedWatch[];
  issue: TransportIssue | null;
  isSearching: boolean;
}

/** Events that can occur with or without a delivery in progress. */
export interface TransportListener {
  onWatchInfo(deviceId: string, message: WatchInfoMessage): void;
  onBookState(deviceId: string, message: BookStateMessage): void;
  /**
   * Resolves when the confirmation is durable, so that the transport can discard its copy.
   * Rejects when the phone cannot store it.
   */
  onSaved(deviceId: string, message: SavedMessage): Promise<void>;
  /** The watch rejected data after `deliverGroups` had resolved. */
  onTransferError(transferId: string, error: TransferError): void;
}

/** How the phone reaches the watches of one family. */
export interface WatchTransport {
  readonly family: WatchFamily;
  readonly state: ReadableStore<TransportState>;
  /** Starts to observe paired watches. It shows no permission prompt. */
  startTransport(listener: TransportListener): Unsubscribe;
  /** Updates `state` without a permission prompt. It never rejects. */
  refreshWatches(): Promise<void>;
  /** Shows the permission prompts that the family needs, then updates `state`. */
  requestPermissions(): Promise<void>;
  createPayloadEncoder(watchInfo: WatchInfoMessage, prefs: ReadingPrefs): PayloadEncoder;
  estimateSeconds(deviceId: string, payloadBytes: number, chunkSizeBytes: number): number;
  /**
   * Resolves after the last acknowledgement, or as soon as `delivery.signal` aborts. Rejects with
   * a `TransferError`. Confirmations arrive through `TransportListener.onSaved`.
   */
  deliverGroups(deviceId: string, delivery: Delivery): Promise<void>;
  /** Withdraws queued data and tells the watch, as far as possible. It never rejects. */
  cancelDelivery(deviceId: string, transferId: string): Promise<void>;
  /** Closes the connection and deletes any pairing key. */
  forgetWatch(deviceId: string): Promise<void>;
}

export function getTransport(
  transports: readonly WatchTransport[],
  family: WatchFamily,
): WatchTransport {
  const transport = transports.find((candidate) => candidate.family === family);
  if (!transport) throw new Error(`No transport exists for family "${family}"`);
  return transport;
}
