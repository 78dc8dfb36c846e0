import type { BluetoothStatus } from '@reader/protocol';
import { once } from 'es-toolkit';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type State } from 'react-native-ble-plx';
import type { BleCentral } from '../../services/BleCentral';
import { createBleScanner } from './createBleScanner';

const ANDROID_12_API_LEVEL = 31;

const STATUS_BY_STATE: Record<State, BluetoothStatus> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'permissionDenied',
  Unsupported: 'unsupported',
  // iOS reports it briefly at initialization, when there is nothing for the user to fix.
  Unknown: 'unsupported',
};

function getAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createNativeBleCentral(): BleCentral {
  const statusListeners = new Set<() => void>();
  // Constructing the manager shows the permission prompt on iOS, so it waits for the first use.
  const getManager = once(() => {
    const manager = new BleManager();
    manager.onStateChange(() => {
      for (const listener of statusListeners) listener();
    });
    return manager;
  });

  return {
    ...createBleScanner(getManager),

    async getStatus() {
      for (const permission of getAndroidPermissions()) {
        if (!(await PermissionsAndroid.check(permission))) return 'permissionDenied';
      }
      return STATUS_BY_STATE[await getManager().state()];
    },

    addStatusListener(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },

    async requestPermissions() {
      if (Platform.OS === 'android')
        await PermissionsAndroid.requestMultiple(getAndroidPermissions());
      else getManager();
    },
  };
}
