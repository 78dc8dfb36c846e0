import type { Unsubscribe } from '@reader/platform';
import type { WatchReceiver } from '@reader/protocol';
import type { Navigator, Route } from './Navigator';

/** A transfer never interrupts reading. */
const INTERRUPTIBLE_ROUTES: Route['name'][] = ['bookshelf', 'phone', 'pairing'];

/** Opens the receiving screen when a transfer starts, and closes it when the transfer ends. */
export function followIncomingTransfer(receiver: WatchReceiver, navigator: Navigator): Unsubscribe {
  return receiver.state.subscribe(({ incoming }, previousState) => {
    const routeName = navigator.getRoute().name;
    if (!incoming && routeName === 'receiving') navigator.resetStack();
    if (incoming && !previousState.incoming && INTERRUPTIBLE_ROUTES.includes(routeName)) {
      navigator.resetStack();
      navigator.pushRoute({ name: 'receiving' });
    }
  });
}
