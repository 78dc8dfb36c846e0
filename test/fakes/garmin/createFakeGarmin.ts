import { utf8fromString } from '@exodus/bytes/utf8.js';
import { openWatchReceiver } from '@reader/protocol';
import type { FakeWatchOptions } from '../conditions';
import { createFakeFitnessTransport } from './createFakeFitnessTransport';
import { decodePages } from './decodePages';
import { FAKE_GARMIN_DISPLAY } from './fakeGarminDisplay';

function decodeMessage(message: object) {
  const isChunk = 'data' in message && typeof message.data === 'string';
  return isChunk ? { ...message, data: utf8fromString(message.data as string) } : message;
}

/** A Forerunner 265 with the TypeScript receiver. test/garmin runs the Monkey C one. */
export async function createFakeGarmin(options: FakeWatchOptions) {
  const receiver = await openWatchReceiver({
    ...FAKE_GARMIN_DISPLAY,
    fileStore: options.watchStorage.fileStore,
    cryptoProvider: options.cryptoProvider,
    decodePayload: decodePages,
  });
  const isRunning = () => options.watchConditions.getState().isReaderOpen;
  const fitnessTransport = createFakeFitnessTransport(options, {
    isRunning,
    handleMessage(message) {
      if (isRunning()) void receiver.handleMessage(decodeMessage(message));
    },
    setMessageListener: (listener) => receiver.addMessageListener(listener),
  });
  return { fitnessTransport, receiver };
}
