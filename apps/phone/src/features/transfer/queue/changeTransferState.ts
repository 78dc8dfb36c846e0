import type { TransferErrorCode } from '@reader/protocol';
import type { Database } from '../../../storage/Database';
import { isUnfinished, type Transfer } from '../../../storage/rows/transfer';

type TransferState = Transfer['state'];

/** `saved` can follow every other state, because a confirmation can arrive at any time. */
const NEXT_STATES: Record<TransferState, readonly TransferState[]> = {
  queued: ['sending', 'awaitingConfirm', 'saved', 'failed', 'cancelled'],
  sending: ['queued', 'awaitingConfirm', 'saved', 'failed', 'cancelled'],
  awaitingConfirm: ['queued', 'saved', 'failed', 'cancelled'],
  failed: ['queued', 'saved'],
  cancelled: ['queued', 'saved'],
  saved: [],
};

/**
 * Makes every state change of a transfer. A change that the current state does not allow is
 * ignored, so a sync is counted once, and a timeout cannot overwrite a result.
 */
export function changeTransferState(
  database: Database,
  transferId: string,
  state: TransferState,
  error: TransferErrorCode | null = null,
): void {
  const transfer = database.transfers.findRow(transferId);
  if (!transfer || !NEXT_STATES[transfer.state].includes(state)) return;

  const finishedAt = isUnfinished({ state }) ? null : new Date().toISOString();
  database.runTransaction(() => {
    database.transfers.updateRow(transferId, { state, error, finishedAt });
    if (state !== 'saved') return;
    database.transfers.updateRow(transferId, {
      bytesAcked: transfer.bytesTotal,
      ackedChapterCount: transfer.chapterCount,
    });
    database.watches.updateRow(transfer.watchId, { lastSyncAt: finishedAt });
    database.entitlement.updateValue({ syncsUsed: database.entitlement.getValue().syncsUsed + 1 });
  });
}
