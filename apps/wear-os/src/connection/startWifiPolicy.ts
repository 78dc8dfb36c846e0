import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { ReadableStore, Unsubscribe } from '@reader/platform';
import type { WatchReceiver } from '@reader/protocol';
import { debounce } from 'es-toolkit';
import { isPairingOpen } from './PairingResponder';
import type { PhoneConnectionState } from './PhoneConnection';

const WIFI_IDLE_TIMEOUT_MS = 180_000;

interface WifiPolicyOptions {
  lifecycle: AppLifecycle;
  connectionState: ReadableStore<PhoneConnectionState>;
  receiverState: WatchReceiver['state'];
  setWifiRequested: (isRequested: boolean) => void;
}

/**
 * Wi-Fi drains a watch's battery, so the reader requests it only while a transfer is likely: during
 * pairing, after the app opens and after data has arrived. Without Bluetooth it is the only link,
 * and stays requested. A transfer that starts over Bluetooth moves to Wi-Fi when that connects.
 */
export function startWifiPolicy({
  lifecycle,
  connectionState,
  receiverState,
  setWifiRequested,
}: WifiPolicyOptions): Unsubscribe {
  let isIdle = false;
  let isRequested = false;

  function isWifiRequired(): boolean {
    // Android pauses timers in the background, so no timeout could end a request made there.
    if (!lifecycle.getState().isForeground) return false;
    const { isPaired, bluetooth, pairing } = connectionState.getState();
    return isPairingOpen(pairing) || (isPaired && (!isIdle || bluetooth !== 'ready'));
  }

  function updateRequest(): void {
    if (isRequested === isWifiRequired()) return;
    isRequested = !isRequested;
    setWifiRequested(isRequested);
  }

  const restartIdleTimer = debounce(() => {
    isIdle = true;
    updateRequest();
  }, WIFI_IDLE_TIMEOUT_MS);

  function recordActivity(): void {
    isIdle = false;
    restartIdleTimer();
    updateRequest();
  }

  const subscriptions = [
    lifecycle.subscribe(recordActivity),
    receiverState.subscribe(recordActivity),
    connectionState.subscribe((state, previousState) => {
      if (state.pairing === previousState.pairing) updateRequest();
      else recordActivity();
    }),
  ];
  recordActivity();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    restartIdleTimer.cancel();
    setWifiRequested(false);
  };
}
