import { listenTcp } from '@reader/common/src/native/nativeTcp';
import { MDNS_SERVICE_NAME, PAIRING_DISCOVERY_ID } from '@reader/protocol';
import { createStore } from 'zustand/vanilla';
import { watchPlatform } from '../../modules/watch-platform';
import type { LanServer } from '../services/ConnectionServices';

function registerService(discoveryId: string, port: number): void {
  const txt: Record<string, string> = { id: discoveryId };
  if (discoveryId === PAIRING_DISCOVERY_ID) txt.name = watchPlatform.getDeviceName();
  // A new instance name for each port keeps a phone from using its cached record of an old one.
  watchPlatform
    .registerService(`${MDNS_SERVICE_NAME}-${port}`, `_${MDNS_SERVICE_NAME}._tcp`, port, txt)
    .catch(console.warn);
}

export function createNativeLanServer(): LanServer {
  const state = createStore(() => ({ isWifiConnected: false }));
  const updateState = (): void =>
    state.setState({ isWifiConnected: watchPlatform.isWifiConnected() });
  watchPlatform.addListener('onWifiChange', updateState);
  updateState();

  return {
    state,

    setWifiRequested(isRequested) {
      watchPlatform.setWifiRequested(isRequested).catch(console.warn);
    },

    openWifiSettings() {
      watchPlatform.openWifiSettings().catch(console.warn);
    },

    startAdvertising(discoveryId, onConnection) {
      const stopListening = listenTcp({
        onListening: (port) => registerService(discoveryId, port),
        onConnection,
      });
      return () => {
        watchPlatform.unregisterService().catch(console.warn);
        stopListening();
      };
    },
  };
}
