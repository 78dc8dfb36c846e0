import { HELLO_MESSAGE, type PairedWatch, Session, type WatchMessage } from '@reader/protocol';
import { debounce, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { LinkSearch } from './LinkSearch';
import { SessionLink } from './SessionLink';
import type { WearOsServices } from './WearOsServices';

const BLUETOOTH_FALLBACK_DELAY_MS = 3_000;
/** An inactive connection stays open for as long as a transfer can wait for `saved`. */
const CLOSE_DELAY_MS = 60_000;

export interface ConnectionPolicy {
  /** True when the phone should be connected to the watch. */
  isActive: boolean;
  isBluetoothReady: boolean;
}

/** Keeps one paired watch connected over the best link: Wi-Fi, and otherwise Bluetooth. */
export class WatchConnection {
  readonly state = createStore<{ link: SessionLink | null }>(() => ({ link: null }));
  /** The transfers that are being sent or that wait for this watch. */
  readonly pendingTransferIds = new Set<string>();
  private policy: ConnectionPolicy = { isActive: false, isBluetoothReady: false };
  private readonly wifiSearch: LinkSearch;
  private readonly bleSearch: LinkSearch;
  private readonly scheduleClose = debounce(() => this.link?.closeLink(), CLOSE_DELAY_MS);

  constructor(
    { lanClient, bleCentral, cryptoProvider }: WearOsServices,
    readonly watch: PairedWatch,
    private readonly onMessage: (message: WatchMessage) => void,
  ) {
    const credentials = { cryptoProvider, pairingKey: watch.pairingKey };
    this.wifiSearch = new LinkSearch({
      scanner: lanClient,
      credentials,
      startDelayMs: 0,
      onAuthenticated: (channel) => void this.serveSession(new Session('wifi', channel)),
    });
    this.bleSearch = new LinkSearch({
      scanner: bleCentral,
      credentials,
      startDelayMs: BLUETOOTH_FALLBACK_DELAY_MS,
      onAuthenticated: (channel) => void this.serveSession(new Session('ble', channel)),
    });
  }

  get link(): SessionLink | null {
    return this.state.getState().link;
  }

  get canUseBluetooth(): boolean {
    return this.policy.isBluetoothReady && this.watch.supportsBluetooth;
  }

  setPolicy(policy: ConnectionPolicy): void {
    if (policy.isActive) this.scheduleClose.cancel();
    else if (this.policy.isActive) this.scheduleClose();
    this.policy = policy;
    this.updateSearches();
  }

  closeConnection(): void {
    this.setPolicy({ isActive: false, isBluetoothReady: false });
    this.scheduleClose.cancel();
    this.link?.closeLink();
  }

  private updateSearches(): void {
    const { isActive, isBluetoothReady } = this.policy;
    // A watch needs several seconds to join Wi-Fi, so the search continues during Bluetooth.
    this.wifiSearch.setEnabled(isActive && this.link?.kind !== 'wifi');
    this.bleSearch.setEnabled(isActive && isBluetoothReady && !this.link);
  }

  private async serveSession(session: Session): Promise<void> {
    const link = new SessionLink(session);
    link.addMessageListener(this.onMessage);
    // The watch answers with its books and reading positions. A failed send ends the session.
    link.sendMessage(HELLO_MESSAGE).catch(noop);
    this.replaceLink(link);
    await link.runLink();
    if (this.link === link) this.replaceLink(null);
  }

  private replaceLink(link: SessionLink | null): void {
    this.link?.closeLink();
    this.state.setState({ link });
    this.updateSearches();
  }
}
