import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { ByteStream, GATT_PROFILE, getMaxGattWriteBytes, openGattStream } from '@reader/protocol';
import { noop } from 'es-toolkit';
import { ConnectionPriority, type Device } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 8_000;
const MAX_MTU = 517;
const { serviceUuid, writeUuid, notifyUuid } = GATT_PROFILE;

function disconnectDevice(device: Device): void {
  // It rejects when the device is already disconnected.
  device.cancelConnection().catch(noop);
}

function subscribeToPackets(device: Device, mtu: number): ByteStream {
  const packets = new ByteStream({
    maxWriteBytes: getMaxGattWriteBytes(mtu),
    writeBytes: (bytes) =>
      device.writeCharacteristicWithoutResponseForService(serviceUuid, writeUuid, toBase64(bytes)),
    closeConnection() {
      for (const subscription of subscriptions) subscription.remove();
      disconnectDevice(device);
    },
  });
  const subscriptions = [
    device.onDisconnected((error) => packets.closeStream(error)),
    device.monitorCharacteristicForService(serviceUuid, notifyUuid, (error, characteristic) => {
      if (error) packets.closeStream(error);
      else if (characteristic?.value) packets.receiveBytes(fromBase64(characteristic.value));
    }),
  ];
  return packets;
}

export async function connectGatt(device: Device): Promise<ByteStream> {
  let mtu: number;
  try {
    // Android caches the services of a bonded watch, and the reader's exists only while it runs.
    await device.connect({ timeout: CONNECT_TIMEOUT_MS, refreshGatt: 'OnConnected' });
    await device.requestConnectionPriority(ConnectionPriority.High);
    await device.discoverAllServicesAndCharacteristics();
    // iOS negotiates the MTU itself, and this call only reports the result.
    ({ mtu } = await device.requestMTU(MAX_MTU));
  } catch (error) {
    disconnectDevice(device);
    throw error;
  }
  return openGattStream(subscribeToPackets(device, mtu));
}
