import { z } from 'zod';
import type { ErrorMessage } from '../messages';

export const transferErrorCodeSchema = z.enum([
  /** No connection could be opened. The transfer stays queued; every other code fails it. */
  'unreachable',
  'connectionLost',
  'bluetoothOff',
  'locationOff',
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

const CODES_BY_WATCH_CODE: Record<ErrorMessage['code'], TransferErrorCode> = {
  storageFull: 'storageFull',
  hashMismatch: 'dataCorrupted',
  invalidMessage: 'dataCorrupted',
  unsupportedVersion: 'watchAppOutdated',
  unknownRequest: 'connectionLost',
};

/** Returns the failure that the `code` of a watch's `error` message means for the transfer. */
export function convertWatchError(code: ErrorMessage['code']): TransferError {
  return new TransferError(CODES_BY_WATCH_CODE[code]);
}
