import { listenTcp } from '@reader/common/src/native/nativeTcp';
import { PAIRING_DISCOVERY_ID } from '@reader/protocol';
import { noop } from 'es-toolkit';
import {
  watchPlatform,
  watchPlatformEvents,
} from '../../../../test/fakes/wear-os/fakeWatchPlatform';
import { createNativeLanServer } from './createNativeLanServer';

jest.mock('@reader/common/src/native/nativeTcp', () => ({ listenTcp: jest.fn(() => jest.fn()) }));
jest.mock('../../modules/watch-platform', () =>
  jest.requireActual<object>('../../../../test/fakes/wear-os/fakeWatchPlatform'),
);

function advertiseOnPort(discoveryId: string, port: number) {
  const stopAdvertising = createNativeLanServer().startAdvertising(discoveryId, noop);
  jest.mocked(listenTcp).mock.lastCall?.[0].onListening(port);
  return stopAdvertising;
}

it('reports that Wi-Fi has connected', () => {
  const { state } = createNativeLanServer();

  watchPlatform.isWifiConnected.mockReturnValue(true);
  watchPlatformEvents.emit('onWifiChange');

  expect(state.getState()).toEqual({ isWifiConnected: true });
});

it('publishes a paired watch without its name', () => {
  advertiseOnPort('uuid-a', 4_001);

  expect(watchPlatform.registerService).toHaveBeenLastCalledWith(
    'ebookreader-4001',
    '_ebookreader._tcp',
    4_001,
    { id: 'uuid-a' },
  );
});

it('publishes the name during pairing', () => {
  advertiseOnPort(PAIRING_DISCOVERY_ID, 4_001);

  const txt = watchPlatform.registerService.mock.lastCall?.[3];
  expect(txt).toEqual({ id: PAIRING_DISCOVERY_ID, name: 'Pixel Watch 3' });
});

it('unregisters the service when advertising stops', () => {
  const stopAdvertising = advertiseOnPort('uuid-a', 4_001);

  stopAdvertising();

  expect(watchPlatform.unregisterService).toHaveBeenCalledTimes(1);
});
