import type { ReadableStore } from '@reader/platform';
import { withTimeout } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { FitnessDevice, FitnessTransport } from '../../services/FitnessTransport';
import type { DetectedWatch, TransportState } from '../WatchTransport';
import { BASE_TIMEOUT_MS } from './createGarminLink';

interface WatchList {
  state: ReadableStore<TransportState>;
  /** Updates which watches are connected. It sends nothing to them. */
  refreshConnections: () => Promise<void>;
  /** Also asks each connected watch whether it has the reader. */
  refreshWatches: () => Promise<void>;
  setReaderInstalled: (deviceId: string, isInstalled: boolean) => void;
}

export function createWatchList(fitnessTransport: FitnessTransport): WatchList {
  const state = createStore<TransportState>(() => ({
    watches: [],
    issue: null,
    isSearching: false,
  }));
  const deviceIdsWithoutReader = new Set<string>();
  let devices: FitnessDevice[] = [];

  function describeWatch({ id, name, isConnected }: FitnessDevice): DetectedWatch {
    const connectedStatus = deviceIdsWithoutReader.has(id) ? 'readerMissing' : 'connected';
    return {
      deviceId: id,
      name,
      status: isConnected ? connectedStatus : 'unreachable',
      link: 'ble',
    };
  }

  async function refreshConnections(): Promise<void> {
    const deviceList = await withTimeout(
      () => fitnessTransport.listDevices(),
      BASE_TIMEOUT_MS,
    ).catch(
      // Garmin Connect's service is unavailable, for example during its update.
      () => ({
        devices: devices.map((device) => ({ ...device, isConnected: false })),
        issue: null,
      }),
    );
    devices = deviceList.devices;
    state.setState({ watches: devices.map(describeWatch), issue: deviceList.issue });
  }

  function setReaderInstalled(deviceId: string, isInstalled: boolean): void {
    if (isInstalled) deviceIdsWithoutReader.delete(deviceId);
    else deviceIdsWithoutReader.add(deviceId);
    state.setState({ watches: devices.map(describeWatch) });
  }

  async function checkReader({ id }: FitnessDevice): Promise<void> {
    const isInstalled = await withTimeout(
      () => fitnessTransport.isReaderInstalled(id),
      BASE_TIMEOUT_MS,
    ).catch(() => null);
    if (isInstalled !== null) setReaderInstalled(id, isInstalled);
  }

  async function refreshWatches(): Promise<void> {
    await refreshConnections();
    await Promise.all(devices.filter((device) => device.isConnected).map(checkReader));
  }

  return { state, refreshConnections, refreshWatches, setReaderInstalled };
}
