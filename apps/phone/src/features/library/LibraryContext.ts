import { createContext, use } from 'react';
import type { ChapterSelection } from '../chapters/selection/ChapterSelection';
import type { ImportQueue } from '../import/ImportQueue';
import type { BookDeletion } from './deletion/BookDeletion';

/** The in-memory state that several book screens share. */
export interface LibraryModel {
  importQueue: ImportQueue;
  bookDeletion: BookDeletion;
  /** Returns the same selection for a book until the app quits. */
  getChapterSelection: (bookId: string) => ChapterSelection;
}

export const LibraryContext = createContext<LibraryModel | null>(null);

export function useLibrary(): LibraryModel {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary requires a LibraryContext provider');
  return library;
}
