import type { Unsubscribe } from '@reader/platform';
import { type ByteStream, PAIRING_DISCOVERY_ID, type WearLinkKind } from '@reader/protocol';
import { partition, uniq } from 'es-toolkit';
import type { DiscoveredWatch } from '../../services/WatchScanner';
import type { WearOsServices } from './WearOsServices';
import type { PairingCandidate } from './WearOsTransport';

const DEFAULT_WATCH_NAME = 'Wear OS';

interface Route extends DiscoveredWatch {
  name: string;
  kind: WearLinkKind;
}

/** One scan for watches that accept pairing. A name identifies a watch across both links. */
export class CandidateScan {
  private readonly routesByAddress = new Map<string, Route>();
  private readonly runningScans = new Map<WearLinkKind, Unsubscribe>();

  constructor(
    private readonly services: WearOsServices,
    private readonly onChange: (candidates: PairingCandidate[]) => void,
  ) {}

  setLinkEnabled(kind: WearLinkKind, isEnabled: boolean): void {
    if (!isEnabled) {
      this.runningScans.get(kind)?.();
      this.runningScans.delete(kind);
    } else if (!this.runningScans.has(kind)) {
      const scanner = kind === 'wifi' ? this.services.lanClient : this.services.bleCentral;
      const stopScan = scanner.startScan(PAIRING_DISCOVERY_ID, (watch) =>
        this.addRoute({ ...watch, name: watch.name ?? DEFAULT_WATCH_NAME, kind }),
      );
      this.runningScans.set(kind, stopScan);
    }
  }

  /** Tries Wi-Fi before Bluetooth, and on each link the latest address first. */
  async openStream(candidateId: string): Promise<ByteStream> {
    const routes = [...this.routesByAddress.values()].filter(({ name }) => name === candidateId);
    const [wifiRoutes, bleRoutes] = partition(routes.reverse(), ({ kind }) => kind === 'wifi');
    let cause: unknown;
    for (const route of [...wifiRoutes, ...bleRoutes]) {
      try {
        return await route.openStream();
      } catch (error) {
        cause = error;
      }
    }
    throw new Error(`No link reaches candidateId "${candidateId}"`, { cause });
  }

  private addRoute(route: Route): void {
    const key = `${route.kind} ${route.address}`;
    if (this.routesByAddress.get(key)?.name === route.name) return;
    this.routesByAddress.set(key, route);
    const names = uniq([...this.routesByAddress.values()].map(({ name }) => name));
    this.onChange(names.map((name) => ({ id: name, name })));
  }
}
