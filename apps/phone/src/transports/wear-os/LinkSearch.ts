import {
  authenticateWatch,
  deriveDiscoveryId,
  HANDSHAKE_TIMEOUT_MS,
  FrameChannel,
  type SessionCredentials,
} from '@reader/protocol';
import { delay, noop, withTimeout } from 'es-toolkit';
import type { DiscoveredWatch, WatchScanner } from '../../services/WatchScanner';

/** The delay after each failed attempt. The sum respects Android's limit of 5 scans in 30 s. */
const RETRY_DELAYS_MS = [500, 1_500, 5_000];

interface LinkSearchOptions {
  scanner: WatchScanner;
  credentials: SessionCredentials;
  startDelayMs: number;
  onAuthenticated(channel: FrameChannel): void;
}

/** While enabled, looks for one paired watch on one link and connects to it. */
export class LinkSearch {
  private controller: AbortController | null = null;

  constructor(private readonly options: LinkSearchOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) this.stopScan();
    else if (!this.controller) this.scheduleScan(this.options.startDelayMs);
  }

  private stopScan(): void {
    this.controller?.abort();
    this.controller = null;
  }

  private scheduleScan(delayMs: number): void {
    this.controller = new AbortController();
    const { signal } = this.controller;
    const timer = setTimeout(() => this.startScan(signal), delayMs);
    signal.addEventListener('abort', () => clearTimeout(timer));
  }

  /** Tries addresses concurrently, so that a stale or forged one cannot delay the real one. */
  private startScan(signal: AbortSignal): void {
    const { scanner, credentials } = this.options;
    const addresses = new Set<string>();
    const stopScanner = scanner.startScan(deriveDiscoveryId(credentials.pairingKey), (watch) => {
      if (addresses.has(watch.address)) return;
      addresses.add(watch.address);
      this.connectWithRetries(watch, signal).catch(noop);
    });
    signal.addEventListener('abort', stopScanner);
  }

  /** Rejects only when `signal` aborts. */
  private async connectWithRetries(watch: DiscoveredWatch, signal: AbortSignal): Promise<void> {
    for (const retryDelayMs of RETRY_DELAYS_MS) {
      try {
        await this.connectWatch(watch, signal);
        return;
      } catch {
        await delay(retryDelayMs, { signal });
      }
    }
    // A scan may report an address only once, so only a new scan shows whether it is still valid.
    this.stopScan();
    this.scheduleScan(0);
  }

  private async connectWatch(watch: DiscoveredWatch, signal: AbortSignal): Promise<void> {
    const channel = new FrameChannel(await watch.openStream());
    const closeChannel = (): void => channel.closeChannel();
    if (signal.aborted) closeChannel();
    signal.addEventListener('abort', closeChannel);
    try {
      const { credentials } = this.options;
      await withTimeout(() => authenticateWatch(channel, credentials), HANDSHAKE_TIMEOUT_MS);
    } catch (error) {
      closeChannel();
      throw error;
    } finally {
      signal.removeEventListener('abort', closeChannel);
    }
    if (!signal.aborted) this.options.onAuthenticated(channel);
  }
}
