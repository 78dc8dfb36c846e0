import { isReadyToReceive, needsSetup, type WatchEntry } from '../../watches/watchAvailability';

/** Returns the preferred watch if it can be sent to, or else the one most likely to receive now. */
export function chooseWatch<Entry extends Pick<WatchEntry, 'id' | 'availability'>>(
  watches: Entry[],
  preferredWatchId: string | null,
): Entry | undefined {
  const candidates = watches.filter((watch) => !needsSetup(watch));
  return (
    candidates.find(({ id }) => id === preferredWatchId) ??
    candidates.find(({ availability }) => availability === 'connected') ??
    candidates.find(isReadyToReceive) ??
    candidates[0]
  );
}
