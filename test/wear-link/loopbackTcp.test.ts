import { EventEmitter } from 'node:events';
import { createNativeLanClient } from '@reader/phone/src/native/wear-os/createNativeLanClient';
import { createNativeLanServer } from '@reader/wear-os/src/native/createNativeLanServer';
import { delay } from 'es-toolkit';
import Zeroconf from 'react-native-zeroconf';
import { readStoredText } from '../fakes/transfer/testReceiver';
import { watchPlatform } from '../fakes/wear-os/fakeWatchPlatform';
import { generateChapterTexts } from '../support/generateBook';
import { LOOPBACK_HOST } from './loopbackTcpSocket';
import { createDevices, startApps, startDelivery } from './startWearLink';

jest.mock(
  'react-native-tcp-socket',
  () => jest.requireActual<{ loopbackTcpSocket: object }>('./loopbackTcpSocket').loopbackTcpSocket,
);
jest.mock('react-native-zeroconf', () => jest.fn());
jest.mock('@reader/wear-os/modules/watch-platform', () =>
  jest.requireActual<object>('../fakes/wear-os/fakeWatchPlatform'),
);

/** Reports the record that the watch registers to every scan of the phone. */
function mockMdns() {
  let record: object | null = null;
  watchPlatform.isWifiConnected.mockReturnValue(true);
  watchPlatform.registerService.mockImplementation(async (_name, _type, port, txt) => {
    record = { addresses: [LOOPBACK_HOST], port, txt };
  });
  watchPlatform.unregisterService.mockImplementation(async () => {
    record = null;
  });
  jest.mocked(Zeroconf).mockImplementation(() => {
    const events = new EventEmitter();
    const timer = setInterval(() => record && events.emit('resolved', record), 10);
    const methods = {
      scan: jest.fn(),
      stop: () => clearInterval(timer),
      removeDeviceListeners: jest.fn(),
    };
    return Object.assign(events, methods) as unknown as Zeroconf;
  });
}

async function waitUntil(isMet: () => boolean) {
  const deadline = Date.now() + 30_000;
  while (!isMet()) {
    if (Date.now() > deadline) throw new Error(`Timeout while waiting for ${String(isMet)}`);
    await delay(10);
  }
}

it('pairs and sends a book through both LAN adapters over a loopback socket', async () => {
  mockMdns();
  const chapterTexts = generateChapterTexts({ chapterCount: 12, chapterLength: 50_000 });
  const devices = await createDevices({
    phone: { isBluetoothOn: false },
    watch: { isPaired: false },
  });
  devices.phoneServices.lanClient = createNativeLanClient();
  devices.watchServices.lanServer = createNativeLanServer();
  const wearLink = await startApps(devices);
  const { connection, transport, listener, receiver } = wearLink;

  connection.openPairing();
  transport.pairing.startScan();
  await waitUntil(() => {
    const state = transport.pairing.state.getState();
    return state.step === 'scanning' && state.candidates.length > 0;
  });
  transport.pairing.selectCandidate('Pixel Watch 3');
  await waitUntil(() => connection.state.getState().pairing.step === 'comparing');
  transport.pairing.confirmCode();
  connection.confirmCode();
  await waitUntil(() => transport.pairing.state.getState().step === 'paired');
  const attempt = startDelivery(wearLink, chapterTexts);
  await waitUntil(() => listener.onSaved.mock.calls.length === 3);

  expect(attempt).toEqual({ outcome: 'delivered', links: ['wifi'] });
  expect(await readStoredText(receiver.library)).toBe(chapterTexts.join(''));
});
