import type { ByteStream } from '@reader/protocol';
import { delay, noop } from 'es-toolkit';
import { Linking, PermissionsAndroid } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  watchPlatform,
  watchPlatformEvents,
} from '../../../../test/fakes/wear-os/fakeWatchPlatform';
import { createNativeBlePeripheral } from './createNativeBlePeripheral';

jest.mock('react-native', () => ({ Linking: {}, PermissionsAndroid: {} }));
jest.mock('../../modules/watch-platform', () =>
  jest.requireActual<object>('../../../../test/fakes/wear-os/fakeWatchPlatform'),
);

const address = 'client-1';

beforeEach(() => {
  jest.clearAllMocks();
  watchPlatformEvents.removeAllListeners();
  watchPlatform.getBluetoothStatus.mockReturnValue('ready');
});

function createPeripheral() {
  return createNativeBlePeripheral(createStore(() => ({ isForeground: true })));
}

function subscribeClient(mtu = 185) {
  return new Promise<ByteStream>((resolve) => {
    createPeripheral().startAdvertising('uuid-a', resolve);
    watchPlatformEvents.emit('onGattSubscribe', { address, mtu });
  });
}

it('becomes ready when the wearer grants the permissions', async () => {
  watchPlatform.getBluetoothStatus.mockReturnValue('permissionDenied');
  Object.assign(PermissionsAndroid, {
    requestMultiple: async () => watchPlatform.getBluetoothStatus.mockReturnValue('ready'),
  });
  const peripheral = createPeripheral();

  await peripheral.requestPermissions();

  expect(peripheral.state.getState().status).toBe('ready');
});

it.each([
  { canOpenSettings: true, expectedCallCount: 1 },
  { canOpenSettings: false, expectedCallCount: 0 },
])(
  'follows canOpenSettings $canOpenSettings when the system no longer prompts',
  async ({ canOpenSettings, expectedCallCount }) => {
    watchPlatform.getBluetoothStatus.mockReturnValue('permissionDenied');
    const openSettings = jest.fn();
    Object.assign(Linking, { openSettings });
    Object.assign(PermissionsAndroid, {
      requestMultiple: async () => ({ 'android.permission.BLUETOOTH_CONNECT': 'never_ask_again' }),
    });

    await createPeripheral().requestPermissions({ canOpenSettings });

    expect(openSettings).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('reports a watch that refuses to advertise as unsupported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  watchPlatform.startAdvertising.mockRejectedValueOnce(new Error('errorCode 5'));
  const peripheral = createPeripheral();

  peripheral.startAdvertising('uuid-a', noop);
  await delay(0);

  expect(peripheral.state.getState().status).toBe('unsupported');
});

it("omits the watch's name from the advertisement outside pairing", () => {
  createPeripheral().startAdvertising('uuid-a', noop);

  expect(watchPlatform.startAdvertising).toHaveBeenCalledWith('uuid-a', false);
});

it("passes only the subscriber's writes to its stream", async () => {
  const onData = jest.fn();
  (await subscribeClient()).addDataListener(onData);

  watchPlatformEvents.emit('onGattWrite', { address: 'client-2', value: 'CQ==' });
  watchPlatformEvents.emit('onGattWrite', { address, value: 'AQID' });

  expect(onData.mock.calls).toEqual([[Uint8Array.of(1, 2, 3)]]);
});

it('leaves room for the type byte in a notification', async () => {
  expect((await subscribeClient(23)).maxWriteBytes).toBe(19);
});

it('closes the stream when the client unsubscribes', async () => {
  const stream = await subscribeClient();

  watchPlatformEvents.emit('onGattUnsubscribe', { address });

  expect(stream.isClosed).toBe(true);
});

it('reopens the GATT server after a Bluetooth restart that is reported late', () => {
  createPeripheral().startAdvertising('uuid-a', noop);

  watchPlatformEvents.emit('onBluetoothChange');

  expect(watchPlatform.openGattServer).toHaveBeenCalledTimes(2);
});

it('does not resume a stopped advertisement after a Bluetooth restart', () => {
  const stopAdvertising = createPeripheral().startAdvertising('uuid-a', noop);
  stopAdvertising();

  watchPlatformEvents.emit('onBluetoothChange');

  expect(watchPlatform.startAdvertising).toHaveBeenCalledTimes(1);
});
