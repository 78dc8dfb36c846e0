import { forwardWatchMessage } from '@reader/phone/src/transports/forwardWatchMessage';
import type { TransportState, WatchTransport } from '@reader/phone/src/transports/WatchTransport';
import { deflateEncoder, sendGroups, TransferError, type WatchFamily } from '@reader/protocol';
import { asyncNoop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MemoryWatch } from './MemoryWatch';
import { plainTextEncoder } from './testGroups';

export const DEVICE_ID = 'watch1';
const ESTIMATED_BYTES_PER_SECOND = 1_000;

export interface MemoryTransport extends WatchTransport {
  readonly state: StoreApi<TransportState>;
}

/** Runs the real sender against one `MemoryWatch`. Plain text depends on the font size. */
export function createMemoryTransport(family: WatchFamily, watch: MemoryWatch): MemoryTransport {
  const getLink = () => watch.connection.getState().link;
  const state = createStore(describeState);

  function describeState(): TransportState {
    const status = getLink() ? 'connected' : 'unreachable';
    return {
      watches: [{ deviceId: DEVICE_ID, name: 'Test Watch', status, link: 'ble' }],
      issue: null,
      isSearching: false,
    };
  }

  return {
    family,
    state,
    startTransport(listener) {
      let removeLinkListener: (() => void) | undefined;
      function followConnection() {
        removeLinkListener = getLink()?.addMessageListener((message) => {
          void forwardWatchMessage(listener, DEVICE_ID, message);
        });
        state.setState(describeState());
      }
      followConnection();
      const unsubscribe = watch.connection.subscribe(followConnection);
      return () => {
        unsubscribe();
        removeLinkListener?.();
      };
    },
    createPayloadEncoder: (_watchInfo, { fontSize }) =>
      watch.payloadFormat === 'deflate'
        ? deflateEncoder
        : { ...plainTextEncoder, layoutKey: `fontSize ${fontSize}` },
    estimateSeconds: (_deviceId, payloadBytes) => payloadBytes / ESTIMATED_BYTES_PER_SECOND,
    async deliverGroups(_deviceId, delivery) {
      const link = getLink();
      if (!link) throw new TransferError('unreachable');
      await sendGroups(link, delivery);
    },
    async cancelDelivery(_deviceId, transferId) {
      await getLink()?.sendMessage({ type: 'cancel', transferId });
    },
    refreshWatches: asyncNoop,
    requestPermissions: asyncNoop,
    forgetWatch: asyncNoop,
  };
}
