import { concatBytes } from '@noble/hashes/utils.js';
import { limitAsync, noop, withTimeout } from 'es-toolkit';
import { ByteStream } from './ByteStream';

export const GATT_PROFILE = {
  serviceUuid: '7b1e0001-5c3a-4f6d-9a41-d2c86e0b93f5',
  /** Phone to watch, written without response. */
  writeUuid: '7b1e0002-5c3a-4f6d-9a41-d2c86e0b93f5',
  /** Watch to phone, as notifications. */
  notifyUuid: '7b1e0003-5c3a-4f6d-9a41-d2c86e0b93f5',
};

const ATT_HEADER_BYTES = 3;
/** With its ATT and L2CAP headers, a value of this length fills two link-layer packets. */
const MAX_GATT_VALUE_BYTES = 495;
const OPEN_TIMEOUT_MS = 5_000;

/**
 * The first byte of each notification. `open` exists because the phone cannot tell when its
 * subscription is active, and `close` because a GATT server on Android cannot disconnect a client.
 */
const NOTIFICATION_TYPES = { open: 0, data: 1, close: 2 };
const TYPE_BYTES = 1;

export function getMaxGattWriteBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_GATT_VALUE_BYTES);
}

/** The watch's side. `packets` writes notifications and receives the phone's writes. */
export function acceptGattStream(packets: ByteStream): ByteStream {
  const sendNotification = limitAsync(
    (type: number, bytes: Uint8Array = new Uint8Array()) =>
      packets.writeBytes(concatBytes(Uint8Array.of(type), bytes)),
    1,
  );
  const stream = new ByteStream({
    maxWriteBytes: packets.maxWriteBytes - TYPE_BYTES,
    writeBytes: (bytes) => sendNotification(NOTIFICATION_TYPES.data, bytes),
    closeConnection: () => {
      sendNotification(NOTIFICATION_TYPES.close)
        .finally(() => packets.closeStream())
        .catch(noop);
    },
  });
  packets.addDataListener((bytes) => stream.receiveBytes(bytes));
  packets.addCloseListener(() => stream.closeStream());
  sendNotification(NOTIFICATION_TYPES.open).catch((error: unknown) => stream.closeStream(error));
  return stream;
}

/** The phone's side. `packets` writes to the watch and receives its notifications. */
export async function openGattStream(packets: ByteStream): Promise<ByteStream> {
  const stream = new ByteStream({
    maxWriteBytes: packets.maxWriteBytes,
    writeBytes: (bytes) => packets.writeBytes(bytes),
    closeConnection: () => packets.closeStream(),
  });
  packets.addCloseListener(() => stream.closeStream());

  const waitForOpenOrClose = (): Promise<void> =>
    new Promise((resolve) => {
      packets.addCloseListener(resolve);
      // Notifications before `open` belong to an earlier stream on the same Bluetooth link.
      let isOpen = false;
      packets.addDataListener((notification) => {
        const [type] = notification;
        if (type === NOTIFICATION_TYPES.open) {
          isOpen = true;
          resolve();
        } else if (isOpen && type === NOTIFICATION_TYPES.data) {
          stream.receiveBytes(notification.subarray(TYPE_BYTES));
        } else if (isOpen) {
          stream.closeStream();
        }
      });
    });
  await withTimeout(waitForOpenOrClose, OPEN_TIMEOUT_MS).catch((error: unknown) =>
    stream.closeStream(error),
  );
  stream.assertOpen();
  return stream;
}
