import { type Delivery, sendGroups, TransferError } from '@reader/protocol';
import { waitForEvent } from '../waitForEvent';
import type { SessionLink } from './SessionLink';
import type { WatchConnection } from './WatchConnection';

/** Covers the watch joining Wi-Fi, or the fallback delay, a Bluetooth scan and a connection. */
const CONNECT_TIMEOUT_MS = 12_000;
/** Bounds the reconnections to a watch that accepts sessions and then drops them. */
const MAX_SESSIONS_PER_DELIVERY = 10;

/** Resolves with null after `CONNECT_TIMEOUT_MS`, or when `signal` aborts. */
function waitForLink(
  connection: WatchConnection,
  signal: AbortSignal,
): Promise<SessionLink | null> {
  if (connection.link && !connection.link.isClosed) return Promise.resolve(connection.link);
  return waitForEvent({ timeoutMs: CONNECT_TIMEOUT_MS, signal }, (finishWait) => [
    connection.state.subscribe(({ link }) => {
      if (link) finishWait(link);
    }),
  ]);
}

/** Sends the groups over the current link, and resumes over the next one when that link closes. */
export async function deliverOverConnection(
  connection: WatchConnection,
  delivery: Delivery,
): Promise<void> {
  for (let sessionCount = 0; sessionCount < MAX_SESSIONS_PER_DELIVERY; sessionCount++) {
    const link = await waitForLink(connection, delivery.signal);
    if (delivery.signal.aborted) return;
    if (!link) {
      throw new TransferError(connection.canUseBluetooth ? 'unreachable' : 'notOnSameNetwork');
    }
    try {
      await sendGroups(link, delivery);
      return;
    } catch (error) {
      if (!link.isClosed) throw error;
    }
  }
  throw new TransferError('connectionLost');
}
