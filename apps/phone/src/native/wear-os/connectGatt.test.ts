import { GATT_PROFILE } from '@reader/protocol';
import { asyncNoop, noop } from 'es-toolkit';
import type { Device } from 'react-native-ble-plx';
import { connectGatt } from './connectGatt';

jest.mock('react-native-ble-plx', () => ({ ConnectionPriority: { High: 1 } }));

const OPEN_NOTIFICATION = { value: 'AA==' };

type NotificationListener = (error: null, characteristic: object) => void;

function createDevice() {
  return {
    mtu: 23,
    connect: asyncNoop,
    requestConnectionPriority: asyncNoop,
    discoverAllServicesAndCharacteristics: jest.fn(asyncNoop),
    requestMTU: async () => ({ mtu: 185 }),
    cancelConnection: jest.fn(asyncNoop),
    writeCharacteristicWithoutResponseForService: jest.fn(asyncNoop),
    onDisconnected: jest.fn<object, [() => void]>(() => ({ remove: noop })),
    monitorCharacteristicForService(
      _service: string,
      _uuid: string,
      listener: NotificationListener,
    ) {
      queueMicrotask(() => listener(null, OPEN_NOTIFICATION));
      return { remove: noop };
    },
  };
}

let device: ReturnType<typeof createDevice>;
const connectDevice = () => connectGatt(device as unknown as Device);

beforeEach(() => {
  device = createDevice();
});

it('sizes writes by the negotiated MTU', async () => {
  expect((await connectDevice()).maxWriteBytes).toBe(182);
});

it('writes base64 to the write characteristic', async () => {
  const stream = await connectDevice();

  await stream.writeBytes(Uint8Array.of(1, 2, 3));

  expect(device.writeCharacteristicWithoutResponseForService).toHaveBeenCalledWith(
    GATT_PROFILE.serviceUuid,
    GATT_PROFILE.writeUuid,
    'AQID',
  );
});

it('closes the stream when the watch disconnects', async () => {
  const stream = await connectDevice();

  device.onDisconnected.mock.lastCall?.[0]();

  expect(stream.isClosed).toBe(true);
});

it('disconnects when service discovery fails', async () => {
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('GATT status 133'));

  await expect(connectDevice()).rejects.toThrow('GATT status 133');
  expect(device.cancelConnection).toHaveBeenCalled();
});
