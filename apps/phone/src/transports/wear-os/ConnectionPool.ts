import type { PairedWatch, WatchMessage } from '@reader/protocol';
import { isEqual } from 'es-toolkit';
import type { DetectedWatch } from '../WatchTransport';
import { WatchConnection } from './WatchConnection';
import type { WearOsServices } from './WearOsServices';

interface PoolListener {
  onMessage(deviceId: string, message: WatchMessage): void;
  onLinkChange(): void;
}

/** Holds one `WatchConnection` for each paired watch. */
export class ConnectionPool {
  private readonly connections = new Map<string, WatchConnection>();

  constructor(
    private readonly services: WearOsServices,
    private readonly listener: PoolListener,
  ) {}

  getConnection(deviceId: string): WatchConnection | undefined {
    return this.connections.get(deviceId);
  }

  /** Keeps the connection of each watch whose pairing is unchanged. */
  setWatches(watches: readonly PairedWatch[]): void {
    for (const [deviceId, connection] of this.connections) {
      if (watches.some((watch) => isEqual(watch, connection.watch))) continue;
      this.connections.delete(deviceId);
      connection.closeConnection();
    }
    for (const watch of watches) {
      if (!this.connections.has(watch.deviceId)) this.addConnection(watch);
    }
  }

  /** In the background, the phone looks only for a watch that a transfer is waiting for. */
  updatePolicies(isBluetoothReady: boolean): void {
    const { isForeground } = this.services.lifecycle.getState();
    for (const connection of this.connections.values()) {
      const isActive = isForeground || connection.pendingTransferIds.size > 0;
      connection.setPolicy({ isActive, isBluetoothReady });
    }
  }

  describeWatches(): DetectedWatch[] {
    return [...this.connections.values()].map(({ watch, link }) => ({
      deviceId: watch.deviceId,
      name: watch.name,
      status: link ? 'connected' : 'unreachable',
      link: link?.kind ?? 'wifi',
    }));
  }

  private addConnection(watch: PairedWatch): void {
    const connection = new WatchConnection(this.services, watch, (message) =>
      this.listener.onMessage(watch.deviceId, message),
    );
    connection.state.subscribe(() => this.listener.onLinkChange());
    this.connections.set(watch.deviceId, connection);
  }
}
