import { EventEmitter } from 'node:events';
import Zeroconf from 'react-native-zeroconf';
import { createNativeLanClient } from './createNativeLanClient';

jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-zeroconf', () => jest.fn());
jest.useFakeTimers();

function startScan() {
  const methods = { scan: jest.fn(), stop: jest.fn(), removeDeviceListeners: jest.fn() };
  const zeroconf = Object.assign(new EventEmitter(), methods);
  jest.mocked(Zeroconf).mockReturnValue(zeroconf as unknown as Zeroconf);
  const addresses: string[] = [];
  const stopScan = createNativeLanClient().startScan('uuid-a', (watch) =>
    addresses.push(watch.address),
  );
  return { zeroconf, addresses, stopScan };
}

it('reports only the services with the discovery id', () => {
  const { zeroconf, addresses } = startScan();

  zeroconf.emit('resolved', { addresses: ['127.0.0.1'], port: 4_001, txt: { id: 'uuid-a' } });
  zeroconf.emit('resolved', { addresses: ['127.0.0.1'], port: 4_002, txt: { id: 'uuid-b' } });

  expect(addresses).toEqual(['127.0.0.1:4001']);
});

it('scans again 5 s after an error', () => {
  const { zeroconf } = startScan();

  zeroconf.emit('error', new Error('Local Network access denied'));
  jest.advanceTimersByTime(5_000);

  expect(zeroconf.scan).toHaveBeenCalledTimes(2);
});

it('does not scan again after it was stopped', () => {
  const { zeroconf, stopScan } = startScan();
  zeroconf.emit('error', new Error('Local Network access denied'));

  stopScan();
  jest.advanceTimersByTime(5_000);

  expect(zeroconf.scan).toHaveBeenCalledTimes(1);
});
