import {
  DEFAULT_CHUNK_SIZE_BYTES,
  type Delivery,
  parseWatchMessage,
  sendGroups,
  TransferError,
} from '@reader/protocol';
import { noop, withTimeout } from 'es-toolkit';
import type { OpenReaderResult } from '../../services/FitnessTransport';
import type { PhoneServices } from '../../services/PhoneServices';
import { forwardWatchMessage } from '../forwardWatchMessage';
import { BASE_TIMEOUT_MS, createGarminLink } from './createGarminLink';
import { createWatchList } from './createWatchList';
import type { GarminTransport } from './GarminTransport';
import { createGarminPageLayout } from './pages/createGarminPageLayout';
import { createPageEncoder } from './pages/createPageEncoder';
import { waitForReader } from './waitForReader';

/** With these values a 1 KB chunk moves at 0.85 KB/s, within the 0.4 to 1 KB/s that others report. */
const SECONDS_PER_CHUNK = 0.7;
const BYTES_PER_SECOND = 2_048;

/** A delivery without groups ends after the exchange of `hello` and `watchInfo`. */
function createEmptyDelivery(signal: AbortSignal): Delivery {
  return {
    transferId: '',
    signal,
    async *readGroups() {},
    getChunkSizeBytes: () => DEFAULT_CHUNK_SIZE_BYTES.fitness,
    onWaitingForReader: noop,
    onStart: noop,
    onProgress: noop,
  };
}

export function createGarminTransport({
  fitnessTransport,
}: Pick<PhoneServices, 'fitnessTransport'>): GarminTransport {
  const { state, refreshConnections, refreshWatches, setReaderInstalled } =
    createWatchList(fitnessTransport);

  async function openReader(deviceId: string): Promise<OpenReaderResult> {
    await refreshConnections();
    const { watches, issue } = state.getState();
    if (issue) throw new TransferError(issue);
    const watch = watches.find((candidate) => candidate.deviceId === deviceId);
    if (!watch || watch.status === 'unreachable') throw new TransferError('unreachable');

    const result = await withTimeout(() => fitnessTransport.openReader(deviceId), BASE_TIMEOUT_MS)
      // Without the prompt, the wearer can still open the reader.
      .catch(() => 'requested' as const);
    setReaderInstalled(deviceId, result !== 'notInstalled');
    return result;
  }

  async function deliverGroups(deviceId: string, delivery: Delivery): Promise<void> {
    const link = createGarminLink(fitnessTransport, deviceId, state);
    await waitForReader(() => openReader(deviceId), link, delivery);
    await sendGroups(link, delivery);
  }

  return {
    family: 'fitness',
    state,
    refreshWatches,
    // iOS asks for Bluetooth access during `selectWatches`. On Android, Garmin Connect holds it.
    requestPermissions: refreshWatches,

    startTransport(listener) {
      const removeDevicesListener = fitnessTransport.addDevicesListener(
        () => void refreshWatches(),
      );
      const removeMessageListener = fitnessTransport.addMessageListener((deviceId, data) => {
        const message = parseWatchMessage(data);
        if (message) forwardWatchMessage(listener, deviceId, message).catch(console.warn);
      });
      void refreshWatches();
      return () => {
        removeDevicesListener();
        removeMessageListener();
      };
    },

    createPayloadEncoder({ screen, fonts }, prefs) {
      if (!fonts) throw new TransferError('watchAppOutdated');
      return createPageEncoder(createGarminPageLayout({ screen, fonts }, prefs));
    },

    estimateSeconds: (_deviceId, payloadBytes, chunkSizeBytes) =>
      Math.ceil(payloadBytes / chunkSizeBytes) * SECONDS_PER_CHUNK +
      payloadBytes / BYTES_PER_SECOND,

    deliverGroups,

    requestWatchInfo: (deviceId, signal = new AbortController().signal) =>
      deliverGroups(deviceId, createEmptyDelivery(signal)),

    async cancelDelivery(deviceId, transferId) {
      // The send may never settle, and the reader has an inactivity timeout for a lost `cancel`.
      fitnessTransport.sendMessage(deviceId, { type: 'cancel', transferId }).catch(noop);
    },

    // The pairing belongs to Garmin Connect.
    forgetWatch: () => Promise.resolve(),

    async selectWatches() {
      await fitnessTransport.selectDevices();
      await refreshWatches();
    },
    openReaderStorePage: (deviceId) => fitnessTransport.openReaderStorePage(deviceId),
    openGarminConnectStorePage: () => fitnessTransport.openGarminConnectStorePage(),
  };
}
