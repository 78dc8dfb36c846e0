import type { DiscoveredWatch, WatchScanner } from '@reader/phone/src/services/WatchScanner';
import {
  acceptGattStream,
  type ByteStream,
  getMaxGattWriteBytes,
  openGattStream,
} from '@reader/protocol';
import type { LinkServer } from '@reader/wear-os/src/services/ConnectionServices';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchConditions } from '../conditions';
import { FakeConnection } from './FakeConnection';

export const FAKE_WEAR_WATCH_NAME = 'Pixel Watch 3';

interface Advertisement {
  discoveryId: string;
  address: string;
  onConnection(stream: ByteStream): void;
}

interface Scan {
  discoveryId: string;
  listener(watch: DiscoveredWatch): void;
}

/** How a kind of link turns each end of a connection into a stream. */
interface LinkLayer {
  maxWriteBytes: number;
  acceptStream(packets: ByteStream): ByteStream;
  openStream(packets: ByteStream): Promise<ByteStream>;
}

export const TCP_LAYER: LinkLayer = {
  maxWriteBytes: Infinity,
  acceptStream: (packets) => packets,
  openStream: async (packets) => packets,
};

export function createGattLayer(mtu: number): LinkLayer {
  return {
    maxWriteBytes: getMaxGattWriteBytes(mtu),
    acceptStream: acceptGattStream,
    openStream: openGattStream,
  };
}

/** A LAN or a Bluetooth LE link between one phone and one watch. */
export class FakeNetwork implements WatchScanner, LinkServer {
  private readonly scans = new Set<Scan>();
  private readonly connections = new Set<FakeConnection>();
  private advertisement: Advertisement | null = null;
  private advertisementCount = 0;
  private isAvailable = false;

  constructor(
    private readonly conditions: StoreApi<WatchConditions>,
    private readonly layer: LinkLayer,
  ) {}

  readonly startScan: WatchScanner['startScan'] = (discoveryId, listener) => {
    const scan = { discoveryId, listener };
    this.scans.add(scan);
    void this.reportAdvertisement([scan]);
    return () => this.scans.delete(scan);
  };

  readonly startAdvertising: LinkServer['startAdvertising'] = (discoveryId, onConnection) => {
    const address = `address-${this.advertisementCount++}`;
    const advertisement = { discoveryId, address, onConnection };
    this.advertisement = advertisement;
    void this.reportAdvertisement([...this.scans]);
    return () => {
      if (this.advertisement === advertisement) this.advertisement = null;
    };
  };

  setAvailable(isAvailable: boolean) {
    if (isAvailable === this.isAvailable) return;
    this.isAvailable = isAvailable;
    if (isAvailable) void this.reportAdvertisement([...this.scans]);
    else for (const connection of this.connections) connection.breakConnection();
  }

  private async reportAdvertisement(scans: Scan[]) {
    // A scanner reports its results after `startScan` has returned.
    await Promise.resolve();
    const { advertisement } = this;
    if (!this.isAvailable || !advertisement) return;
    for (const scan of scans) {
      if (!this.scans.has(scan) || scan.discoveryId !== advertisement.discoveryId) continue;
      scan.listener({
        name: FAKE_WEAR_WATCH_NAME,
        address: advertisement.address,
        openStream: async () => this.openConnection(advertisement),
      });
    }
  }

  private openConnection(advertisement: Advertisement) {
    if (!this.isAvailable || this.advertisement !== advertisement) {
      throw new Error(`Nothing accepts connections at "${advertisement.address}"`);
    }
    const connection = new FakeConnection(this.conditions, this.layer.maxWriteBytes);
    this.connections.add(connection);
    connection.watchStream.addCloseListener(() => this.connections.delete(connection));
    advertisement.onConnection(this.layer.acceptStream(connection.watchStream));
    return this.layer.openStream(connection.phoneStream);
  }
}
