import type { WatchTransport } from '../WatchTransport';

export interface GarminTransport extends WatchTransport {
  /** On iOS, lets the user choose watches in Garmin Connect. On Android, reads its list again. */
  selectWatches(): Promise<void>;
  openReaderStorePage(deviceId: string): Promise<void>;
  openGarminConnectStorePage(): Promise<void>;
}
