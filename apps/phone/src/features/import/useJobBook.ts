import { useRow } from '../../storage/databaseHooks';
import type { Book } from '../../storage/rows/book';
import { useRuntime } from '../shell/RuntimeContext';
import type { ImportJob } from './ImportQueue';

/** Returns the book that a finished job added, or that it found in the library. */
export function useJobBook({ state }: ImportJob): Book | undefined {
  return useRow(useRuntime().database.books, 'bookId' in state ? state.bookId : '');
}
