import { noop } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createNativeBleCentral } from './createNativeBleCentral';

jest.mock('react-native', () => ({ AppState: {}, Platform: {}, PermissionsAndroid: {} }));
jest.mock('react-native-ble-plx', () => ({
  BleErrorCode: { LocationServicesDisabled: 601 },
  BleManager: jest.fn(),
  ScanMode: { Balanced: 1 },
}));
jest.useFakeTimers();

type ScanListener = (error: Error | null, device: object | null) => void;

function mockBluetooth({ platform = { OS: 'ios', Version: 18 }, state = 'PoweredOn' } = {}) {
  const scan = { serviceUuids: [] as string[], listener: noop as ScanListener };
  const manager = {
    state: async () => state,
    onStateChange: noop,
    startDeviceScan: async (serviceUuids: string[], _options: object, listener: ScanListener) =>
      Object.assign(scan, { serviceUuids, listener }),
    stopDeviceScan: async () => Object.assign(scan, { serviceUuids: [] }),
  };
  const permissions = { check: async () => false, requestMultiple: jest.fn() };
  const appEvents = new EventEmitter();
  Object.assign(AppState, {
    addEventListener(type: string, listener: () => void) {
      appEvents.on(type, listener);
      return { remove: () => appEvents.off(type, listener) };
    },
  });
  Object.assign(Platform, platform);
  Object.assign(PermissionsAndroid, permissions);
  jest
    .mocked(BleManager)
    .mockReset()
    .mockReturnValue(manager as unknown as BleManager);
  return { scan, permissions, appEvents, bleCentral: createNativeBleCentral() };
}

it('does not initialize Bluetooth for a status listener', () => {
  mockBluetooth().bleCentral.addStatusListener(noop);

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'permissionDenied'],
])('maps the state %s to the status %s', async (state, expectedStatus) => {
  expect(await mockBluetooth({ state }).bleCentral.getStatus()).toBe(expectedStatus);
});

it('reports a missing Android permission although Bluetooth is on', async () => {
  const { bleCentral } = mockBluetooth({ platform: { OS: 'android', Version: 34 } });

  expect(await bleCentral.getStatus()).toBe('permissionDenied');
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('requests on API %i the permissions %j', async (apiLevel, expectedPermissions) => {
  const { bleCentral, permissions } = mockBluetooth({
    platform: { OS: 'android', Version: apiLevel },
  });

  await bleCentral.requestPermissions();

  expect(permissions.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it('reports a device only to the scan for its service', () => {
  const { bleCentral, scan } = mockBluetooth();
  const reports: string[] = [];
  bleCentral.startScan('uuid-a', ({ address }) => reports.push(`a: ${address}`));
  bleCentral.startScan('uuid-b', ({ address }) => reports.push(`b: ${address}`));

  scan.listener(null, { id: 'device-1', serviceUUIDs: ['uuid-b'] });

  expect(reports).toEqual(['b: device-1']);
});

it('continues one scan when an overlapping one stops', () => {
  const { bleCentral, scan } = mockBluetooth();
  const stopFirstScan = bleCentral.startScan('uuid-a', noop);
  bleCentral.startScan('uuid-b', noop);

  stopFirstScan();

  expect(scan.serviceUuids).toEqual(['uuid-b']);
});

it('restarts the native scan 10 s after an error has ended it', () => {
  const { bleCentral, scan } = mockBluetooth();
  bleCentral.startScan('uuid-a', noop);

  scan.serviceUuids = [];
  scan.listener(new Error('Scan throttled'), null);
  jest.advanceTimersByTime(10_000);

  expect(scan.serviceUuids).toEqual(['uuid-a']);
});

describe('after a scan has failed because Location is off', () => {
  function failScan() {
    const { bleCentral, scan, appEvents } = mockBluetooth({
      platform: { OS: 'android', Version: 30 },
    });
    Object.assign(PermissionsAndroid, { check: async () => true });
    const statusListener = jest.fn();
    bleCentral.addStatusListener(statusListener);
    bleCentral.startScan('uuid-a', noop);
    const error = Object.assign(new Error('Location services are disabled'), { errorCode: 601 });
    scan.listener(error, null);
    return { bleCentral, appEvents, statusListener };
  }

  it('reports the status locationOff', async () => {
    const { bleCentral, statusListener } = failScan();

    expect(statusListener).toHaveBeenCalledTimes(1);
    expect(await bleCentral.getStatus()).toBe('locationOff');
  });

  it('reports the status ready when the app regains focus', async () => {
    const { bleCentral, appEvents, statusListener } = failScan();

    appEvents.emit('focus');

    expect(statusListener).toHaveBeenCalledTimes(2);
    expect(await bleCentral.getStatus()).toBe('ready');
  });
});
