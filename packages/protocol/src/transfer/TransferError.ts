import { z } from 'zod';

export const transferErrorCodeSchema = z.enum([
  /** No connection could be opened. The transfer stays queued; every other code fails it. */
  'unreachable',
  'connectionLost',
  'bluetoothOff',
  'permissionDenied',
  /** Wear OS: the watch is not on the phone's Wi-Fi network, and Bluetooth is unavailable. */
  'notOnSameNetwork',
  'garminConnectMissing',
  'readerMissing',
  /** Garmin: the wearer did not open the reader. */
  'readerNotOpen',
  /** The link accepted every `hello`, and the watch answered none. */
  'noReply',
  'storageFull',
  'phoneAppOutdated',
  'watchAppOutdated',
  'dataCorrupted',
  'noConfirmation',
  /** The phone could not read the book or write the transfer's files. */
  'phoneStorage',
]);
export type TransferErrorCode = z.infer<typeof transferErrorCodeSchema>;

export class TransferError extends Error {
  override readonly name = 'TransferError';
  readonly code: TransferErrorCode;

  constructor(code: TransferErrorCode, options?: ErrorOptions) {
    super(`Transfer stopped with code "${code}"`, options);
    this.code = code;
  }
}
