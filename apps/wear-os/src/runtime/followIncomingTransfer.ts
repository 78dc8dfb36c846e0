import type { ReadableStore, Unsubscribe } from '@reader/platform';
import type { IncomingTransfer, WatchReceiver } from '@reader/protocol';
import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Navigator, Route } from './Navigator';

/** The receiver is idle between two groups of one transfer, which must not close the screen. */
const IDLE_DELAY_MS = 1_200;
/** A transfer never interrupts reading. */
const INTERRUPTIBLE_ROUTES: Route['name'][] = ['bookshelf', 'phone', 'pairing'];

/** Opens the receiving screen when a transfer starts, and closes it when the transfer ends. */
export function followIncomingTransfer(
  receiver: WatchReceiver,
  navigator: Navigator,
): { incoming: ReadableStore<IncomingTransfer | null>; unsubscribe: Unsubscribe } {
  const incoming = createStore(() => receiver.state.getState().incoming);
  const endTransfer = debounce(() => {
    incoming.setState(null, true);
    if (navigator.getRoute().name === 'receiving') navigator.resetStack();
  }, IDLE_DELAY_MS);

  const unsubscribeFromReceiver = receiver.state.subscribe(({ incoming: transfer }) => {
    if (!transfer) {
      endTransfer();
      return;
    }
    endTransfer.cancel();
    const isStarting = incoming.getState() === null;
    incoming.setState(transfer, true);
    if (isStarting && INTERRUPTIBLE_ROUTES.includes(navigator.getRoute().name)) {
      navigator.resetStack();
      navigator.pushRoute({ name: 'receiving' });
    }
  });

  return {
    incoming,
    unsubscribe() {
      unsubscribeFromReceiver();
      endTransfer.cancel();
    },
  };
}
