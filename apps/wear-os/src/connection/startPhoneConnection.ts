import { deriveDiscoveryId, PAIRING_DISCOVERY_ID, type WatchReceiver } from '@reader/protocol';
import { createStore } from 'zustand/vanilla';
import type { ConnectionServices } from '../services/ConnectionServices';
import { ConnectionAcceptor, type ConnectionHandlers } from './ConnectionAcceptor';
import { isPairingOpen, PairingResponder } from './PairingResponder';
import type { PhoneConnection, PhoneConnectionState } from './PhoneConnection';
import { PhoneKeyStore } from './PhoneKeyStore';
import { ReceiverBridge } from './ReceiverBridge';
import { startWifiPolicy } from './startWifiPolicy';

/** Makes the watch reachable, while the reader is in the foreground, for its phone or for pairing. */
export async function startPhoneConnection(
  services: ConnectionServices,
  receiver: WatchReceiver,
): Promise<PhoneConnection> {
  const { blePeripheral, lanServer, lifecycle, cryptoProvider } = services;
  const keyStore = new PhoneKeyStore(services.secretStore);
  await keyStore.reloadKey();

  const state = createStore<PhoneConnectionState>(() => ({
    ...readDeviceState(),
    link: null,
    pairing: { step: 'closed' },
  }));
  const bridge = new ReceiverBridge(receiver, (link) => state.setState({ link }));
  const responder = new PairingResponder({
    state,
    cryptoProvider,
    getIdentity: () => ({
      deviceId: receiver.deviceId,
      name: services.getDeviceName(),
      supportsBluetooth: state.getState().bluetooth !== 'unsupported',
    }),
    savePairingKey: (pairingKey) => keyStore.saveKey(pairingKey),
  });
  const handlers: ConnectionHandlers = {
    cryptoProvider,
    getPairingKey: () => keyStore.state.getState().pairingKey,
    onPairRequest: (channel, request) => void responder.answerRequest(channel, request),
    onSession: (session) => void bridge.serveSession(session),
  };
  const bleAcceptor = new ConnectionAcceptor('ble', blePeripheral, handlers);
  const lanAcceptor = new ConnectionAcceptor('wifi', lanServer, handlers);

  function readDeviceState(): Omit<PhoneConnectionState, 'link' | 'pairing'> {
    return {
      isPaired: keyStore.state.getState().pairingKey !== null,
      bluetooth: blePeripheral.state.getState().status,
      isWifiConnected: lanServer.state.getState().isWifiConnected,
    };
  }

  function getDiscoveryId(): string | null {
    if (!lifecycle.getState().isForeground) return null;
    if (isPairingOpen(state.getState().pairing)) return PAIRING_DISCOVERY_ID;
    const { pairingKey } = keyStore.state.getState();
    return pairingKey && deriveDiscoveryId(pairingKey);
  }

  function updateAdvertising(): void {
    const { bluetooth, isWifiConnected } = state.getState();
    const discoveryId = getDiscoveryId();
    bleAcceptor.setDiscoveryId(bluetooth === 'ready' ? discoveryId : null);
    lanAcceptor.setDiscoveryId(isWifiConnected ? discoveryId : null);
  }

  function handleDeviceChange(): void {
    state.setState(readDeviceState());
    // The keystore can be unavailable at launch, so each change is an occasion to read it again.
    void keyStore.reloadKey();
  }

  function closeConnections(): void {
    bleAcceptor.abortHandshakes();
    lanAcceptor.abortHandshakes();
    bridge.closeSession();
  }

  const subscriptions = [
    state.subscribe(updateAdvertising),
    keyStore.state.subscribe(() => {
      closeConnections();
      state.setState(readDeviceState());
    }),
    blePeripheral.state.subscribe(handleDeviceChange),
    lanServer.state.subscribe(handleDeviceChange),
    lifecycle.subscribe(handleDeviceChange),
    startWifiPolicy({
      lifecycle,
      connectionState: state,
      receiverState: receiver.state,
      setWifiRequested: (isRequested) => lanServer.setWifiRequested(isRequested),
    }),
  ];
  updateAdvertising();

  return {
    state,
    requestPermissions: (options) => blePeripheral.requestPermissions(options),
    openPairing: () => responder.openPairing(),
    closePairing: () => responder.closePairing(),
    confirmCode: () => responder.confirmCode(),
    rejectCode: () => responder.rejectCode(),
    forgetPhone: () => keyStore.deleteKey(),
    openWifiSettings: () => lanServer.openWifiSettings(),
    stopConnection() {
      for (const unsubscribe of subscriptions) unsubscribe();
      responder.closePairing();
      bleAcceptor.setDiscoveryId(null);
      lanAcceptor.setDiscoveryId(null);
      closeConnections();
      bridge.stopBridge();
    },
  };
}
