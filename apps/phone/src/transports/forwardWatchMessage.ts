import type { WatchMessage } from '@reader/protocol';
import type { TransportListener } from './WatchTransport';

/** Ignores the replies that concern only a sender. Settles as `TransportListener.onSaved` does. */
export async function forwardWatchMessage(
  listener: TransportListener,
  deviceId: string,
  message: WatchMessage,
): Promise<void> {
  if (message.type === 'watchInfo') listener.onWatchInfo(deviceId, message);
  if (message.type === 'bookState') listener.onBookState(deviceId, message);
  if (message.type === 'saved') await listener.onSaved(deviceId, message);
}
