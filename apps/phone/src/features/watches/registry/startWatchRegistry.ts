import type { Unsubscribe } from '@reader/platform';
import { CHAPTERS_PER_SEND_RANGE, CHUNK_SIZE_RANGES, type NumberRange } from '@reader/protocol';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../../../storage/Database';
import { getWatchId } from '../../../storage/rows/watch';
import { getTransport, type WatchTransport } from '../../../transports/WatchTransport';
import { saveDetectedWatches } from './saveDetectedWatches';
import type { WatchRegistry, WatchRegistryState } from './WatchRegistry';

interface RegistryDependencies {
  database: Database;
  transports: readonly WatchTransport[];
  cancelTransfer: (transferId: string) => Promise<void>;
  /** Also called for `unreachable`, in which an Apple Watch still receives files. */
  onStatusChange: (watchId: string) => void;
}

export function startWatchRegistry({
  database,
  transports,
  cancelTransfer,
  onStatusChange,
}: RegistryDependencies): { watchRegistry: WatchRegistry; stopWatchRegistry: Unsubscribe } {
  const { watches, settings } = database;
  const state = createStore<WatchRegistryState>(() => ({
    statuses: {},
    issues: {},
    isSearching: false,
  }));

  function updateState(): void {
    const oldState = state.getState();
    const newState = saveDetectedWatches(database, transports);
    if (isEqual(oldState, newState)) return;
    state.setState(newState);
    for (const [watchId, status] of Object.entries(newState.statuses)) {
      const oldStatus = oldState.statuses[watchId];
      if (status === oldStatus) continue;
      if (status !== 'unreachable' || oldStatus === 'connected') {
        watches.updateRow(watchId, { lastSeenAt: new Date().toISOString() });
      }
      onStatusChange(watchId);
    }
  }

  function updateForgottenIds(update: (watchIds: string[]) => string[]): void {
    settings.updateValue({ forgottenWatchIds: update(settings.getValue().forgottenWatchIds) });
    updateState();
  }

  const watchRegistry: WatchRegistry = {
    state,
    async refreshWatches() {
      await Promise.all(transports.map((transport) => transport.refreshWatches()));
    },
    renameWatch: (watchId, name) => watches.updateRow(watchId, { name }),
    updateTransferSettings(watchId, changes) {
      const { family, chunkSizeBytes, chaptersPerSend } = {
        ...watches.getRow(watchId),
        ...changes,
      };
      assertIntegerInRange('chunkSizeBytes', chunkSizeBytes, CHUNK_SIZE_RANGES[family]);
      assertIntegerInRange('chaptersPerSend', chaptersPerSend, CHAPTERS_PER_SEND_RANGE);
      watches.updateRow(watchId, { chunkSizeBytes, chaptersPerSend });
    },
    async forgetWatch(watchId) {
      const { family, deviceId } = watches.getRow(watchId);
      for (const transfer of database.transfers.getRows()) {
        if (transfer.watchId === watchId) await cancelTransfer(transfer.id);
      }
      await getTransport(transports, family).forgetWatch(deviceId);
      const isStillPaired = watchId in state.getState().statuses;
      if (isStillPaired) updateForgottenIds((watchIds) => [...watchIds, watchId]);
      watches.deleteRow(watchId);
    },
    restoreForgottenWatches(family) {
      const idPrefix = getWatchId(family, '');
      updateForgottenIds((watchIds) => watchIds.filter((id) => !id.startsWith(idPrefix)));
    },
  };

  const subscriptions = transports.map((transport) => transport.state.subscribe(updateState));
  updateState();
  return {
    watchRegistry,
    stopWatchRegistry() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

function assertIntegerInRange(name: string, value: number, { min, max }: NumberRange): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer in [${min}, ${max}], got ${value}`);
  }
}
