import type { BleCentral, BleCentralStatus } from '@reader/phone/src/services/BleCentral';
import type { LanClient } from '@reader/phone/src/services/LanClient';
import type { BluetoothStatus } from '@reader/protocol';
import type { ConnectionServices } from '@reader/wear-os/src/services/ConnectionServices';
import { asyncNoop, limitAsync, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { FakeWatchOptions } from '../conditions';
import { createGattLayer, FAKE_WEAR_WATCH_NAME, FakeNetwork, TCP_LAYER } from './FakeNetwork';
import { interceptSavedMessages } from './interceptSavedMessages';
import { applyPairedCondition, observePairingKey } from './pairedCondition';

export interface FakeWearLinkOptions extends FakeWatchOptions {
  /** The ATT MTU of the Bluetooth link, in [23, 517]. The default is 185. */
  mtu?: number;
}

/** The Wi-Fi and Bluetooth links between the phone and one Wear OS watch. */
export async function createFakeWearLink(options: FakeWearLinkOptions) {
  const { phoneConditions, watchConditions, mtu = 185 } = options;
  const lan = new FakeNetwork(watchConditions, TCP_LAYER);
  const gatt = new FakeNetwork(watchConditions, createGattLayer(mtu));
  const phoneBluetooth = createStore<{ status: BleCentralStatus }>(() => ({ status: 'ready' }));
  const watchBluetooth = createStore<{ status: BluetoothStatus }>(() => ({ status: 'ready' }));

  function getPhoneBluetoothStatus(): BleCentralStatus {
    const { isBluetoothOn, isLocationOff, isPermissionDenied } = phoneConditions.getState();
    if (isPermissionDenied) return 'permissionDenied';
    if (!isBluetoothOn) return 'off';
    return isLocationOff ? 'locationOff' : 'ready';
  }

  function updateNetworks() {
    const { isInRange, isReaderInstalled, isOnSameWifi } = watchConditions.getState();
    const status = getPhoneBluetoothStatus();
    lan.setAvailable(isInRange && isReaderInstalled && isOnSameWifi);
    gatt.setAvailable(isInRange && isReaderInstalled && status === 'ready');
    phoneBluetooth.setState({ status });
  }

  const updatePairing = limitAsync(async () => {
    await applyPairedCondition(options);
    // Both apps read their keys again after a Bluetooth event.
    phoneBluetooth.setState({});
    watchBluetooth.setState({});
  }, 1);

  await updatePairing();
  updateNetworks();
  phoneConditions.subscribe(updateNetworks);
  watchConditions.subscribe(({ isPaired }, previousConditions) => {
    updateNetworks();
    if (isPaired !== previousConditions.isPaired) void updatePairing();
  });

  const lanClient: LanClient = { startScan: lan.startScan };
  const bleCentral: BleCentral = {
    startScan: gatt.startScan,
    getStatus: async () => phoneBluetooth.getState().status,
    addStatusListener: phoneBluetooth.subscribe,
    requestPermissions: asyncNoop,
  };
  const connectionServices: ConnectionServices = {
    cryptoProvider: interceptSavedMessages(options),
    secretStore: observePairingKey(options),
    lifecycle: createStore(() => ({ isForeground: true })),
    getDeviceName: () => FAKE_WEAR_WATCH_NAME,
    blePeripheral: {
      state: watchBluetooth,
      startAdvertising: gatt.startAdvertising,
      requestPermissions: asyncNoop,
    },
    lanServer: {
      state: createStore(() => ({ isWifiConnected: true })),
      startAdvertising: lan.startAdvertising,
      setWifiRequested: noop,
      openWifiSettings: noop,
    },
  };
  return { bleCentral, lanClient, connectionServices };
}
