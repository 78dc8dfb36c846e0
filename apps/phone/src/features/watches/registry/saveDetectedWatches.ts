import type { WatchFamily } from '@reader/protocol';
import type { Database } from '../../../storage/Database';
import { getWatchId, type Watch } from '../../../storage/rows/watch';
import type { DetectedWatch, WatchTransport } from '../../../transports/WatchTransport';
import type { WatchRegistryState } from './WatchRegistry';

/** Adds a row for each new watch, and returns the combined state of the transports. */
export function saveDetectedWatches(
  database: Database,
  transports: readonly WatchTransport[],
): WatchRegistryState {
  const { forgottenWatchIds } = database.settings.getValue();
  const state: WatchRegistryState = { statuses: {}, issues: {}, isSearching: false };
  for (const transport of transports) {
    const { family } = transport;
    const { watches, issue, isSearching } = transport.state.getState();
    if (issue) state.issues[family] = issue;
    state.isSearching ||= isSearching;
    for (const detectedWatch of watches) {
      const id = getWatchId(family, detectedWatch.deviceId);
      if (forgottenWatchIds.includes(id)) continue;
      state.statuses[id] = detectedWatch.status;
      if (database.watches.findRow(id)) {
        database.watches.updateRow(id, { transport: detectedWatch.link });
      } else {
        database.watches.setRow(createWatch(database, family, detectedWatch));
      }
    }
  }
  return state;
}

function createWatch(
  database: Database,
  family: WatchFamily,
  { deviceId, name, link }: DetectedWatch,
): Watch {
  const { defaultChunkSizeBytes, defaultChaptersPerSend } = database.settings.getValue();
  return {
    id: getWatchId(family, deviceId),
    family,
    name,
    deviceId,
    transport: link,
    lastSeenAt: new Date().toISOString(),
    lastSyncAt: null,
    chunkSizeBytes: defaultChunkSizeBytes[family],
    chaptersPerSend: defaultChaptersPerSend,
    info: null,
    infoReceivedAt: null,
  };
}
