import { PROTOCOL_VERSION, type WatchInfoMessage } from '@reader/protocol';
import type { ActiveWatch } from '../../services/WatchSession';
import { parseWatchMessages } from './jsonLines';

/**
 * A reader that has never run has published nothing, and the first file launches it. Until then
 * the watch is assumed to be compatible; it answers with an `error` when it is not.
 */
export function getWatchInfo({ deviceId, applicationContext }: ActiveWatch): WatchInfoMessage {
  const messages = parseWatchMessages(applicationContext);
  const assumedInfo: WatchInfoMessage = {
    type: 'watchInfo',
    protocolVersion: PROTOCOL_VERSION,
    deviceId,
    stateVersion: 0,
    freeBytes: Number.MAX_SAFE_INTEGER,
    screen: { shape: 'square', width: 198, height: 242 },
    bookIds: [],
  };
  return messages.find((message) => message.type === 'watchInfo') ?? assumedInfo;
}
