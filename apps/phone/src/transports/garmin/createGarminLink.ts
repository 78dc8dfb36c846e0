import { utf8toString } from '@exodus/bytes/utf8.js';
import type { ReadableStore } from '@reader/platform';
import { parseWatchMessage, type PhoneMessage, type WatchLink } from '@reader/protocol';
import type { FitnessTransport } from '../../services/FitnessTransport';
import type { TransportState } from '../WatchTransport';

export const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_MS_PER_BYTE = 3_000 / 1_024;

/** Connect IQ has no portable byte array, so the `data` of a chunk travels as a string. */
export function encodeGarminMessage(message: PhoneMessage): object {
  return message.type === 'chunk' ? { ...message, data: utf8toString(message.data) } : message;
}

export function createGarminLink(
  fitnessTransport: FitnessTransport,
  deviceId: string,
  transportState: ReadableStore<TransportState>,
): WatchLink {
  return {
    kind: 'ble',
    isTextOnly: true,
    flowControl: {
      windowBytes: 0,
      getTimeoutMs: (byteCount) => BASE_TIMEOUT_MS + byteCount * TIMEOUT_MS_PER_BYTE,
    },
    sendMessage: (message) => fitnessTransport.sendMessage(deviceId, encodeGarminMessage(message)),
    addMessageListener: (listener) =>
      fitnessTransport.addMessageListener((senderId, data) => {
        const message = senderId === deviceId ? parseWatchMessage(data) : null;
        if (message) listener(message);
      }),
    addCloseListener: (listener) =>
      transportState.subscribe(({ watches }) => {
        const watch = watches.find((candidate) => candidate.deviceId === deviceId);
        if (!watch || watch.status === 'unreachable') listener();
      }),
  };
}
