import type { CryptoProvider, FileStore } from '@reader/platform';
import { convertWatchError, deflateEncoder, type ErrorMessage } from '@reader/protocol';
import { limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ActiveWatch, WatchSession } from '../../services/WatchSession';
import { forwardWatchMessage } from '../forwardWatchMessage';
import type {
  DetectedWatch,
  TransportListener,
  TransportState,
  WatchTransport,
} from '../WatchTransport';
import { FileDelivery } from './FileDelivery';
import { parseWatchMessages } from './jsonLines';
import { getFilePrefix, Outbox } from './Outbox';

// Assumptions for Bluetooth: Apple documents no throughput.
const ESTIMATED_PAYLOAD_BYTES_PER_SECOND = 40_000;
const ESTIMATED_SETUP_SECONDS = 3;

interface AppleWatchServices {
  watchSession: WatchSession;
  fileStore: FileStore;
  cryptoProvider: CryptoProvider;
}

function toDetectedWatch({ deviceId, isReaderInstalled, isReachable }: ActiveWatch): DetectedWatch {
  const installedStatus = isReachable ? 'connected' : 'unreachable';
  const status = isReaderInstalled ? installedStatus : 'readerMissing';
  return { deviceId, name: 'Apple Watch', status, link: 'nativeLink' };
}

export function createAppleWatchTransport(services: AppleWatchServices): WatchTransport {
  const { watchSession, fileStore, cryptoProvider } = services;
  const state = createStore<TransportState>(() => ({
    watches: [],
    issue: null,
    isSearching: false,
  }));
  const outbox = new Outbox(watchSession, fileStore);
  const latestDeliveries = new Map<string, FileDelivery>();
  let listener: TransportListener | null = null;

  const refreshWatch = limitAsync(async () => {
    const watch = await watchSession.getActiveWatch();
    state.setState({ watches: watch ? [toDetectedWatch(watch)] : [] });
    if (watch) await forwardMessages(watch.deviceId, watch.applicationContext);
    await outbox.reconcileFiles();
  }, 1);

  /** Deletes an entry only after the listener has stored it, so a termination loses nothing. */
  const processInbox = limitAsync(async () => {
    for (const { entryId, deviceId, jsonLines } of await watchSession.readInbox()) {
      await forwardMessages(deviceId, jsonLines);
      if (!listener) return;
      await watchSession.deleteInboxEntry(entryId);
    }
  }, 1);

  async function refreshWatches(): Promise<void> {
    await refreshWatch().catch(console.warn);
    await processInbox().catch(console.warn);
  }

  async function forwardMessages(deviceId: string, jsonLines: string): Promise<void> {
    for (const message of parseWatchMessages(jsonLines)) {
      if (message.type === 'error') forwardError(deviceId, message);
      else if (listener) await forwardWatchMessage(listener, deviceId, message);
    }
  }

  /** Reports the first error of the latest attempt. Every reply can arrive twice. */
  function forwardError(deviceId: string, { requestId, code }: ErrorMessage): void {
    const fileDelivery = latestDeliveries.get(deviceId);
    if (!requestId || !fileDelivery?.files.requestIds.has(requestId)) return;
    fileDelivery.files.requestIds.clear();
    const error = convertWatchError(code);
    if (fileDelivery.isRunning()) fileDelivery.failDelivery(error);
    else listener?.onTransferError(fileDelivery.delivery.transferId, error);
  }

  return {
    family: 'phoneMaker',
    state,
    refreshWatches,
    requestPermissions: refreshWatches,
    createPayloadEncoder: () => deflateEncoder,
    estimateSeconds: (_deviceId, payloadBytes) =>
      ESTIMATED_SETUP_SECONDS + payloadBytes / ESTIMATED_PAYLOAD_BYTES_PER_SECOND,

    startTransport(transportListener) {
      listener = transportListener;
      const removeListener = watchSession.addListener({
        onWatchChange: () => void refreshWatches(),
        onInboxChange: () => void processInbox().catch(console.warn),
        onFileFinish: (result) => void outbox.handleFileResult(result).catch(console.warn),
      });
      void refreshWatches();
      return () => {
        listener = null;
        removeListener();
      };
    },

    deliverGroups(deviceId, delivery) {
      const dependencies = { watchSession, cryptoProvider, outbox, processInbox };
      const fileDelivery = new FileDelivery(deviceId, delivery, dependencies);
      latestDeliveries.set(deviceId, fileDelivery);
      return fileDelivery.runDelivery();
    },

    // The watch needs no `cancel`: it receives whole files, so it holds no partial data.
    cancelDelivery: (deviceId, transferId) =>
      outbox.cancelFiles(getFilePrefix(deviceId, transferId)).catch(console.warn),
    forgetWatch: (deviceId) => outbox.cancelFiles(getFilePrefix(deviceId)),
  };
}
