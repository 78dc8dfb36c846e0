import { maxBy } from 'es-toolkit';
import type { WatchCopy } from '../../../storage/rows/watchCopy';

/** Returns the copy that was read last or, if none has been opened, the one that was saved last. */
export function findLatestCopy<Copy extends Pick<WatchCopy, 'position' | 'savedAt'>>(
  copies: readonly Copy[],
): Copy | undefined {
  const openedCopies = copies.filter(({ position }) => position !== null);
  const candidates = openedCopies.length > 0 ? openedCopies : copies;
  return maxBy(candidates, ({ position, savedAt }) => Date.parse(position?.updatedAt ?? savedAt));
}
