import { useCallback } from 'react';
import { useRow } from '../../../storage/databaseHooks';
import { type AsyncValue, useAsyncValue } from '../../../ui/useAsyncValue';
import { useRuntime } from '../../shell/RuntimeContext';
import type { SendSelection } from '../openWatchPicker';
import { checkSend, type SendCheck } from './checkSend';

/** Checks again whenever the watch's row changes. The value is undefined without a watch. */
export function useSendCheck({
  bookId,
  chapterIds,
  watchId = '',
}: SendSelection): AsyncValue<SendCheck | undefined> {
  const runtime = useRuntime();
  const watch = useRow(runtime.database.watches, watchId);
  return useAsyncValue(
    useCallback(
      async () => watch && checkSend(runtime, { bookId, chapterIds, watchId: watch.id }),
      [runtime, bookId, chapterIds, watch],
    ),
  );
}
