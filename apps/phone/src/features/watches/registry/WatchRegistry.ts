import type { ReadableStore } from '@reader/platform';
import type { WatchFamily } from '@reader/protocol';
import type { Watch } from '../../../storage/rows/watch';
import type { TransportIssue, WatchStatus } from '../../../transports/WatchTransport';

export interface WatchRegistryState {
  /** Keyed by watch id. A saved watch that is no longer paired has no entry. */
  statuses: Partial<Record<string, WatchStatus>>;
  issues: Partial<Record<WatchFamily, TransportIssue>>;
  isSearching: boolean;
}

export type TransferSettings = Pick<Watch, 'chunkSizeBytes' | 'chaptersPerSend'>;

/** Saves each watch that a transport detects in the `watches` table and tracks its status. */
export interface WatchRegistry {
  readonly state: ReadableStore<WatchRegistryState>;
  refreshWatches(): Promise<void>;
  renameWatch(watchId: string, name: string): void;
  /** Throws when a value is outside the range of the watch's family. */
  updateTransferSettings(watchId: string, settings: Partial<TransferSettings>): void;
  /** Cancels the watch's transfers and deletes its row, its copies and its pairing key. */
  forgetWatch(watchId: string): Promise<void>;
  /** Lets the forgotten watches of `family` appear again. "Add watch" calls it. */
  restoreForgottenWatches(family: WatchFamily): void;
}
