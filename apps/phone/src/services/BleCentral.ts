import type { Unsubscribe } from '@reader/platform';
import type { BluetoothStatus } from '@reader/protocol';
import type { WatchScanner } from './WatchScanner';

/** Android 11 and earlier refuse a scan while Location is off. */
export type BleCentralStatus = BluetoothStatus | 'locationOff';

/** Finds Wear OS watches by Bluetooth LE. A scan requires the status `ready`. */
export interface BleCentral extends WatchScanner {
  /** Initializes Bluetooth, for which iOS shows its permission prompt once. */
  getStatus(): Promise<BleCentralStatus>;
  /** Reports that the status may have changed. Adding a listener does not initialize Bluetooth. */
  addStatusListener(listener: () => void): Unsubscribe;
  requestPermissions(): Promise<void>;
}
