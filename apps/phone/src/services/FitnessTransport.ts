import type { Unsubscribe } from '@reader/platform';

export interface FitnessDevice {
  /** A UUID on iOS and a decimal number on Android. */
  id: string;
  name: string;
  isConnected: boolean;
}

export interface FitnessDeviceList {
  devices: FitnessDevice[];
  issue: 'garminConnectMissing' | 'bluetoothOff' | 'permissionDenied' | null;
}

/** With `requested`, the reader runs only after the wearer has opened it. */
export type OpenReaderResult = 'running' | 'requested' | 'notInstalled';

/** Garmin's Connect IQ companion SDK, bound to this product's watch reader. */
export interface FitnessTransport {
  /** Shows no permission prompt while the user has selected no watch. */
  listDevices(): Promise<FitnessDeviceList>;
  /** The listener runs whenever `listDevices` may have a new result. */
  addDevicesListener(listener: () => void): Unsubscribe;
  /**
   * On iOS, switches to Garmin Connect; the selection arrives through `addDevicesListener`.
   * Android needs no selection, because it lists every watch that is paired in Garmin Connect.
   */
  selectDevices(): Promise<void>;
  /** Rejects when the watch does not answer. */
  isReaderInstalled(deviceId: string): Promise<boolean>;
  /** Asks the wearer to open the reader. */
  openReader(deviceId: string): Promise<OpenReaderResult>;
  openReaderStorePage(deviceId: string): Promise<void>;
  openGarminConnectStorePage(): Promise<void>;
  /**
   * `message` holds only strings, 32-bit numbers, arrays and objects. Success does not prove that
   * the reader received it, and the promise may never settle.
   */
  sendMessage(deviceId: string, message: object): Promise<void>;
  addMessageListener(listener: (deviceId: string, message: unknown) => void): Unsubscribe;
}
