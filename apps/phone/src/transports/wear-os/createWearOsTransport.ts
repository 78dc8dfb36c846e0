import { deflateEncoder, type Delivery, TransferError } from '@reader/protocol';
import { debounce, isEqual, limitAsync, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { BleCentralStatus } from '../../services/BleCentral';
import { forwardWatchMessage } from '../forwardWatchMessage';
import type { TransportIssue, TransportListener, TransportState } from '../WatchTransport';
import { ConnectionPool } from './ConnectionPool';
import { deliverOverConnection } from './deliverOverConnection';
import { estimateLinkSeconds } from './linkProfiles';
import { deletePairedWatch, loadPairedWatches, savePairedWatch } from './pairedWatchStorage';
import { PairingInitiator } from './PairingInitiator';
import type { WearOsServices } from './WearOsServices';
import type { WearOsTransport } from './WearOsTransport';

/** The search never ends; `isSearching` covers the time in which a nearby watch connects. */
const SEARCH_INDICATOR_MS = 6_000;

const BLUETOOTH_ISSUES: Partial<Record<BleCentralStatus, TransportIssue>> = {
  off: 'bluetoothOff',
  locationOff: 'locationOff',
  permissionDenied: 'permissionDenied',
};

export function createWearOsTransport(services: WearOsServices): WearOsTransport {
  const { bleCentral, lifecycle } = services;
  let listener: TransportListener | null = null;
  /** Null while no watch is paired or being paired, so that Bluetooth stays uninitialized. */
  let bluetooth: BleCentralStatus | null = null;
  let isSearchRecent = false;

  const pool = new ConnectionPool(services, {
    onMessage(deviceId, message) {
      if (listener) forwardWatchMessage(listener, deviceId, message).catch(console.warn);
    },
    onLinkChange: updateState,
  });
  const state = createStore(describeState);
  const pairing = new PairingInitiator(services, async (watch) => {
    await savePairedWatch(services, watch);
    await refreshWatches();
  });
  const scheduleSearchEnd = debounce(() => {
    isSearchRecent = false;
    updateState();
  }, SEARCH_INDICATOR_MS);

  function describeState(): TransportState {
    const watches = pool.describeWatches();
    return {
      watches,
      issue: (bluetooth && BLUETOOTH_ISSUES[bluetooth]) ?? null,
      isSearching: isSearchRecent && watches.some(({ status }) => status !== 'connected'),
    };
  }

  function updateState(): void {
    pool.updatePolicies(bluetooth === 'ready');
    pairing.setBluetoothReady(bluetooth === 'ready');
    const nextState = describeState();
    if (!isEqual(nextState, state.getState())) state.setState(nextState);
  }

  /** Reads the keys each time, because the keychain is locked until the phone's first unlock. */
  const reloadState = limitAsync(async (): Promise<void> => {
    try {
      const watches = await loadPairedWatches(services);
      const needsBluetooth = watches.length > 0 || pairing.state.getState().step !== 'idle';
      bluetooth = needsBluetooth ? await bleCentral.getStatus() : null;
      pool.setWatches(listener ? watches : []);
      updateState();
    } catch (error) {
      console.warn(error);
    }
  }, 1);

  async function refreshWatches(): Promise<void> {
    isSearchRecent = true;
    await reloadState();
    if (state.getState().isSearching) scheduleSearchEnd();
    else isSearchRecent = false;
  }

  async function deliverGroups(deviceId: string, delivery: Delivery): Promise<void> {
    await reloadState();
    const connection = pool.getConnection(deviceId);
    if (!connection) throw new TransferError('unreachable');
    connection.pendingTransferIds.add(delivery.transferId);
    updateState();
    let staysQueued = false;
    try {
      await deliverOverConnection(connection, delivery);
    } catch (error) {
      const code = error instanceof TransferError ? error.code : null;
      staysQueued = code === 'unreachable';
      const needsLocation = code === 'notOnSameNetwork' && bluetooth === 'locationOff';
      throw needsLocation ? new TransferError('locationOff') : error;
    } finally {
      if (!staysQueued) connection.pendingTransferIds.delete(delivery.transferId);
      updateState();
    }
  }

  return {
    family: 'openPlatform',
    state,
    pairing,
    refreshWatches,
    deliverGroups,
    createPayloadEncoder: () => deflateEncoder,

    startTransport(transportListener) {
      listener = transportListener;
      const handleChange = (): void => void reloadState();
      const subscriptions = [
        bleCentral.addStatusListener(handleChange),
        lifecycle.subscribe(handleChange),
        pairing.state.subscribe(handleChange),
      ];
      void refreshWatches();
      return () => {
        listener = null;
        for (const unsubscribe of subscriptions) unsubscribe();
        scheduleSearchEnd.cancel();
        pairing.cancelPairing();
        pool.setWatches([]);
      };
    },

    async requestPermissions() {
      await bleCentral.requestPermissions();
      await reloadState();
    },

    estimateSeconds(deviceId, payloadBytes) {
      return estimateLinkSeconds(pool.getConnection(deviceId)?.link?.kind ?? 'ble', payloadBytes);
    },

    async cancelDelivery(deviceId, transferId) {
      const connection = pool.getConnection(deviceId);
      connection?.pendingTransferIds.delete(transferId);
      connection?.link?.sendMessage({ type: 'cancel', transferId }).catch(noop);
      updateState();
    },

    async forgetWatch(deviceId) {
      await deletePairedWatch(services, deviceId);
      await reloadState();
    },
  };
}
