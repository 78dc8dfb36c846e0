import type { IncomingTransfer } from '@reader/protocol';
import { createStore } from 'zustand/vanilla';
import type { PhoneConnectionState } from './PhoneConnection';
import { startWifiPolicy } from './startWifiPolicy';

jest.useFakeTimers();

const THREE_MINUTES_MS = 180_000;
const incoming = { bookId: 'b1', title: 'Walden', chapterTitle: 'Economy', fraction: 0 };

function startPolicy(overrides: Partial<PhoneConnectionState> = {}) {
  const policy = {
    isRequested: false,
    lifecycle: createStore(() => ({ isForeground: true })),
    receiverState: createStore<{ incoming: IncomingTransfer | null }>(() => ({ incoming: null })),
    connectionState: createStore<PhoneConnectionState>(() => ({
      isPaired: true,
      link: 'ble',
      bluetooth: 'ready',
      isWifiConnected: false,
      pairing: { step: 'closed' },
      ...overrides,
    })),
    setWifiRequested: (isRequested: boolean) => {
      policy.isRequested = isRequested;
    },
  };
  startWifiPolicy(policy);
  return policy;
}

it('requests Wi-Fi when a paired reader opens', () => {
  expect(startPolicy().isRequested).toBe(true);
});

it('does not request Wi-Fi without a paired phone', () => {
  expect(startPolicy({ isPaired: false }).isRequested).toBe(false);
});

it('releases Wi-Fi after three minutes without a transfer', () => {
  const policy = startPolicy();

  jest.advanceTimersByTime(THREE_MINUTES_MS);

  expect(policy.isRequested).toBe(false);
});

it.each<Partial<PhoneConnectionState>>([
  { bluetooth: 'unsupported' },
  { isPaired: false, pairing: { step: 'waiting' } },
])('keeps Wi-Fi requested with %j', (state) => {
  const policy = startPolicy(state);

  jest.advanceTimersByTime(THREE_MINUTES_MS);

  expect(policy.isRequested).toBe(true);
});

it('requests Wi-Fi again when a transfer starts over Bluetooth', () => {
  const policy = startPolicy();
  jest.advanceTimersByTime(THREE_MINUTES_MS);

  policy.receiverState.setState({ incoming });

  expect(policy.isRequested).toBe(true);
});

it('releases Wi-Fi in the background', () => {
  const policy = startPolicy();

  policy.lifecycle.setState({ isForeground: false });

  expect(policy.isRequested).toBe(false);
});

it('releases Wi-Fi in the background also during a transfer', () => {
  const policy = startPolicy();
  policy.receiverState.setState({ incoming });

  policy.lifecycle.setState({ isForeground: false });

  expect(policy.isRequested).toBe(false);
});
