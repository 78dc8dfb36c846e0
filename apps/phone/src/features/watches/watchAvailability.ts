import type { WatchFamily } from '@reader/protocol';
import type { Watch } from '../../storage/rows/watch';
import type { WatchRegistryState } from './registry/WatchRegistry';

/** What a watch's status means for sending to it. */
export type WatchAvailability =
  | 'connected'
  | 'background'
  | 'searching'
  | 'unreachable'
  | 'readerClosed'
  | 'readerMissing'
  | 'unpaired';

export interface WatchEntry extends Watch {
  availability: WatchAvailability;
}

const DISCONNECTED_AVAILABILITIES: Record<WatchFamily, WatchAvailability> = {
  fitness: 'unreachable',
  // iOS reports a watch as unreachable whenever its reader is off screen, yet delivers files.
  phoneMaker: 'background',
  // The Wear OS reader accepts connections only while it is on screen.
  openPlatform: 'readerClosed',
};

export function getWatchAvailability(
  { id, family }: Pick<Watch, 'id' | 'family'>,
  { statuses, issues, isSearching }: WatchRegistryState,
): WatchAvailability {
  const status = statuses[id];
  if (status === 'connected' || status === 'readerMissing') return status;
  if (isSearching && family !== 'phoneMaker') return 'searching';
  // A transport with an issue may be unable to list its paired watches.
  if (status === undefined && issues[family] === undefined) return 'unpaired';
  return DISCONNECTED_AVAILABILITIES[family];
}

export function isReadyToReceive({ availability }: Pick<WatchEntry, 'availability'>): boolean {
  return availability === 'connected' || availability === 'background';
}

export function needsSetup({ availability }: Pick<WatchEntry, 'availability'>): boolean {
  return availability === 'readerMissing' || availability === 'unpaired';
}
