import { watchFamilySchema } from '@reader/protocol';
import { sortBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRows } from '../../storage/databaseHooks';
import { useRuntime } from '../shell/RuntimeContext';
import { getWatchAvailability, type WatchEntry } from './watchAvailability';

/** Returns the saved watches in family order, and refreshes them whenever the screen gains focus. */
export function useWatchEntries(): WatchEntry[] {
  const { database, watchRegistry } = useRuntime();
  const watches = useRows(database.watches);
  const registryState = useStore(watchRegistry.state);
  useFocusEffect(useCallback(() => void watchRegistry.refreshWatches(), [watchRegistry]));

  const entries = watches.map((watch) => ({
    ...watch,
    availability: getWatchAvailability(watch, registryState),
  }));
  return sortBy(entries, [({ family }) => watchFamilySchema.options.indexOf(family), 'name']);
}
