import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import {
  acceptGattStream,
  ByteStream,
  GATT_PROFILE,
  getMaxGattWriteBytes,
  PAIRING_DISCOVERY_ID,
} from '@reader/protocol';
import { Linking, PermissionsAndroid } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { watchPlatform } from '../../modules/watch-platform';
import type { BlePeripheral } from '../services/ConnectionServices';

interface Advertisement {
  discoveryId: string;
  onConnection(stream: ByteStream): void;
}

/** Reports one stream for each subscription to the notify characteristic. */
function addGattStreamListener(listener: (stream: ByteStream) => void): void {
  const packetsByAddress = new Map<string, ByteStream>();
  watchPlatform.addListener('onGattSubscribe', ({ address, mtu }) => {
    const packets = new ByteStream({
      maxWriteBytes: getMaxGattWriteBytes(mtu),
      writeBytes: (bytes) => watchPlatform.sendNotification(address, toBase64(bytes)),
      closeConnection: () => packetsByAddress.delete(address),
    });
    packetsByAddress.set(address, packets);
    listener(acceptGattStream(packets));
  });
  watchPlatform.addListener('onGattWrite', ({ address, value }) => {
    packetsByAddress.get(address)?.receiveBytes(fromBase64(value));
  });
  watchPlatform.addListener('onGattUnsubscribe', ({ address }) => {
    packetsByAddress.get(address)?.closeStream();
  });
}

export function createNativeBlePeripheral(lifecycle: AppLifecycle): BlePeripheral {
  const state = createStore(() => ({ status: watchPlatform.getBluetoothStatus() }));
  let advertisement: Advertisement | null = null;

  function updateStatus(): void {
    state.setState({ status: watchPlatform.getBluetoothStatus() });
  }

  /** Some watches have an advertiser that refuses to start. */
  function handleStartFailure(error: unknown): void {
    console.warn(error);
    const status = watchPlatform.getBluetoothStatus();
    state.setState({ status: status === 'ready' ? 'unsupported' : status });
  }

  function startNativeAdvertising({ discoveryId }: Advertisement): void {
    const { serviceUuid, writeUuid, notifyUuid } = GATT_PROFILE;
    // The module runs calls in order, so a later `stopAdvertising` cannot overtake these.
    Promise.all([
      watchPlatform.openGattServer(serviceUuid, writeUuid, notifyUuid),
      watchPlatform.startAdvertising(discoveryId, discoveryId === PAIRING_DISCOVERY_ID),
    ]).catch(handleStartFailure);
  }

  function handleBluetoothChange(): void {
    const interruptedAdvertisement = advertisement;
    updateStatus();
    // Android defers broadcasts to a cached app, which then sees a restart as `ready` throughout.
    if (advertisement && advertisement === interruptedAdvertisement) {
      startNativeAdvertising(advertisement);
    }
  }

  addGattStreamListener((stream) => {
    if (advertisement) advertisement.onConnection(stream);
    else stream.closeStream();
  });
  watchPlatform.addListener('onBluetoothChange', handleBluetoothChange);
  // No event reports a permission that the wearer has granted in the system settings.
  lifecycle.subscribe(updateStatus);

  return {
    state,

    async requestPermissions(options) {
      // Until API 30 the permissions are granted at installation, so the status is never this.
      if (state.getState().status !== 'permissionDenied') return;
      const results = await PermissionsAndroid.requestMultiple([
        'android.permission.BLUETOOTH_ADVERTISE',
        'android.permission.BLUETOOTH_CONNECT',
      ]);
      updateStatus();
      const isBlocked = Object.values(results).includes('never_ask_again');
      if (isBlocked && options?.canOpenSettings) await Linking.openSettings();
    },

    startAdvertising(discoveryId, onConnection) {
      advertisement = { discoveryId, onConnection };
      startNativeAdvertising(advertisement);
      return () => {
        advertisement = null;
        watchPlatform.stopAdvertising().catch(console.warn);
      };
    },
  };
}
