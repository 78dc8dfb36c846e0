import { memoize } from 'es-toolkit';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { ChapterSelection } from '../chapters/selection/ChapterSelection';
import { ImportQueue } from '../import/ImportQueue';
import { startImport } from '../import/startImport';
import { useRuntime } from '../shell/RuntimeContext';
import { BookDeletion } from './deletion/BookDeletion';
import { LibraryContext, type LibraryModel } from './LibraryContext';

/** Provides the `LibraryModel`, and imports the files that other apps hand over. */
export function LibraryProviders({ children }: PropsWithChildren): ReactNode {
  const { cryptoProvider, documentSource, lifecycle } = useServices();
  const { database, bookRepository } = useRuntime();
  const [library] = useState<LibraryModel>(() => ({
    importQueue: new ImportQueue({ database, bookRepository, cryptoProvider }),
    bookDeletion: new BookDeletion(bookRepository),
    getChapterSelection: memoize<LibraryModel['getChapterSelection']>(() => new ChapterSelection()),
  }));
  const { importQueue, bookDeletion } = library;

  useEffect(
    () => documentSource.addIncomingListener((documents) => startImport(importQueue, documents)),
    [documentSource, importQueue],
  );
  // The system can end a background app before the undo period does.
  useEffect(
    () => lifecycle.subscribe(() => bookDeletion.commitDeletion()),
    [lifecycle, bookDeletion],
  );
  // An import must not report a deleted book as a duplicate.
  useEffect(
    () => importQueue.state.subscribe(() => bookDeletion.commitDeletion()),
    [importQueue, bookDeletion],
  );

  return <LibraryContext value={library}>{children}</LibraryContext>;
}
