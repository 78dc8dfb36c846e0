import type { PhoneConnectionState } from '@reader/wear-os/src/connection/PhoneConnection';
import { testEachVariant } from './wear-variants';

const PAIRING_STATES: Record<string, Partial<PhoneConnectionState>> = {
  waiting: {},
  'permission-denied': { bluetooth: 'permissionDenied' },
  'bluetooth-off': { bluetooth: 'off' },
  'cannot-advertise': { bluetooth: 'unsupported' },
  'wifi-only': { isWifiConnected: true },
  code: { pairing: { step: 'comparing', code: '482917' } },
  'awaiting-phone': { pairing: { step: 'awaitingPhone', code: '482917' } },
  rejected: { pairing: { step: 'failed', reason: 'rejected' } },
  timeout: { pairing: { step: 'failed', reason: 'timeout' } },
  'connection-lost': { pairing: { step: 'failed', reason: 'connectionLost' } },
  'too-many-attempts': { pairing: { step: 'failed', reason: 'tooManyAttempts' } },
  paired: { pairing: { step: 'paired' } },
};

testEachVariant('pairing', async ({ watch, text, launchReader, captureScreen }) => {
  await launchReader({ connectionState: { isPaired: false } });
  await captureScreen('bookshelf-empty-unpaired');
  await watch.pressButton(text.phone.pair);
  for (const [name, state] of Object.entries(PAIRING_STATES)) {
    await watch.setConnectionState(state);
    await captureScreen(`pairing-${name}`);
  }
});

testEachVariant('connection status', async ({ watch, text, launchReader, captureScreen }) => {
  await launchReader({ connectionState: { link: 'wifi', isWifiConnected: true } });
  await watch.pressButton(text.phone.title);
  await captureScreen('phone-connected');
  await watch.setConnectionState({ isPaired: false, link: null, bluetooth: 'unsupported' });
  await captureScreen('phone-unpaired');
  await watch.setConnectionState({ isPaired: true, bluetooth: 'permissionDenied' });
  await captureScreen('phone-disconnected');
  await watch.rotateCrown(10);
  await captureScreen('phone-end');
  await watch.pressButton(text.phone.forget);
  await captureScreen('phone-forget');
});
