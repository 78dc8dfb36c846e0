import { router } from 'expo-router';
import type { SourceDocument } from '../../services/DocumentSource';
import type { ImportQueue } from './ImportQueue';

/** Queues `documents` and shows the Import screen, which is open while the queue has jobs. */
export function startImport(importQueue: ImportQueue, documents: readonly SourceDocument[]): void {
  const isScreenOpen = importQueue.state.getState().jobs.length > 0;
  importQueue.addRequests(documents.map((sourceDocument) => ({ sourceDocument })));
  if (!isScreenOpen && documents.length > 0) router.navigate('/import');
}
