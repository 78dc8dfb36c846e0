import type { Unsubscribe } from '@reader/platform';
import { createSerialRunner } from '@reader/protocol';
import type { BackgroundScheduler } from '../../../services/BackgroundScheduler';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';
import type { Table } from '../../../storage/Table';

/** Keeps the background task registered exactly while a transfer is unfinished. */
export function startBackgroundScheduling(
  transfers: Table<Transfer>,
  scheduler: BackgroundScheduler,
): Unsubscribe {
  let wasEnabled: boolean | undefined;
  const runInOrder = createSerialRunner();

  function updateRegistration(): void {
    const isEnabled = transfers.getRows().some(isUnfinished);
    if (isEnabled === wasEnabled) return;
    wasEnabled = isEnabled;
    runInOrder(() => scheduler.setResumeTaskEnabled(isEnabled)).catch(console.warn);
  }

  updateRegistration();
  return transfers.addRowListener(updateRegistration);
}
