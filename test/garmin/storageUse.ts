import { SimulatedWatch } from './SimulatedWatch';
import { installBook, listStorageKeys, readWatchState } from './testHelpers';

const BOOK_KEY_PATTERN = /:/;

export function readStorageUse(watch: SimulatedWatch) {
  const { freeBytes } = readWatchState(watch).watchInfo;
  return { freeBytes, keys: listStorageKeys(watch, BOOK_KEY_PATTERN) };
}

/** Deleting the last book clears the storage, which would hide a leak. */
export async function createWatchWithOtherBook() {
  const watch = new SimulatedWatch();
  await installBook(watch, ['Ice'], { book: { transferId: 't0', bookId: 'b0', title: 'Other' } });
  return { watch, initialUse: readStorageUse(watch) };
}
