import type { BluetoothStatus } from '@reader/protocol';
import type { WatchPlatformEvents } from '@reader/wear-os/modules/watch-platform';
import { asyncNoop } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';

export const watchPlatformEvents = new EventEmitter<WatchPlatformEvents>();

/** Replaces the Kotlin module of the Wear OS app in Jest. */
export const watchPlatform = {
  addListener(name: keyof WatchPlatformEvents, listener: () => void) {
    watchPlatformEvents.on(name, listener);
    return { remove: () => watchPlatformEvents.off(name, listener) };
  },
  isScreenRound: () => true,
  getDeviceName: () => 'Pixel Watch 3',
  getBluetoothStatus: jest.fn((): BluetoothStatus => 'ready'),
  openGattServer: jest.fn(asyncNoop),
  sendNotification: jest.fn<Promise<void>, [address: string, value: string]>(asyncNoop),
  startAdvertising: jest.fn(asyncNoop),
  stopAdvertising: asyncNoop,
  isWifiConnected: jest.fn(() => false),
  setWifiRequested: asyncNoop,
  openWifiSettings: asyncNoop,
  registerService: jest.fn<Promise<void>, [name: string, type: string, port: number, txt: object]>(
    asyncNoop,
  ),
  unregisterService: jest.fn(asyncNoop),
};
