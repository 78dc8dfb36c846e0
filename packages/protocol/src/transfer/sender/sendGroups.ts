import { HELLO_MESSAGE, type WatchInfoMessage } from '../../messages';
import type { Delivery } from '../Delivery';
import { TransferError } from '../TransferError';
import type { WatchLink } from '../WatchLink';
import { GroupSender } from './GroupSender';
import { LinkChannel, MAX_RETRY_COUNT } from './LinkChannel';

/**
 * Sends the groups of `delivery` over an open link. Resolves after the last acknowledgement or
 * when `delivery.signal` aborts, and rejects with a `TransferError`. After a rejection, it can be
 * called again with the same `delivery` and another link.
 */
export async function sendGroups(link: WatchLink, delivery: Delivery): Promise<void> {
  const channel = new LinkChannel(link, delivery.signal);
  try {
    const watchInfo = await requestWatchInfo(channel);
    const groups = delivery.readGroups(watchInfo);
    delivery.onStart(link.kind);
    await new GroupSender(channel, delivery, groups).sendAllGroups();
  } catch (error) {
    if (!delivery.signal.aborted) throw error;
  } finally {
    channel.removeListeners();
  }
}

async function requestWatchInfo(channel: LinkChannel): Promise<WatchInfoMessage> {
  for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount++) {
    channel.sendMessage(HELLO_MESSAGE);
    let reply = await channel.receiveReply(0);
    while (reply) {
      if (reply.type === 'watchInfo') return reply;
      if (reply.type === 'error' && reply.code === 'unsupportedVersion') {
        throw new TransferError('watchAppOutdated');
      }
      reply = await channel.receiveReply(0);
    }
  }
  throw new TransferError(channel.hasSendFailed ? 'connectionLost' : 'noReply');
}
