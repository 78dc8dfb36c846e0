import { useCallback } from 'react';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { useRuntime } from '../../shell/RuntimeContext';

interface TransferChapter {
  id: string;
  title: string;
}

const NO_CHAPTERS: TransferChapter[] = [];

/** Returns no chapters while they load. */
export function useTransferChapters(transferId: string): TransferChapter[] {
  const { transferQueue } = useRuntime();
  const loadChapters = useCallback(
    () => transferQueue.loadTransferChapters(transferId),
    [transferQueue, transferId],
  );
  return useAsyncValue(loadChapters).value ?? NO_CHAPTERS;
}
