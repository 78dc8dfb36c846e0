export type WearLinkKind = 'wifi' | 'ble';

/** `unsupported` means that the device lacks the Bluetooth LE role that it needs. */
export type BluetoothStatus = 'ready' | 'off' | 'permissionDenied' | 'unsupported';

/**
 * A watch advertises one discovery id: as a service UUID over Bluetooth LE, and in a TXT record
 * over mDNS. It is this one while the watch accepts pairing, and otherwise derived from its key.
 */
export const PAIRING_DISCOVERY_ID = '7b1e0000-5c3a-4f6d-9a41-d2c86e0b93f5';

/** The application protocol in the DNS-SD service type `_ebookreader._tcp`. */
export const MDNS_SERVICE_NAME = 'ebookreader';
