import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { CryptoProvider, ReadableStore, SecretStore, Unsubscribe } from '@reader/platform';
import type { BluetoothStatus, ByteStream } from '@reader/protocol';

export interface LinkServer {
  /** Advertises `discoveryId` and accepts connections. Stopping leaves accepted streams open. */
  startAdvertising(discoveryId: string, onConnection: (stream: ByteStream) => void): Unsubscribe;
}

/** The GATT server. Advertising requires the status `ready`. */
export interface BlePeripheral extends LinkServer {
  readonly state: ReadableStore<{ status: BluetoothStatus }>;
  /** With `canOpenSettings`, opens the app's settings when the system no longer prompts. */
  requestPermissions(options?: { canOpenSettings: boolean }): Promise<void>;
}

/** The TCP server and its mDNS record. Advertising requires a Wi-Fi connection. */
export interface LanServer extends LinkServer {
  readonly state: ReadableStore<{ isWifiConnected: boolean }>;
  /** Wear OS keeps Wi-Fi off while it has Bluetooth to its phone, unless an app requests Wi-Fi. */
  setWifiRequested(isRequested: boolean): void;
  openWifiSettings(): void;
}

/** What the link to the phone needs from the watch. */
export interface ConnectionServices {
  cryptoProvider: CryptoProvider;
  secretStore: SecretStore;
  lifecycle: AppLifecycle;
  blePeripheral: BlePeripheral;
  lanServer: LanServer;
  getDeviceName(): string;
}
