export type WearLinkKind = 'wifi' | 'ble';

/** `unsupported` means that the device lacks the Bluetooth LE role that it needs. */
export type BluetoothStatus = 'ready' | 'off' | 'permissionDenied' | 'unsupported';

/**
 * A watch advertises one discovery id: as a service UUID over Bluetooth LE, and in a TXT record
 * over mDNS. It is this one while the watch accepts pairing, and otherwise derived from its key.
 */
export const PAIRING_DISCOVERY_ID = '7b1e0000-5c3a-4f6d-9a41-d2c86e0b93f5';

export const GATT_PROFILE = {
  serviceUuid: '7b1e0001-5c3a-4f6d-9a41-d2c86e0b93f5',
  /** Phone to watch, written without response. */
  writeUuid: '7b1e0002-5c3a-4f6d-9a41-d2c86e0b93f5',
  /** Watch to phone, as notifications. */
  notifyUuid: '7b1e0003-5c3a-4f6d-9a41-d2c86e0b93f5',
};

/** The application protocol in the DNS-SD service type `_ebookreader._tcp`. */
export const MDNS_SERVICE_NAME = 'ebookreader';

const ATT_HEADER_BYTES = 3;
/** With its ATT and L2CAP headers, a value of this length fills two link-layer packets. */
const MAX_GATT_VALUE_BYTES = 495;

export function getMaxGattWriteBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_GATT_VALUE_BYTES);
}
