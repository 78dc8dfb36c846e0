import type {
  PhoneConnection,
  PhoneConnectionState,
} from '@reader/wear-os/src/connection/PhoneConnection';
import { asyncNoop, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** A connection without a link. A test plays the phone by setting `state`. */
export function createFakePhoneConnection(initialState: Partial<PhoneConnectionState> = {}) {
  const state = createStore<PhoneConnectionState>(() => ({
    isPaired: true,
    link: null,
    bluetooth: 'ready',
    isWifiConnected: false,
    pairing: { step: 'closed' },
    ...initialState,
  }));

  return {
    state,
    requestPermissions: asyncNoop,
    openPairing: () => state.setState({ pairing: { step: 'waiting' } }),
    closePairing: () => state.setState({ pairing: { step: 'closed' } }),
    confirmCode() {
      const { pairing } = state.getState();
      if ('code' in pairing) state.setState({ pairing: { ...pairing, step: 'awaitingPhone' } });
    },
    rejectCode: () => state.setState({ pairing: { step: 'failed', reason: 'rejected' } }),
    forgetPhone: async () => state.setState({ isPaired: false, link: null }),
    openWifiSettings: () => state.setState({ isWifiConnected: true }),
    stopConnection: noop,
  } satisfies PhoneConnection;
}
