import type { BluetoothStatus } from '@reader/protocol';
import { once } from 'es-toolkit';
import { AppState, type Permission, PermissionsAndroid, Platform } from 'react-native';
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
  let isLocationOff = false;
  // Constructing the manager shows the permission prompt on iOS, so it waits for the first use.
  const getManager = once(() => {
    const manager = new BleManager();
    manager.onStateChange(notifyListeners);
    return manager;
  });

  function notifyListeners(): void {
    for (const listener of statusListeners) listener();
  }

  /**
   * Only a failed scan shows that Location is off. The status holds until the user returns from
   * the settings or the notification drawer, and then the next scan checks it again.
   */
  function reportLocationOff(): void {
    const subscription = AppState.addEventListener('focus', () => {
      subscription.remove();
      isLocationOff = false;
      notifyListeners();
    });
    isLocationOff = true;
    notifyListeners();
  }

  return {
    ...createBleScanner(getManager, reportLocationOff),

    async getStatus() {
      for (const permission of getAndroidPermissions()) {
        if (!(await PermissionsAndroid.check(permission))) return 'permissionDenied';
      }
      const status = STATUS_BY_STATE[await getManager().state()];
      return status === 'ready' && isLocationOff ? 'locationOff' : status;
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
