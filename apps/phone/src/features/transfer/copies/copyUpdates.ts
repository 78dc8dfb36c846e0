import {
  type BookStateMessage,
  intersectRanges,
  mergeRanges,
  overlayRanges,
  type TextRange,
} from '@reader/protocol';
import { getCopyId, type TextVersion, type WatchCopy } from '../../../storage/rows/watchCopy';

/** It names no chapter list, so a range that has it is outdated in every version of the book. */
const UNKNOWN_CONTENT_HASH = 'unknown';

/** The text of one group. */
export interface GroupText {
  ranges: TextRange[];
  textVersion: TextVersion;
}

export function createEmptyCopy(watchId: string, bookId: string): WatchCopy {
  return {
    id: getCopyId(watchId, bookId),
    watchId,
    bookId,
    stateVersion: 0,
    storedRanges: [],
    confirmedRanges: [],
    summaryKey: '',
    savedChapterCount: 0,
    isOutdated: false,
    savedAt: new Date().toISOString(),
    position: null,
  };
}

export function applySavedGroup(
  copy: WatchCopy,
  { ranges, textVersion }: GroupText,
  stateVersion: number,
): WatchCopy {
  // Joining the groups of one revision keeps the row small.
  const revisionRanges = mergeRanges([
    ...copy.confirmedRanges.filter(
      ({ revision, contentHash, layoutKey }) =>
        revision === textVersion.revision &&
        contentHash === textVersion.contentHash &&
        layoutKey === textVersion.layoutKey,
    ),
    ...ranges,
  ]).map((range) => ({ ...range, ...textVersion }));
  return {
    ...copy,
    stateVersion: Math.max(copy.stateVersion, stateVersion),
    storedRanges: mergeRanges([...copy.storedRanges, ...ranges]),
    confirmedRanges: overlayRanges(copy.confirmedRanges, revisionRanges),
    savedAt: new Date().toISOString(),
  };
}

/** The confirmed text in `ranges` stays outdated until a `saved` of at least this `revision`. */
export function invalidateRanges(
  copy: WatchCopy,
  ranges: readonly TextRange[],
  revision: number,
): WatchCopy {
  const invalidRanges = intersectRanges(copy.confirmedRanges, ranges).map((range) => ({
    ...range,
    revision,
    contentHash: UNKNOWN_CONTENT_HASH,
  }));
  return { ...copy, confirmedRanges: overlayRanges(copy.confirmedRanges, invalidRanges) };
}

/** The chapter of a new position is filled in with the copy's summary. */
export function applyBookState(copy: WatchCopy, message: BookStateMessage): WatchCopy {
  const { stateVersion, readingOffset, positionUpdatedAt } = message;
  const updatedAt = new Date(positionUpdatedAt * 1_000).toISOString();
  const hasOlderPosition = copy.position !== null && updatedAt < copy.position.updatedAt;
  if (stateVersion < copy.stateVersion) return copy;
  if (stateVersion === copy.stateVersion && hasOlderPosition) return copy;

  const storedRanges = mergeRanges(
    message.storedRanges.map(([startOffset, endOffset]) => ({ startOffset, endOffset })),
  );
  const position = {
    chapterIndex: 0,
    chapterTitle: '',
    ...copy.position,
    offset: readingOffset,
    updatedAt,
  };
  return {
    ...copy,
    stateVersion,
    storedRanges,
    confirmedRanges: intersectRanges(copy.confirmedRanges, storedRanges),
    position: positionUpdatedAt > 0 ? position : null,
  };
}
