import type { WatchTransport } from '../WatchTransport';

export interface GarminTransport extends WatchTransport {
  /** On iOS, lets the user choose watches in Garmin Connect. On Android, reads its list again. */
  selectWatches(): Promise<void>;
  /**
   * Asks the wearer to open the reader, and resolves after `TransportListener.onWatchInfo` or when
   * `signal` aborts. Rejects with a `TransferError`.
   */
  requestWatchInfo(deviceId: string, signal?: AbortSignal): Promise<void>;
  openReaderStorePage(deviceId: string): Promise<void>;
  openGarminConnectStorePage(): Promise<void>;
}
