import type { Unsubscribe } from '@reader/platform';
import type { ReaderServices } from '../services/ReaderServices';

/** Returns a function that keeps the screen on until all of its results have been called. */
export function createWakeLock(services: Pick<ReaderServices, 'setKeepAwake'>): () => Unsubscribe {
  let holderCount = 0;
  return () => {
    holderCount++;
    if (holderCount === 1) services.setKeepAwake(true);
    return () => {
      holderCount--;
      if (holderCount === 0) services.setKeepAwake(false);
    };
  };
}
