import type { Unsubscribe } from '@reader/platform';
import type { ByteStream } from '@reader/protocol';

/** A Wear OS watch according to its advertisement, which anyone can forge. */
export interface DiscoveredWatch {
  /** A watch advertises its name only for pairing, and only when the name fits. */
  name: string | null;
  /** Distinguishes the results of one scan. It changes over time, so it identifies no watch. */
  address: string;
  /** Rejects when the watch does not accept the connection within the link's timeout. */
  openStream(): Promise<ByteStream>;
}

export interface WatchScanner {
  /**
   * Reports each watch that advertises `discoveryId`, asynchronously and possibly more than once.
   * Scans can overlap. The first one can show a permission prompt on iOS.
   */
  startScan(discoveryId: string, listener: (watch: DiscoveredWatch) => void): Unsubscribe;
}
